import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { DutyRecord } from '../../../domain/eld/events';
import { getStatusLabel } from '../../../domain/eld/labels';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { getLocationLabel, getOriginLabel, joinDetails } from './recordText';

type Props = Readonly<{ record: DutyRecord; title: string; badge?: ReactNode }>;

export function RecordRow({ record, title, badge }: Props): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <View
        role="img"
        aria-label={getStatusLabel(record)}
        style={[styles.code, { backgroundColor: colors.divider }]}
      >
        <AppText variant="overline" maxFontSizeMultiplier={1.2}>
          {record.specialCategory ?? record.status}
        </AppText>
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          {badge}
        </View>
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
  code: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  text: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
});
