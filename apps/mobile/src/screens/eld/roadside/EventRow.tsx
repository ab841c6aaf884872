import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import {
  formatEngineHours,
  formatMiles,
  getEventTitle,
  listEventDetails,
} from '../../../domain/eld/report/eventDescription';
import type { FederalEvent } from '../../../domain/eld/report/federalCodes';
import type { LogReport } from '../../../domain/eld/report/logReport';
import { formatInstant } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { SPACING } from '../../../theme/metrics';
import { StatusSymbol } from '../log/StatusSymbol';

const EVENT_ICONS: Record<Exclude<FederalEvent['type'], 'status'>, IconName> = {
  intermediate: 'map-marker-outline',
  specialCategory: 'swap-horizontal',
  certification: 'draw',
  session: 'account-outline',
  engine: 'engine-outline',
  malfunction: 'alert-octagon-outline',
  diagnostic: 'alert-outline',
};

type Props = Readonly<{ event: FederalEvent; report: LogReport }>;

export function EventRow({ event, report }: Props): ReactNode {
  const { timezone } = useDriver();
  const isOnReportDay = report.startMs <= event.startAt && event.startAt < report.endMs;
  const inactiveStyle = event.recordStatus !== 'active' && styles.inactive;
  // Appendix A, 4.8.1.3 leaves the location of an intermediate log blank.
  const location = event.type === 'intermediate' ? '' : event.locationText;
  const notes = [event.note, report.exceptionNotes.get(event.id)].filter(Boolean);

  return (
    <View accessible testID="event-row" style={styles.row}>
      {event.type === 'status' ? (
        <StatusSymbol code={event.specialCategory ?? event.status} />
      ) : (
        <StatusSymbol icon={EVENT_ICONS[event.type]} />
      )}
      <View style={styles.content}>
        <View style={styles.heading}>
          <View style={styles.title}>
            <AppText variant="header" style={inactiveStyle}>
              {formatInstant(event.startAt, timezone, isOnReportDay ? 'h:mm a' : 'MMM d, h:mm a')}
            </AppText>
            <AppText variant="bodyStrong" style={inactiveStyle}>
              {getEventTitle(event)}
            </AppText>
          </View>
          <View style={styles.readings}>
            <AppText>{formatMiles(event.odometer)}</AppText>
            <AppText>{formatEngineHours(event.engineHours)}</AppText>
          </View>
        </View>
        {location ? <AppText style={styles.location}>{location}</AppText> : null}
        {notes.map((note) => (
          <AppText key={note}>{`“${note}”`}</AppText>
        ))}
        <AppText variant="secondary" color="textMuted">
          {listEventDetails(event).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingVertical: SPACING.gap },
  content: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
  readings: { alignItems: 'flex-end', paddingTop: 1 },
  location: { fontSize: 18, lineHeight: 24 },
  inactive: { textDecorationLine: 'line-through' },
});
