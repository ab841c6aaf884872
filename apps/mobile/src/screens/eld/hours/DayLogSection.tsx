import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DutyGrid } from '../../../components/DutyGrid';
import { IconButton } from '../../../components/IconButton';
import { clipViolationsToDay, getDayLog } from '../../../domain/hours/dayLog';
import type { HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { getDateOfDay, getDayIndex } from '../../../domain/logDays';
import { formatIsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { DayRecordList } from '../log/DayRecordList';
import { DeletedDaysBanner } from '../log/DeletedDaysBanner';
import { ViolationList } from './ViolationList';

/** The loaded log covers 38 days, and a day's cycle violations depend on the 7 days before it. */
const MAX_DAYS_BACK = 21;
const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

// The records do not change with a timer tick.
const MemoizedRecordList = memo(DayRecordList);

/** The grid, violations and records of one log day, with paging to earlier days. */
export function DayLogSection({ snapshot }: Readonly<{ snapshot: HoursSnapshot }>): ReactNode {
  const { hours, timezone } = snapshot;
  const { nowMs, violations } = hours;
  const { log, retentionStartMs } = useDutyLog();
  const { timeline } = log;
  const [daysBack, setDaysBack] = useState(0);

  const todayIndex = getDayIndex(nowMs, timezone);
  const logStartMs = retentionStartMs ?? timeline[0]?.startAt ?? nowMs;
  const loggedDaysBack = todayIndex - getDayIndex(logStartMs, timezone);
  const date = getDateOfDay(todayIndex - daysBack);
  const day = getDayLog({ dutyRecords: timeline, date, timezone, nowMs });
  const dayName = RELATIVE_DAY_NAMES[daysBack] ?? formatIsoDate(date, 'EEEE');

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous day"
            isDisabled={daysBack >= Math.min(loggedDaysBack, MAX_DAYS_BACK)}
            onPress={() => setDaysBack(daysBack + 1)}
          />
          <AppText role="heading" variant="bodyStrong" isCentered style={styles.title}>
            {`${dayName}, ${formatIsoDate(date, 'MMM d')}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next day"
            isDisabled={daysBack === 0}
            onPress={() => setDaysBack(daysBack - 1)}
          />
        </View>
        <DutyGrid day={day} violations={violations} />
        <ViolationList violations={clipViolationsToDay(violations, day)} timezone={timezone} />
      </Card>
      {daysBack >= loggedDaysBack && <DeletedDaysBanner />}
      <MemoizedRecordList date={date} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
  pager: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  title: { flex: 1 },
});
