import type { ReactNode } from 'react';

export function CertifyLogsScreen(): ReactNode {
  return null;
}
