import type { ReactNode } from 'react';

export function TripDetailsCard(): ReactNode {
  return null;
}
