import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function CheckInSection(_controls: DevControls): ReactNode {
  return null;
}
