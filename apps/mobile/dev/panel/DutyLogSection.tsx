import type { ReactNode } from 'react';

import { postDevRoute, type DevControls } from '../controls';
import { Actions, Section } from './inputs';

export function DutyLogSection({ runtime }: DevControls): ReactNode {
  async function proposeEdit(): Promise<void> {
    const { driverId, log } = runtime.dutyLog.store.getState();
    const entry = log.timeline.filter(({ status }) => status === 'ON').at(-1);
    if (!entry) throw new Error('The log has no On Duty record');
    await postDevRoute(runtime, `/drivers/${driverId}/log-proposals`, {
      id: runtime.services.generateId(),
      editedFrom: entry.record.id,
      status: 'OFF',
      startAt: new Date(entry.startAt),
      note: 'Released from duty at the dock',
      proposedBy: { firstName: 'Safety', lastName: 'Office', eldUsername: 'safety' },
    });
  }

  return (
    <Section title="Duty log">
      <Actions label="Fleet" actions={{ 'Suggest an edit': proposeEdit }} />
    </Section>
  );
}
