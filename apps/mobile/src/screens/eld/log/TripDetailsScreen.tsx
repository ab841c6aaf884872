import type { ReactNode } from 'react';

export function TripDetailsScreen(): ReactNode {
  return null;
}
