import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Icon, type IconName } from '../../../components/Icon';
import type { DutyRecord } from '../../../domain/eld/events';
import { formatDuration, roundUpToMinute } from '../../../domain/hours/text/durationText';
import type { UnidentifiedDrive } from '../../../domain/recorder/unidentifiedDriving';
import { formatInstant } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { getLocationLabel } from '../log/recordText';

export type DriveAnswer = 'claim' | 'decline';

const ANSWER_OPTIONS: { value: DriveAnswer; label: string }[] = [
  { value: 'claim', label: 'That was me' },
  { value: 'decline', label: 'Not me' },
];

type Props = Readonly<{
  drive: UnidentifiedDrive;
  answer: DriveAnswer | null;
  onAnswer: (answer: DriveAnswer) => void;
}>;

function describeLength({ start, end }: UnidentifiedDrive): string {
  const duration = formatDuration(roundUpToMinute(end.startAt - start.startAt));
  if (start.odometer === null || end.odometer === null) return duration;
  return `${duration} · ${end.odometer - start.odometer} mi`;
}

export function UnidentifiedDriveCard({ drive, answer, onAnswer }: Props): ReactNode {
  const { timezone } = useDriver();
  const { start, end } = drive;
  return (
    <Card>
      <View>
        <AppText variant="header">{describeLength(drive)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {formatInstant(start.startAt, timezone, 'EEEE, MMM d')} · Unit {start.vehicle?.unitNumber}
        </AppText>
      </View>
      <View style={styles.endpoints}>
        <Endpoint icon="circle-outline" record={start} />
        <Endpoint icon="map-marker" record={end} />
      </View>
      <ChipGroup label="Who drove" options={ANSWER_OPTIONS} value={answer} onChange={onAnswer} />
    </Card>
  );
}

function Endpoint({ icon, record }: Readonly<{ icon: IconName; record: DutyRecord }>): ReactNode {
  const { timezone } = useDriver();
  return (
    <View accessible style={styles.endpoint}>
      <Icon name={icon} size={18} color="accent" />
      <AppText variant="label">{formatInstant(record.startAt, timezone, 'h:mm a')}</AppText>
      <AppText variant="secondary" color="textMuted" style={styles.location}>
        {getLocationLabel(record)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  endpoints: { gap: 6 },
  endpoint: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  location: { flex: 1 },
});
