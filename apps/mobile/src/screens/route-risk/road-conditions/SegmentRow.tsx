import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { WrappingRow } from '../../../components/WrappingRow';
import type { Position } from '../../../domain/location';
import { formatRelativePosition } from '../../../domain/proximity';
import {
  CONDITION_LABELS,
  formatReportAge,
  getDisplayedCondition,
  type DisplayedCondition,
  type NearbySegment,
} from '../../../domain/roadConditions';
import { usePreferences } from '../../../hooks/usePreferences';
import { Numeral } from '../../../components/Numeral';
import { CONDITION_COLORS } from '../../../theme/mapColors';
import { RADIUS } from '../../../theme/metrics';
import { ThemeContext } from '../../../theme/ThemeContext';

const CONDITION_ICONS: Record<DisplayedCondition, IconName> = {
  dry: 'road-variant',
  wet: 'water',
  snow: 'snowflake',
  ice: 'car-traction-control',
  unknown: 'help',
};

type Props = Readonly<{ segment: NearbySegment; origin: Position; nowMs: number }>;

export function SegmentRow({ segment, origin, nowMs }: Props): ReactNode {
  const { units } = usePreferences();
  const condition = getDisplayedCondition(segment, nowMs);
  const backgroundColor = CONDITION_COLORS[use(ThemeContext)][condition];
  return (
    <Card accessible testID="segment-row" style={styles.row}>
      <View style={[styles.tile, { backgroundColor }]}>
        <Icon name={CONDITION_ICONS[condition]} size={26} color="background" />
      </View>
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.text}>
            {segment.roadName ?? 'Unnamed road'}
          </AppText>
          <Numeral
            value={CONDITION_LABELS[condition]}
            size={20}
            color={condition === 'unknown' ? 'textMuted' : 'text'}
          />
        </View>
        <WrappingRow>
          <AppText variant="caption" color="textMuted">
            {formatRelativePosition(origin, segment, units)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatReportAge(segment, nowMs)}
          </AppText>
        </WrappingRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 12, paddingLeft: 12 },
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  text: { flex: 1 },
  heading: { flexDirection: 'row', gap: 8 },
});
