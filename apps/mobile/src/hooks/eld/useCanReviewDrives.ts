import { useStore } from 'zustand';

import { useEntitlement } from '../useEntitlement';
import { useIsMoving } from '../useIsMoving';
import { useRuntime } from '../useRuntime';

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
