import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { getErrorMessage } from '../../../components/errorMessage';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { adverseConditionsSchema } from '../../../validation/dutyLog';

const NOTE_OPTIONS = ['Snow or ice', 'Heavy fog', 'Crash ahead', 'Road closed'].map((note) => ({
  value: note,
  label: note,
}));

export function AdverseConditionsScreen(): ReactNode {
  const navigation = useNavigation();
  const { hours, services, reportError } = useRuntime();
  const isMoving = useIsMoving();
  const { control, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(adverseConditionsSchema),
    defaultValues: { note: '' },
  });
  const note = useWatch({ control, name: 'note' });
  const declaration = useMutation({
    mutationFn: (form: { note: string }) => hours.declareAdverseConditions(form.note),
    onSuccess: () => void services.haptics.playSuccess().catch(reportError),
  });

  useEffect(() => {
    if (declaration.isSuccess) navigation.goBack();
  }, [declaration.isSuccess, navigation]);

  return (
    <Screen
      header={<ScreenHeader title="Adverse driving conditions" isModal />}
      footer={
        <>
          {isMoving && <Banner tone="warning" title="Stop the truck to declare." />}
          {declaration.error && <Banner tone="danger" title={getErrorMessage(declaration.error)} />}
          <Button
            label="Declare and add 2 hours"
            isBusy={declaration.isPending}
            isDisabled={isMoving}
            onPress={handleSubmit((form) => declaration.mutate(form))}
          />
        </>
      }
    >
      <Card>
        <AppText variant="header">Up to 2 more hours</AppText>
        <AppText color="textMuted">
          Drive up to 13 hours in a 16-hour window, only to finish your run or reach a safe place.
          Your break and cycle do not change.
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
