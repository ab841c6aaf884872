import type { ReactNode } from 'react';

export function CertificationReminder(): ReactNode {
  return null;
}
