import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function RecorderSection(_controls: DevControls): ReactNode {
  return null;
}
