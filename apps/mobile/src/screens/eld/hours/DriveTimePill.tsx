import type { ReactNode } from 'react';

export function DriveTimePill(): ReactNode {
  return null;
}
