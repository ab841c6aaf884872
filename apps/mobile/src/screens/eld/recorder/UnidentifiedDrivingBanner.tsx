import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/text';
import { useCanReviewDrives } from '../../../hooks/eld/useCanReviewDrives';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useRuntime } from '../../../hooks/useRuntime';

/** Signed out, the warning of Appendix A 4.1.5. Signed in, the way back to a postponed review. */
export function UnidentifiedDrivingBanner(): ReactNode {
  const { driveReview } = useRuntime().recorder;
  const isUnidentifiedDriving = useRecorder((state) => state.isUnidentifiedDriving);
  const driveCount = useStore(driveReview.store, (state) => state.drives.length);
  const canReviewDrives = useCanReviewDrives();

  if (isUnidentifiedDriving) {
    return (
      <Banner
        tone="danger"
        title="Stop and sign in"
        message="Nobody is signed in, so this is recorded as unidentified driving."
      />
    );
  }
  if (!canReviewDrives) return null;
  return (
    <Banner
      tone="warning"
      icon="account-question-outline"
      title={formatCount(driveCount, 'unidentified drive')}
      action={{ label: 'Review', onPress: () => driveReview.setPostponed(false) }}
    />
  );
}
