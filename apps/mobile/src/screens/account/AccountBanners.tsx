import type { ReactNode } from 'react';

export function AccountBanners(): ReactNode {
  return null;
}
