import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';

import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Sheet } from '../../../../components/Sheet';
import { useRuntime } from '../../../../hooks/useRuntime';
import { transferSchema, type TransferRequest } from '../../../../validation/transfer';
import { TransferFields } from './TransferFields';
import { TransferResult } from './TransferResult';
import { TransferSummary } from './TransferSummary';
import { describeTransfer } from './transferText';

export type TransferStep = 'form' | 'confirmation' | 'status';

const DEFAULT_REQUEST: TransferRequest = { method: 'web_services', routingCode: '' };

type Props = Readonly<{
  isVisible: boolean;
  step: TransferStep;
  onStepChange: (step: TransferStep) => void;
  onClose: () => void;
}>;

/** Each step returns the same `Sheet` element, so the modal stays open between steps. */
export function TransferSheet({ isVisible, step, onStepChange, onClose }: Props): ReactNode {
  const { transfers } = useRuntime().roadside;
  const transfer = useStore(transfers.store, (state) => state.transfer);
  const [request, setRequest] = useState(DEFAULT_REQUEST);
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(transferSchema),
    defaultValues: DEFAULT_REQUEST,
  });

  const submitForm = handleSubmit((values) => {
    setRequest(values);
    onStepChange('confirmation');
  });

  function sendLogs(): void {
    void transfers.send(request);
    onStepChange('status');
  }

  function editRequest({ method, routingCode }: TransferRequest): void {
    reset({ method, routingCode });
    onStepChange('form');
  }

  // Appendix A, 4.3.2.5: a routing code is never carried over to a later transfer.
  function closeSheet(): void {
    reset(DEFAULT_REQUEST);
    onClose();
  }

  const sheetProps = { isVisible, onDismiss: closeSheet };

  if (step === 'status' && transfer) {
    const footer = describeTransfer(transfer).canRetry ? (
      <ButtonRow>
        <Button label="Try again" variant="outlined" onPress={() => editRequest(transfer)} />
        <Button label="Show logs" onPress={closeSheet} />
      </ButtonRow>
    ) : (
      <Button label={transfer.status === 'sending' ? 'Close' : 'Done'} onPress={closeSheet} />
    );
    return (
      <Sheet {...sheetProps} title="Send to officer" footer={footer}>
        <TransferResult transfer={transfer} />
      </Sheet>
    );
  }

  if (step === 'confirmation') {
    const footer = (
      <ButtonRow>
        <Button label="Change" variant="outlined" onPress={() => editRequest(request)} />
        <Button label="Send logs" onPress={sendLogs} />
      </ButtonRow>
    );
    return (
      <Sheet
        {...sheetProps}
        title="Send these logs?"
        message="They go to FMCSA, where the officer picks them up."
        footer={footer}
      >
        <TransferSummary {...request} />
      </Sheet>
    );
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" variant="outlined" onPress={closeSheet} />
      <Button label="Continue" onPress={submitForm} />
    </ButtonRow>
  );
  return (
    <Sheet
      {...sheetProps}
      title="Send to officer"
      message="Ask the officer which method and code to use."
      footer={footer}
    >
      <TransferFields control={control} onSubmit={submitForm} />
    </Sheet>
  );
}
