import type { ReactNode } from 'react';

export function InspectionListScreen(): ReactNode {
  return null;
}
