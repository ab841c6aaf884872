import type { ReactNode } from 'react';

export function MapboxMapView(): ReactNode {
  return null;
}
