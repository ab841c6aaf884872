import type { ReactNode } from 'react';

export function UnidentifiedDrivingBanner(): ReactNode {
  return null;
}
