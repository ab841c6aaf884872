import type { ReactNode } from 'react';

import type { DefectStatus } from '../../src/domain/inspections/inspection';
import { useEntitlement } from '../../src/hooks/useEntitlement';
import { postDevRoute, type DevControls } from '../controls';
import { Actions, Section } from './inputs';

export function EldSection({ runtime }: DevControls): ReactNode {
  const hasEld = useEntitlement('eld');

  async function proposeEdit(): Promise<void> {
    const { driverId, log } = runtime.dutyLog.store.getState();
    // The server rejects a future `startAt`, and the fake clock can be ahead of the real one.
    const entry = log.timeline
      .filter(({ status, startAt }) => status === 'ON' && startAt <= Date.now())
      .at(-1);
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

  function certifyOpenDefects(status: DefectStatus, note: string): Promise<unknown> {
    const path = `/fleets/${runtime.session.requireDriver().fleetId}/defect-certifications`;
    return postDevRoute(runtime, path, { status, note, certifiedBy: 'Santa Clara shop' });
  }

  return (
    <Section title="ELD">
      <Actions
        label="Fleet office"
        isDisabled={!hasEld}
        actions={{ 'Suggest a log edit': proposeEdit }}
      />
      <Actions
        label="Open defects"
        isDisabled={!hasEld}
        actions={{
          'Mark repaired': () => certifyOpenDefects('repaired', 'Replaced the part'),
          'No repair needed': () => certifyOpenDefects('no_repair_needed', 'Within limits'),
        }}
      />
    </Section>
  );
}
