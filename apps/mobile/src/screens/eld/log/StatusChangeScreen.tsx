import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { canSelectStatus, predictNextStatus } from '../../../domain/eld/changes/statusChange';
import { DUTY_STATUSES, type DutyStatus, type SpecialCategory } from '../../../domain/eld/events';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../hooks/useSubmission';
import { SPACING } from '../../../theme/metrics';
import { statusChangeSchema, type StatusChangeForm } from '../../../validation/dutyLog';
import { useRestShortfallGuard } from '../hours/useRestShortfallGuard';
import { CurrentLocationField } from './CurrentLocationField';
import { SpecialCategorySwitch } from './SpecialCategorySwitch';
import { StatusTile } from './StatusTile';
import { SubmitFooter } from './SubmitFooter';

const CHOICES: Record<DutyStatus | SpecialCategory, { action: string; quickNotes: string[] }> = {
  OFF: { action: 'Go Off Duty', quickNotes: ['Meal break', 'Rest', 'End of day'] },
  SB: { action: 'Go to Sleeper', quickNotes: ['Rest', 'Split sleeper', 'End of day'] },
  ON: {
    action: 'Go On Duty',
    quickNotes: ['Pre-trip', 'Fuel', 'Loading', 'Unloading', 'Post-trip'],
  },
  D: { action: 'Start Driving', quickNotes: ['Vehicle unit not working', 'Rental truck'] },
  PC: { action: 'Start personal conveyance', quickNotes: ['Safe parking', 'Meal', 'Going home'] },
  YM: { action: 'Start yard move', quickNotes: ['To the dock', 'Drop and hook', 'To the shop'] },
};

export function StatusChangeScreen(): ReactNode {
  const { log } = useDutyLog();
  const isMoving = useIsMoving();
  const submission = useScreenSubmission(useRuntime().dutyLog.changeStatus);
  const { guardStatusChange, restShortfallSheet } = useRestShortfallGuard();
  const { control, clearErrors, handleSubmit, setValue } = useForm<StatusChangeForm>({
    resolver: standardSchemaResolver(statusChangeSchema),
    // Otherwise the resolver stops at the first failed check and hides the second field's error.
    criteriaMode: 'all',
    defaultValues: {
      status: predictNextStatus(log),
      specialCategory: null,
      hasPosition: false,
      locationText: '',
      note: '',
    },
  });
  const [status, specialCategory, locationText, note] = useWatch({
    control,
    name: ['status', 'specialCategory', 'locationText', 'note'],
  });
  const { action, quickNotes } = CHOICES[specialCategory ?? status];
  const hasTypedText = locationText !== '' || (note !== '' && !quickNotes.includes(note));

  function selectStatus(nextStatus: DutyStatus, nextCategory: SpecialCategory | null): void {
    // A quick note describes the choice that it was picked for.
    if (
      quickNotes.includes(note) &&
      !CHOICES[nextCategory ?? nextStatus].quickNotes.includes(note)
    ) {
      setValue('note', '');
    }
    setValue('status', nextStatus);
    setValue('specialCategory', nextCategory);
    clearErrors('note');
  }

  const submitForm = handleSubmit(({ hasPosition, ...change }) =>
    guardStatusChange(change.status, () =>
      submission.mutate(hasPosition ? { ...change, locationText: '' } : change),
    ),
  );

  return (
    <Screen
      header={<ScreenHeader title="Change status" isModal />}
      footer={
        <SubmitFooter
          label={action}
          submission={submission}
          needsStop={!canSelectStatus(log, status, isMoving)}
          onSubmit={submitForm}
        />
      }
    >
      <View role="radiogroup" aria-label="Duty status" style={styles.tiles}>
        {DUTY_STATUSES.map((option) => (
          <StatusTile
            key={option}
            status={option}
            isCurrent={option === log.timeline.at(-1)?.status}
            isSelected={option === status}
            isDisabled={!canSelectStatus(log, option, isMoving)}
            onPress={() => selectStatus(option, null)}
          />
        ))}
      </View>
      <SpecialCategorySwitch
        status={status}
        value={specialCategory}
        onChange={(category) => selectStatus(status, category)}
      />
      <CurrentLocationField control={control} isReducedPrecision={specialCategory === 'PC'} />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder={specialCategory ? 'Why are you moving the truck?' : 'Optional'}
      />
      <ChipGroup
        label="Quick notes"
        options={quickNotes.map((quickNote) => ({ value: quickNote, label: quickNote }))}
        value={note}
        onChange={(value) =>
          setValue('note', value === note ? '' : value, { shouldValidate: true })
        }
      />
      {restShortfallSheet}
      <DiscardGuard hasUnsavedInput={hasTypedText && !submission.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
});
