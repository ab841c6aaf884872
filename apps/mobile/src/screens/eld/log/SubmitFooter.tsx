import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';

type Props = Readonly<{
  label: string;
  submission: { error: Error | null; isPending: boolean; isSuccess: boolean };
  /** The vehicle's motion forbids saving. */
  needsStop: boolean;
  onSubmit: () => void;
}>;

export function SubmitFooter({ label, submission, needsStop, onSubmit }: Props): ReactNode {
  return (
    <>
      {needsStop && <Banner tone="warning" title="Stop the truck to change your log." />}
      <ErrorBanner error={submission.error} />
      <Button
        label={label}
        isBusy={submission.isPending || submission.isSuccess}
        isDisabled={needsStop}
        onPress={onSubmit}
      />
    </>
  );
}
