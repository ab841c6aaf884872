import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { StaticScreenProps } from '@react-navigation/native';
import { memo, useMemo, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { draftEdit, findEditRefusal, findRecordEntry } from '../../../domain/eld/changes/edits';
import { suggestStartMs } from '../../../domain/eld/changes/editTimes';
import { DUTY_STATUSES, type DutyStatus, type SpecialCategory } from '../../../domain/eld/events';
import { DUTY_STATUS_LABELS } from '../../../domain/eld/labels';
import { formatIsoDate, getIsoDate, type IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../hooks/useSubmission';
import { recordEditSchema, type RecordEditForm } from '../../../validation/dutyLog';
import { EditEffect } from './EditEffect';
import { EditTimeFields } from './EditTimeFields';
import { SpecialCategorySwitch } from './SpecialCategorySwitch';
import { SubmitFooter } from './SubmitFooter';

const CLOCK_INTERVAL_MS = 15_000;
const STATUS_OPTIONS = DUTY_STATUSES.map((value) => ({ value, label: DUTY_STATUS_LABELS[value] }));

// The preview applies the rules to the whole log, and no typed text changes it.
const MemoizedEditEffect = memo(EditEffect);

/** Without `recordId`, the screen adds a record to `date`. */
type Props = StaticScreenProps<{ date: IsoDate; recordId?: string }>;

export function EditRecordScreen({ route }: Props): ReactNode {
  const editedFrom = route.params.recordId ?? null;
  const { timezone } = useDriver();
  const { log } = useDutyLog();
  const isMoving = useIsMoving();
  const nowMs = useLogNowMs(CLOCK_INTERVAL_MS);
  const submission = useScreenSubmission(useRuntime().dutyLog.editRecord);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [original] = useState(() => findRecordEntry(log, editedFrom));
  const { control, formState, handleSubmit, setValue } = useForm<RecordEditForm>({
    resolver: standardSchemaResolver(recordEditSchema),
    defaultValues: {
      editedFrom,
      status: original?.status ?? 'ON',
      specialCategory: original?.specialCategory ?? null,
      startAt: original?.startAt ?? suggestStartMs(log, route.params.date, timezone, nowMs),
      endAt: null,
      locationText: original?.record.locationText ?? '',
      note: '',
    },
  });
  const [status, specialCategory, startAt, endAt] = useWatch({
    control,
    name: ['status', 'specialCategory', 'startAt', 'endAt'],
  });
  const preview = useMemo(() => {
    const edit = {
      editedFrom,
      status,
      specialCategory,
      startAt,
      endAt,
      locationText: '',
      note: '',
    };
    return { refusal: findEditRefusal(log, edit, nowMs), drafts: draftEdit(log, edit) };
  }, [log, nowMs, editedFrom, status, specialCategory, startAt, endAt]);
  // Once saved, the edit is in `log` and would refuse itself while the screen closes.
  const refusal = submission.isPending || submission.isSuccess ? null : preview.refusal;
  const date = getIsoDate(startAt, timezone);

  function selectStatus(nextStatus: DutyStatus, nextCategory: SpecialCategory | null): void {
    setValue('status', nextStatus, { shouldDirty: true });
    setValue('specialCategory', nextCategory, { shouldDirty: true });
  }

  function submitForm(): void {
    if (refusal) scrollRef.current?.scrollTo({ y: 0 });
    else void handleSubmit((edit) => submission.mutate(edit))();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={editedFrom ? 'Edit record' : 'Add record'}
          isModal
          trailing={
            <AppText variant="label" color="textMuted">
              {formatIsoDate(date, 'EEE, MMM d')}
            </AppText>
          }
        />
      }
      footer={
        <SubmitFooter
          label={editedFrom ? 'Save edit' : 'Add to log'}
          submission={submission}
          needsStop={isMoving}
          onSubmit={submitForm}
        />
      }
    >
      <ChipGroup
        label="Duty status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={(value) => selectStatus(value, null)}
      />
      <SpecialCategorySwitch
        status={status}
        value={specialCategory}
        onChange={(category) => selectStatus(status, category)}
      />
      <EditTimeFields control={control} original={original} refusal={refusal} nowMs={nowMs} />
      {!refusal && <MemoizedEditEffect drafts={preview.drafts} date={date} nowMs={nowMs} />}
      <FormTextField
        control={control}
        name="locationText"
        label="Location"
        placeholder="Town and state"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="note"
        label="Reason"
        placeholder="Why is this change needed?"
        hint="Your fleet and officers see this reason, and your log keeps every original."
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty && !submission.isSuccess} />
    </Screen>
  );
}
