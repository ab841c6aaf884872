import type { ReactNode } from 'react';

export function RecorderPrompts(): ReactNode {
  return null;
}
