import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import * as v from 'valibot';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { getErrorMessage } from '../../../components/errorMessage';
import { Sheet } from '../../../components/Sheet';
import { SignatureField } from '../../../components/SignatureField';
import { CERTIFICATION_STATEMENT, type DayCertification } from '../../../domain/eld/certification';
import { formatIsoDate } from '../../../domain/timeZone';
import { useRuntime } from '../../../hooks/useRuntime';
import { signatureSchema } from '../../../validation/signature';

const certificationSchema = v.object({ signature: signatureSchema });

type Props = Readonly<{ day: DayCertification; isVisible: boolean; onClose: () => void }>;

export function SignDaySheet({ day, isVisible, onClose }: Props): ReactNode {
  const { roadside, services, reportError } = useRuntime();
  const [isDrawing, setIsDrawing] = useState(false);
  const { control, handleSubmit, reset } = useForm({
    resolver: standardSchemaResolver(certificationSchema),
    defaultValues: { signature: null },
  });
  const { field, fieldState } = useController({ control, name: 'signature' });
  const certification = useMutation({
    mutationFn: (signature: string) => roadside.certifyDay(day, signature),
    onSuccess() {
      services.haptics.playSuccess().catch(reportError);
      closeSheet();
    },
  });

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
      {certification.isError && (
        <Banner
          tone="danger"
          title="Your signature wasn’t saved"
          message={getErrorMessage(certification.error)}
        />
      )}
    </Sheet>
  );
}
