import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { readBody } from '../../src/api/client';
import { useEntitlement } from '../../src/hooks/useEntitlement';
import { CONNECTION_DISPLAY } from '../../src/screens/eld/recorder/connectionDisplay';
import type { DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

export function RecorderSection({ runtime, fakes: { recorder } }: DevControls): ReactNode {
  const connection = useStore(runtime.recorder.store, (state) => state.connection);
  const isMoving = useStore(runtime.recorder.store, (state) => state.isMoving);
  const hasEld = useEntitlement('eld');

  async function selectFirstVehicle(): Promise<void> {
    const api = runtime.session.getApiClient(runtime.session.requireDriver().id);
    const [vehicle] = await readBody(api.GET('/vehicles'));
    await runtime.recorder.selectVehicle(vehicle ?? null);
  }

  return (
    <Section title={`Vehicle unit: ${CONNECTION_DISPLAY[connection].label.toLowerCase()}`}>
      <Actions
        label="Truck"
        isDisabled={!hasEld || isMoving}
        actions={{
          'Connect Unit 214': selectFirstVehicle,
          Leave: () => runtime.recorder.selectVehicle(null),
        }}
      />
      <Choice
        label="Range"
        store={recorder.store}
        field="isInRange"
        options={{ 'In the cab': true, 'Out of range': false }}
      />
      <Choice
        label="Bluetooth"
        store={recorder.store}
        field="access"
        options={{ On: 'ready', Off: 'off', Denied: 'denied', Unsupported: 'unsupported' }}
      />
      <Choice
        label="Unit"
        store={recorder.store}
        field="health"
        options={{ Working: 'working', Unplugged: 'noEngineData', Unresponsive: 'unresponsive' }}
      />
    </Section>
  );
}
