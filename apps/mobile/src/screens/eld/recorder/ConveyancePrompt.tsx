import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Sheet } from '../../../components/Sheet';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';

type Answer = 'PC' | 'OFF' | 'ON';

export function ConveyancePrompt(): ReactNode {
  const { dutyLog, recorder } = useRuntime();
  const isDue = useRecorder((state) => state.needsConveyanceConfirmation);
  const answer = useSubmission((status: Answer) =>
    status === 'PC'
      ? recorder.continuePersonalConveyance()
      : dutyLog.changeStatus({ status, note: 'End of personal conveyance' }),
  );

  function selectStatus(status: Answer): void {
    if (isDue && !answer.isPending) answer.mutate(status);
  }

  return (
    <Sheet
      isVisible={isDue}
      isUrgent
      onHidden={answer.reset}
      title="Still on personal conveyance?"
      message="The engine was restarted. If you move without answering, your status changes to Driving."
      footer={
        <>
          <Button label="Keep personal conveyance" onPress={() => selectStatus('PC')} />
          <ButtonRow>
            <Button label="Go Off Duty" variant="tonal" onPress={() => selectStatus('OFF')} />
            <Button label="Go On Duty" variant="tonal" onPress={() => selectStatus('ON')} />
          </ButtonRow>
        </>
      }
    >
      <ErrorBanner error={answer.error} />
    </Sheet>
  );
}
