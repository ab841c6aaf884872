import type { ReactNode } from 'react';

import { ConveyancePrompt } from './ConveyancePrompt';
import { StopPrompt } from './StopPrompt';
import { UnidentifiedDrivingPrompt } from './UnidentifiedDrivingPrompt';

export function RecorderPrompts(): ReactNode {
  return (
    <>
      <UnidentifiedDrivingPrompt />
      <ConveyancePrompt />
      <StopPrompt />
    </>
  );
}
