import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import type { DrivingEvent } from '../../domain/check-in/events';
import {
  formatBehaviour,
  formatClockDuration,
  formatEventSpeed,
} from '../../domain/check-in/eventText';
import { joinMeasurement } from '../../domain/units';
import { usePreferences } from '../../hooks/usePreferences';
import { MEDIA_COLORS } from '../../theme/colors';
import { EventThumbnail } from './EventThumbnail';

type Props = Readonly<{ event: DrivingEvent; timeLabel: string }>;

export const EventRow = memo(function EventRow({ event, timeLabel }: Props): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const [firstLabel, ...otherLabels] = event.behaviours.map(formatBehaviour);

  return (
    <Card
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={styles.row}
    >
      <View style={styles.thumbnail}>
        <EventThumbnail event={event} />
        <View style={styles.duration}>
          <AppText variant="badge" maxFontSizeMultiplier={1.3} style={styles.durationText}>
            {formatClockDuration(event.durationSec)}
          </AppText>
        </View>
      </View>
      <View style={styles.text}>
        {event.viewedAt === null && <Badge label="New" tone="solid" />}
        <AppText variant="bodyStrong">{firstLabel}</AppText>
        {otherLabels.length > 0 && <AppText variant="secondary">{otherLabels.join(', ')}</AppText>}
        <AppText variant="caption" color="textMuted">
          {timeLabel} · {joinMeasurement(formatEventSpeed(event, units))}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 10 },
  thumbnail: {
    width: '37%',
    maxWidth: 160,
    aspectRatio: 3 / 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  duration: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: MEDIA_COLORS.scrim,
  },
  durationText: { color: MEDIA_COLORS.onScrim },
  text: { flex: 1, alignItems: 'flex-start', gap: 1, marginLeft: 12 },
});
