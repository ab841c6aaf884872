import type { ReactNode } from 'react';

export function StatusChangeScreen(): ReactNode {
  return null;
}
