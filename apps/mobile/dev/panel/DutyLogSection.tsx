import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function DutyLogSection(_controls: DevControls): ReactNode {
  return null;
}
