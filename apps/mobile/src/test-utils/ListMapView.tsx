import type { ReactNode } from 'react';

export function ListMapView(): ReactNode {
  return null;
}
