import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { WrappingRow } from '../../../components/WrappingRow';
import type { DutyRecord } from '../../../domain/eld/events';
import { getStatusLabel } from '../../../domain/eld/labels';
import { SPACING } from '../../../theme/metrics';
import { getLocationLabel, getOriginLabel, joinDetails } from './recordText';
import { StatusSymbol } from './StatusSymbol';

type Props = Readonly<{ record: DutyRecord; title: string; badge?: ReactNode }>;

export function RecordRow({ record, title, badge }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <StatusSymbol
        role="img"
        aria-label={getStatusLabel(record)}
        code={record.specialCategory ?? record.status}
      />
      <View style={styles.text}>
        <WrappingRow>
          <AppText variant="bodyStrong">{title}</AppText>
          {badge}
        </WrappingRow>
        {record.note ? <AppText variant="secondary">{record.note}</AppText> : null}
        <AppText variant="caption" color="textMuted">
          {joinDetails(getLocationLabel(record), getOriginLabel(record))}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: 10 },
  text: { flex: 1 },
});
