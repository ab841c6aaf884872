import type { ReactNode } from 'react';

export function RoadsideScreen(): ReactNode {
  return null;
}
