import { useStore } from 'zustand';

import { useEntitlement } from './useEntitlement';
import { useIsMoving } from './useIsMoving';
import { useRecorder } from './useRecorder';
import { useRuntime } from './useRuntime';

export type RecorderPrompt = 'stop' | 'conveyance' | 'unidentifiedDriving';

/** Whether the driver has unidentified drives, and is able to answer for them now. */
export function useCanReviewDrives(): boolean {
  const { dutyLog, recorder } = useRuntime();
  const hasDrives = useStore(recorder.driveReview.store, (state) => state.drives.length > 0);
  // A claim resumes the driver's own status after the drive, which takes the complete log.
  const isLogReady = useStore(
    dutyLog.store,
    ({ history, log }) => history === 'restored' && log.timeline.at(-1)?.status !== 'D',
  );
  const isEntitled = useEntitlement('eld');
  const isMoving = useIsMoving();
  return hasDrives && isLogReady && isEntitled && !isMoving;
}

/** The prompt that the recorder shows now, if any. Other app-wide sheets wait for it. */
export function useRecorderPrompt(): RecorderPrompt | null {
  const { driveReview } = useRuntime().recorder;
  const isStopPromptDue = useRecorder((state) => state.isStopPromptDue);
  const needsConfirmation = useRecorder((state) => state.needsConveyanceConfirmation);
  const isReviewPostponed = useStore(driveReview.store, (state) => state.isPostponed);
  const canReviewDrives = useCanReviewDrives();

  if (isStopPromptDue) return 'stop';
  if (needsConfirmation) return 'conveyance';
  return canReviewDrives && !isReviewPostponed ? 'unidentifiedDriving' : null;
}
