import type { ReactNode } from 'react';

export function UncertifiedDaysNotice(): ReactNode {
  return null;
}
