import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function MapSection(_controls: DevControls): ReactNode {
  return null;
}
