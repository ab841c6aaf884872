import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import type { HoursOfService } from '../../../domain/hours/hoursOfService';
import { WINDOW_LIMIT_MS } from '../../../domain/hours/limits';
import { listRecapDays } from '../../../domain/hours/recap';
import { formatIsoDate } from '../../../domain/timeZone';
import { TimerBar } from './TimerBar';

export function RecapSection({ hours }: Readonly<{ hours: HoursOfService }>): ReactNode {
  return (
    <>
      <SectionHeader title="Hours coming back" />
      <Card style={styles.card}>
        <AppText variant="secondary" color="textMuted">
          As each day starts, the oldest day leaves your cycle and its hours come back.
        </AppText>
        {listRecapDays(hours).map(({ date, returningMs }) => (
          <TimerBar
            key={date}
            label={formatIsoDate(date, 'EEE, MMM d')}
            durationMs={returningMs}
            fraction={returningMs / WINDOW_LIMIT_MS}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
