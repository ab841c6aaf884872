import type { ReactNode } from 'react';

export function PreviewGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return children;
}
