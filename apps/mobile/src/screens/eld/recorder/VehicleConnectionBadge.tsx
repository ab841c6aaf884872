import type { ReactNode } from 'react';

export function VehicleConnectionBadge(): ReactNode {
  return null;
}
