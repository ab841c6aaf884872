import type { ReactNode } from 'react';

export function RecorderBanners(): ReactNode {
  return null;
}
