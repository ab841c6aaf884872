import type { ReactNode } from 'react';

export function FakeSignaturePad(): ReactNode {
  return null;
}
