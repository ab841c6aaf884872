import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SyncBadge } from '../../../components/SyncBadge';
import { WrappingRow } from '../../../components/WrappingRow';
import type { DrivingEvent } from '../../../domain/check-in/events';
import { formatDayAndTime } from '../../../domain/check-in/eventText';
import { useEventComments } from '../../../hooks/check-in/useEvents';
import { useToday } from '../../../hooks/check-in/useToday';
import { useDriver } from '../../../hooks/useDriver';
import { useSyncStates } from '../../../hooks/useSyncStates';

export function EventComments({ event }: Readonly<{ event: DrivingEvent }>): ReactNode {
  const { timezone } = useDriver();
  const today = useToday();
  const comments = useEventComments(event);
  const getSyncState = useSyncStates();

  return comments.map(({ id, text, createdAt }) => (
    <Card key={id} style={styles.card}>
      <AppText selectable>{text}</AppText>
      <WrappingRow>
        <AppText variant="caption" color="textMuted">
          {formatDayAndTime(createdAt, timezone, today)}
        </AppText>
        <SyncBadge state={getSyncState(id)} />
      </WrappingRow>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
