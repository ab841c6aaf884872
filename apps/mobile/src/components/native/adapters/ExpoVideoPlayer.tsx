import type { ReactNode } from 'react';

export function ExpoVideoPlayer(): ReactNode {
  return null;
}
