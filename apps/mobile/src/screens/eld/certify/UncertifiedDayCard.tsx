import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { DutyGrid } from '../../../components/DutyGrid';
import { WrappingRow } from '../../../components/WrappingRow';
import {
  findMissingTripFields,
  type DayCertification,
  type TripField,
} from '../../../domain/eld/certification';
import { clipViolationsToDay, getDayLog } from '../../../domain/hours/dayLog';
import { formatZonedTime } from '../../../domain/hours/text/clockText';
import type { Violation } from '../../../domain/hours/violation';
import { formatCount } from '../../../domain/text';
import { formatIsoDate } from '../../../domain/timeZone';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';
import { useDriver } from '../../../hooks/useDriver';
import { useLogNowMs } from '../../../hooks/useNowMs';
import { ViolationList } from '../hours/ViolationList';
import { DayRecordList } from '../log/DayRecordList';

const TRIP_FIELD_NAMES: Record<TripField, string> = {
  trailer: 'trailer',
  shippingDocument: 'shipping document',
};

type Props = Readonly<{
  day: DayCertification;
  /** Violations of any day. */
  violations: readonly Violation[];
  onSign: () => void;
}>;

export function UncertifiedDayCard({ day, violations, onSign }: Props): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useDriver();
  const { log } = useDutyLog();
  const nowMs = useLogNowMs(60_000);
  const [areRecordsShown, setAreRecordsShown] = useState(false);

  const { date } = day;
  const title = formatIsoDate(date, 'EEEE, MMM d');
  const dayLog = getDayLog({ dutyRecords: log.timeline, date, timezone, nowMs });
  const dayViolations = clipViolationsToDay(violations, dayLog);
  const missingNames = findMissingTripFields(log, day).map((field) => TRIP_FIELD_NAMES[field]);
  const recordsLabel = areRecordsShown ? 'Hide records' : 'Records';

  return (
    <View style={styles.day}>
      <Card>
        <WrappingRow>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {dayViolations.length === 0 ? (
            <Badge label="No violations" tone="accent" icon="check" />
          ) : (
            <Badge
              label={formatCount(dayViolations.length, 'violation')}
              tone="danger"
              icon="alert-octagon-outline"
            />
          )}
        </WrappingRow>
        <View>
          <DutyGrid day={dayLog} violations={violations} />
          <ViolationList violations={dayViolations} timezone={timezone} />
        </View>
        {day.status === 'changed' && day.certifiedAt !== null && (
          <Banner
            tone="warning"
            icon="pencil-outline"
            title="Changed since you signed it"
            message={`Signed ${formatZonedTime(day.certifiedAt, nowMs, timezone)}`}
          />
        )}
        {missingNames.length > 0 && (
          <Banner
            tone="warning"
            icon="truck-outline"
            title={`No ${missingNames.join(' or ')}`}
            action={{ label: 'Add', onPress: () => navigation.navigate('TripDetails', { date }) }}
          />
        )}
        <ButtonRow>
          <Button
            label={recordsLabel}
            accessibilityLabel={`${recordsLabel}, ${title}`}
            variant="outlined"
            size="compact"
            onPress={() => setAreRecordsShown(!areRecordsShown)}
          />
          <Button
            label={day.status === 'changed' ? 'Sign again' : 'Sign'}
            accessibilityLabel={`Sign ${title}`}
            icon="draw"
            size="compact"
            onPress={onSign}
          />
        </ButtonRow>
      </Card>
      {areRecordsShown && <DayRecordList date={date} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: 4 },
});
