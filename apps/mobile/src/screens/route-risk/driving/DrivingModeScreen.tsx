import type { ReactNode } from 'react';

export function DrivingModeScreen(): ReactNode {
  return null;
}
