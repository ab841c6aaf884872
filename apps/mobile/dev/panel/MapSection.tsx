import type { ReactNode } from 'react';

import type { DevControls } from '../controls';
import { Choice, Section } from './inputs';

export function MapSection({ fakes }: DevControls): ReactNode {
  return (
    <Section title="Map">
      <Choice
        label="Map tiles"
        store={fakes.mapTiles.store}
        field="canLoad"
        options={{ Load: true, Fail: false }}
      />
    </Section>
  );
}
