import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DutyGrid } from '../../../components/DutyGrid';
import { Icon } from '../../../components/Icon';
import { Numeral } from '../../../components/Numeral';
import { previewTimeline } from '../../../domain/eld/changes/edits';
import type { EventDraft } from '../../../domain/eld/newEvents';
import { getDayLog } from '../../../domain/hours/dayLog';
import { calculateHoursOfService } from '../../../domain/hours/hoursOfService';
import { formatSpokenDuration, formatTimer } from '../../../domain/hours/text/durationText';
import { TIMER_LABELS } from '../../../domain/hours/text/ruleText';
import { formatCount } from '../../../domain/text';
import type { IsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { ALL_RULES } from '../hours/timerStyle';

type Props = Readonly<{ drafts: readonly EventDraft[]; date: IsoDate; nowMs: number }>;

/** The grid of `date` and the current timers as they would be with `drafts`. */
export function EditEffect({ drafts, date, nowMs }: Props): ReactNode {
  const { timezone, fleet } = useDriver();
  const { log } = useDutyLog();
  const dutyRecords = previewTimeline(log, drafts, nowMs);
  const settings = { timezone, cycleRule: fleet.cycleRule, nowMs };
  const hoursBefore = calculateHoursOfService({ ...settings, dutyRecords: log.timeline });
  const hoursAfter = calculateHoursOfService({ ...settings, dutyRecords });
  const addedViolationCount = hoursAfter.violations.length - hoursBefore.violations.length;
  const violationsText = formatCount(Math.abs(addedViolationCount), 'violation');

  return (
    <Card>
      <AppText role="heading" variant="bodyStrong">
        With this change
      </AppText>
      <DutyGrid
        day={getDayLog({ dutyRecords, date, timezone, nowMs })}
        violations={hoursAfter.violations}
      />
      <View style={styles.timers}>
        {ALL_RULES.map((rule) => (
          <TimerChange
            key={rule}
            label={TIMER_LABELS[rule]}
            beforeMs={hoursBefore.timers[rule].remainingMs}
            afterMs={hoursAfter.timers[rule].remainingMs}
          />
        ))}
      </View>
      {addedViolationCount > 0 && <Banner tone="danger" title={`Adds ${violationsText}`} />}
      {addedViolationCount < 0 && <Banner tone="accent" title={`Removes ${violationsText}`} />}
    </Card>
  );
}

type TimerChangeProps = Readonly<{ label: string; beforeMs: number; afterMs: number }>;

function TimerChange({ label, beforeMs, afterMs }: TimerChangeProps): ReactNode {
  const hasChanged = formatTimer(beforeMs) !== formatTimer(afterMs);
  const changeColor = afterMs > beforeMs ? 'accent' : 'warning';
  const spokenChange = hasChanged ? `was ${formatSpokenDuration(beforeMs)}` : 'no change';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatSpokenDuration(afterMs)}, ${spokenChange}`}
      style={styles.timer}
    >
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <View style={styles.values}>
        {hasChanged && (
          <>
            <Numeral value={formatTimer(beforeMs)} size={22} color="textMuted" />
            <Icon name="arrow-right" size={16} color="textMuted" />
          </>
        )}
        <Numeral value={formatTimer(afterMs)} size={22} color={hasChanged ? changeColor : 'text'} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timers: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  timer: { minWidth: '50%' },
  values: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
