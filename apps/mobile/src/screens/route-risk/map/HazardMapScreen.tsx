import type { ReactNode } from 'react';

export function HazardMapScreen(): ReactNode {
  return null;
}
