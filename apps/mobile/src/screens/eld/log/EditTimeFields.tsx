import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ChipGroup } from '../../../components/ChipGroup';
import { ListCard } from '../../../components/ListCard';
import { SwitchRow } from '../../../components/SwitchRow';
import type { EditRefusal } from '../../../domain/eld/changes/edits';
import {
  getClockTime,
  listReachableDates,
  resolveClockTime,
  restoreSeconds,
  suggestEndMs,
} from '../../../domain/eld/changes/editTimes';
import type { TimelineEntry } from '../../../domain/eld/timeline';
import { formatIsoDate, getIsoDate, type IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import type { RecordEditForm } from '../../../validation/dutyLog';
import { EDIT_REFUSAL_MESSAGES } from './recordText';
import { TimeField } from './TimeField';

type Props = Readonly<{
  control: Control<RecordEditForm>;
  /** Undefined for an added record. */
  original: TimelineEntry | undefined;
  refusal: EditRefusal | null;
  nowMs: number;
}>;

export function EditTimeFields({ control, original, refusal, nowMs }: Props): ReactNode {
  const { timezone } = useDriver();
  const { log, retentionStartMs } = useDutyLog();
  const { field: start } = useController({ control, name: 'startAt' });
  const { field: end } = useController({ control, name: 'endAt' });
  const startDate = getIsoDate(start.value, timezone);
  const reachableDates = original ? listReachableDates(log, original, timezone, nowMs) : [];
  const dates = reachableDates.filter(
    (date) => date >= getIsoDate(retentionStartMs ?? 0, timezone),
  );
  const refusalMessage = refusal ? EDIT_REFUSAL_MESSAGES[refusal] : undefined;
  const changeStart = (pickedMs: number): void =>
    start.onChange(restoreSeconds(pickedMs, log, original));

  function changeDate(date: IsoDate): void {
    const time = getClockTime(start.value, timezone);
    changeStart(resolveClockTime({ ...time, date }, timezone, start.value));
  }

  function setHasEnd(hasEnd: boolean): void {
    end.onChange(hasEnd ? suggestEndMs(log, start.value, timezone, nowMs) : null);
  }

  return (
    <>
      <TimeField
        label="Start time"
        valueMs={start.value}
        error={refusal === 'invalidEnd' ? undefined : refusalMessage}
        onChange={changeStart}
      />
      {dates.length > 1 && (
        <ChipGroup
          label="Start day"
          options={dates.map((date) => ({ value: date, label: formatIsoDate(date, 'EEE, MMM d') }))}
          value={startDate}
          onChange={changeDate}
        />
      )}
      {!original && (
        <ListCard>
          <SwitchRow
            title="Set an end time"
            subtitle="Otherwise it lasts until the next record"
            isOn={end.value !== null}
            onChange={setHasEnd}
          />
        </ListCard>
      )}
      {end.value !== null && (
        <TimeField
          label="End time"
          valueMs={end.value}
          error={refusal === 'invalidEnd' ? refusalMessage : undefined}
          onChange={end.onChange}
        />
      )}
    </>
  );
}
