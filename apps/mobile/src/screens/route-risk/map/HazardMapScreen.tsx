import type { ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StartDrivingButton } from '../driving/StartDrivingButton';

export function HazardMapScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Hazard Map" />}>
      <StartDrivingButton />
    </Screen>
  );
}
