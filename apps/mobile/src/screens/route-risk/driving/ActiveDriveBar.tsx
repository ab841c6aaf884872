import type { ReactNode } from 'react';

export function ActiveDriveBar(): ReactNode {
  return null;
}
