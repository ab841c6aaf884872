import type { ReactNode } from 'react';

export function RoadsideLockGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return children;
}
