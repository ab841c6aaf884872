import type { ReactNode } from 'react';

import type { DefectStatus } from '../../src/domain/inspections/inspection';
import { postDevRoute, type DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

export function InspectionSection({ runtime, fakes }: DevControls): ReactNode {
  const { store } = fakes.imagePicker;

  function certifyOpenDefects(status: DefectStatus, note: string): Promise<unknown> {
    const path = `/fleets/${runtime.session.requireDriver().fleetId}/defect-certifications`;
    return postDevRoute(runtime, path, { status, note, certifiedBy: 'Santa Clara shop' });
  }

  return (
    <Section title="Inspections">
      <Choice
        label="Camera access"
        store={store}
        field="hasCameraAccess"
        options={{ Granted: true, Denied: false }}
      />
      <Choice
        label="Next photo"
        store={store}
        field="outcome"
        options={{ Taken: 'photo', Canceled: 'cancel', 'App killed (then reload)': 'kill' }}
      />
      <Actions
        label="Open defects"
        actions={{
          Repaired: () => certifyOpenDefects('repaired', 'Replaced the part'),
          'No repair needed': () => certifyOpenDefects('no_repair_needed', 'Within limits'),
        }}
      />
    </Section>
  );
}
