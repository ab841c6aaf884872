import type { ReactNode } from 'react';

export function SystemTimePicker(): ReactNode {
  return null;
}
