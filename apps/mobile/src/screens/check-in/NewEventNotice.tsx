import type { ReactNode } from 'react';

export function NewEventNotice(): ReactNode {
  return null;
}
