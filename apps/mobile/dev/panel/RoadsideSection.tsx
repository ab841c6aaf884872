import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function RoadsideSection(_controls: DevControls): ReactNode {
  return null;
}
