import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Sheet } from '../../../components/Sheet';
import { SignatureField } from '../../../components/SignatureField';
import { CERTIFICATION_STATEMENT, type DayCertification } from '../../../domain/eld/certification';
import { formatIsoDate } from '../../../domain/timeZone';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSubmission } from '../../../hooks/useSubmission';
import { signatureSchema } from '../../../validation/signature';

const certificationSchema = v.object({ signature: signatureSchema });

type Props = Readonly<{ day: DayCertification; isVisible: boolean; onClose: () => void }>;

export function SignDaySheet({ day, isVisible, onClose }: Props): ReactNode {
  const { roadside } = useRuntime();
  const [isDrawing, setIsDrawing] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(certificationSchema),
    defaultValues: { signature: null },
  });
  const { field, fieldState } = useController({ control, name: 'signature' });
  const certification = useSubmission(
    (signature: string) => roadside.certifyDay(day, signature),
    closeSheet,
  );

  function closeSheet(): void {
    reset();
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={`Sign ${formatIsoDate(day.date, 'EEEE, MMM d')}`}
      isScrollEnabled={!isDrawing}
      onDismiss={closeSheet}
      footer={
        <ButtonRow>
          <Button label="Not ready" variant="outlined" onPress={closeSheet} />
          <Button
            label="Agree"
            isBusy={certification.isPending}
            onPress={handleSubmit(({ signature }) => certification.mutate(signature))}
          />
        </ButtonRow>
      }
    >
      <AppText>{CERTIFICATION_STATEMENT}</AppText>
      <SignatureField
        value={field.value}
        onChange={field.onChange}
        onDrawingChange={setIsDrawing}
        error={fieldState.error?.message}
      />
      <ErrorBanner title="Your signature wasn’t saved" error={certification.error} />
    </Sheet>
  );
}
