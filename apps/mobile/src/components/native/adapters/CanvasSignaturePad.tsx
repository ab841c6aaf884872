import type { ReactNode } from 'react';

export function CanvasSignaturePad(): ReactNode {
  return null;
}
