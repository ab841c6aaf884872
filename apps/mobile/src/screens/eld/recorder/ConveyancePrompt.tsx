import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getErrorMessage } from '../../../components/errorMessage';
import { Sheet } from '../../../components/Sheet';
import { useRecorder } from '../../../hooks/useRecorder';
import { useRuntime } from '../../../hooks/useRuntime';

type Answer = 'PC' | 'OFF' | 'ON';

export function ConveyancePrompt(): ReactNode {
  const { dutyLog, recorder, services } = useRuntime();
  const isDue = useRecorder((state) => state.needsConveyanceConfirmation);
  const answer = useMutation({
    mutationFn: (status: Answer) =>
      status === 'PC'
        ? recorder.continuePersonalConveyance()
        : dutyLog.changeStatus({ status, note: 'End of personal conveyance' }),
    onSuccess: () => services.haptics.playSuccess(),
  });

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
      {answer.error && <Banner tone="danger" title={getErrorMessage(answer.error)} />}
    </Sheet>
  );
}
