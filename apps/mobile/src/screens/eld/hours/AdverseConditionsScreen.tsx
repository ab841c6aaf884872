import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../hooks/useSubmission';
import { adverseConditionsSchema } from '../../../validation/dutyLog';
import { SubmitFooter } from '../log/SubmitFooter';

const NOTE_OPTIONS = ['Snow or ice', 'Heavy fog', 'Crash ahead', 'Road closed'].map((note) => ({
  value: note,
  label: note,
}));

export function AdverseConditionsScreen(): ReactNode {
  const isMoving = useIsMoving();
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(adverseConditionsSchema),
    defaultValues: { note: '' },
  });
  const note = useWatch({ control, name: 'note' });
  const declaration = useScreenSubmission(useRuntime().hours.declareAdverseConditions);

  return (
    <Screen
      header={<ScreenHeader title="Adverse driving conditions" isModal />}
      footer={
        <SubmitFooter
          label="Declare and add 2 hours"
          submission={declaration}
          needsStop={isMoving}
          onSubmit={handleSubmit((form) => declaration.mutate(form.note))}
        />
      }
    >
      <Card>
        <AppText variant="header">Up to 2 more hours</AppText>
        <AppText color="textMuted">
          Drive up to 13 hours in a 16-hour window, only to finish your run or reach a safe place.
          Your break and cycle don’t change.
        </AppText>
        <AppText color="textMuted">
          It counts only if neither you nor dispatch could have known about the conditions before
          this shift or your last sleeper split.
        </AppText>
      </Card>
      <FormTextField control={control} name="note" label="What happened? This goes on your log." />
      <ChipGroup
        label="Common reasons"
        options={NOTE_OPTIONS}
        value={note}
        onChange={(value) => setValue('note', value, { shouldValidate: true })}
      />
      <DiscardGuard hasUnsavedInput={note !== '' && !declaration.isSuccess} />
    </Screen>
  );
}
