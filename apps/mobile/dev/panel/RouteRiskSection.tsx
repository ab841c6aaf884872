import type { ReactNode } from 'react';

import { postDevRoute, type DevControls } from '../controls';
import { Actions, Section } from './inputs';

export function RouteRiskSection({ runtime }: DevControls): ReactNode {
  return (
    <Section title="Route Risk">
      <Actions
        label="Preview"
        actions={{
          Withdraw: () => postDevRoute(runtime, '/preview', { isWithdrawn: true }),
          Restore: () => postDevRoute(runtime, '/preview', { isWithdrawn: false }),
          'New disclaimer': () => postDevRoute(runtime, '/disclaimer-versions', {}),
        }}
      />
    </Section>
  );
}
