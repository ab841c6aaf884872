import type { ReactNode } from 'react';

export function SavedLogsButton(): ReactNode {
  return null;
}
