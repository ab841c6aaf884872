import type { ReactNode } from 'react';

export function RoadConditionsScreen(): ReactNode {
  return null;
}
