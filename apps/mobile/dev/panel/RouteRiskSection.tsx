import type { ReactNode } from 'react';

import type { DevControls } from '../controls';

export function RouteRiskSection(_controls: DevControls): ReactNode {
  return null;
}
