import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getErrorMessage } from '../../../components/errorMessage';
import { Sheet } from '../../../components/Sheet';
import { useCanReviewDrives } from '../../../hooks/useCanReviewDrives';
import { useRuntime } from '../../../hooks/useRuntime';
import { UnidentifiedDriveCard, type DriveAnswer } from './UnidentifiedDriveCard';

export function UnidentifiedDrivingPrompt(): ReactNode {
  const { recorder, services } = useRuntime();
  const { driveReview } = recorder;
  const { drives, isPostponed } = useStore(driveReview.store);
  const canReviewDrives = useCanReviewDrives();
  const [answersById, setAnswersById] = useState<Record<string, DriveAnswer>>({});
  const answeredDrives = drives.filter(({ start }) => answersById[start.id]);
  const submission = useMutation({
    async mutationFn() {
      for (const drive of answeredDrives) {
        await driveReview.answerDrive(drive, answersById[drive.start.id] === 'claim');
      }
    },
    onSuccess: () => services.haptics.playSuccess(),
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
          {submission.error && <Banner tone="danger" title={getErrorMessage(submission.error)} />}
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
