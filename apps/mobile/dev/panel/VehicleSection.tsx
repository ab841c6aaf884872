import type { ReactNode } from 'react';

import type { DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

export function VehicleSection({ fakes: { vehicle } }: DevControls): ReactNode {
  function fastForward(durationSec: number, stepSec: number): Promise<void> {
    return vehicle.drive({ speedMph: vehicle.store.getState().speedMph, durationSec, stepSec });
  }

  return (
    <Section title="Truck on US-101 and SR-87">
      <Choice
        label="Speed"
        store={vehicle.store}
        field="speedMph"
        options={{ Parked: 0, '3 mph': 3, '35 mph': 35, '62 mph': 62 }}
      />
      <Choice
        label="Engine"
        store={vehicle.store}
        field="isEngineOn"
        options={{ On: true, Off: false }}
      />
      <Actions
        label="Skip ahead"
        actions={{
          '1 min': () => fastForward(60, 1),
          '5 min': () => fastForward(300, 1),
          '30 min': () => fastForward(1800, 3),
        }}
      />
      <Actions
        label="Position"
        actions={{ 'Start of route': () => vehicle.store.setState({ routeDistanceM: 0 }) }}
      />
    </Section>
  );
}
