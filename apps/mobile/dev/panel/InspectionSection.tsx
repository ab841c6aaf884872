import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function InspectionSection(_controls: DevControls): ReactNode {
  return null;
}
