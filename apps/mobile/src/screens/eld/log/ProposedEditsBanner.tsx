import type { ReactNode } from 'react';

export function ProposedEditsBanner(): ReactNode {
  return null;
}
