import { useState, type ComponentType, type ReactNode } from 'react';

import { useRecorderPrompt, type RecorderPrompt } from '../../../hooks/useRecorderPrompt';
import { ConveyancePrompt } from './ConveyancePrompt';
import type { PromptProps } from './promptProps';
import { StopPrompt } from './StopPrompt';
import { UnidentifiedDrivingPrompt } from './UnidentifiedDrivingPrompt';

const PROMPTS: Record<RecorderPrompt, ComponentType<PromptProps>> = {
  stop: StopPrompt,
  conveyance: ConveyancePrompt,
  unidentifiedDriving: UnidentifiedDrivingPrompt,
};

/** iOS shows one modal at a time, so the next prompt mounts only after the last one is hidden. */
export function RecorderPrompts(): ReactNode {
  const duePrompt = useRecorderPrompt();
  const [mountedPrompt, setMountedPrompt] = useState(duePrompt);
  if (duePrompt && !mountedPrompt) setMountedPrompt(duePrompt);
  if (!mountedPrompt) return null;

  const Prompt = PROMPTS[mountedPrompt];
  return <Prompt isVisible={duePrompt === mountedPrompt} onHidden={() => setMountedPrompt(null)} />;
}
