import type { ReactNode } from 'react';

export function StartDrivingButton(): ReactNode {
  return null;
}
