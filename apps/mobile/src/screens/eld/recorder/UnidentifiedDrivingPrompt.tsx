import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Sheet } from '../../../components/Sheet';
import { useCanReviewDrives } from '../../../hooks/eld/useCanReviewDrives';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { UnidentifiedDriveCard, type DriveAnswer } from './UnidentifiedDriveCard';

export function UnidentifiedDrivingPrompt(): ReactNode {
  const { driveReview } = useRuntime().recorder;
  const { drives, isPostponed } = useStore(driveReview.store);
  const canReviewDrives = useCanReviewDrives();
  const [answersById, setAnswersById] = useState<Record<string, DriveAnswer>>({});
  const answeredDrives = drives.filter(({ start }) => answersById[start.id]);
  const submission = useSubmission(async () => {
    for (const drive of answeredDrives) {
      await driveReview.answerDrive(drive, answersById[drive.start.id] === 'claim');
    }
  });
  const postponeReview = (): void => driveReview.setPostponed(true);

  return (
    <Sheet
      isVisible={canReviewDrives && !isPostponed}
      onHidden={submission.reset}
      title="Was this you driving?"
      message="The truck moved with nobody signed in. A drive that you claim counts toward your hours and can’t be removed."
      onDismiss={postponeReview}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <ButtonRow>
            <Button label="Later" variant="outlined" onPress={postponeReview} />
            <Button
              label="Save"
              isDisabled={answeredDrives.length === 0}
              isBusy={submission.isPending}
              onPress={submission.mutate}
            />
          </ButtonRow>
        </>
      }
    >
      {drives.map((drive) => (
        <UnidentifiedDriveCard
          key={drive.start.id}
          drive={drive}
          answer={answersById[drive.start.id] ?? null}
          onAnswer={(answer) => setAnswersById({ ...answersById, [drive.start.id]: answer })}
        />
      ))}
    </Sheet>
  );
}
