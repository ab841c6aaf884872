import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { WrappingRow } from '../../../components/WrappingRow';
import { CONDITION_LABELS, DISPLAYED_CONDITIONS } from '../../../domain/roadConditions';
import { getConditionStroke } from '../../../theme/conditionLines';
import { MAP_CONTROL_SHADOW } from '../../../theme/mapColors';
import { ThemeContext } from '../../../theme/ThemeContext';
import type { ConditionLayer } from './useConditionLayer';

const STATUS_MESSAGES: Record<ConditionLayer['status'], string> = {
  tooWide: 'Zoom in to see conditions',
  loading: 'Loading reports…',
  failed: 'Reports couldn’t load',
  saved: 'Can’t refresh. Showing saved reports',
  empty: 'No reports in this area',
  current: 'Uncolored roads have no report',
};

type Props = Readonly<{ layer: ConditionLayer; onPress: () => void }>;

export function ConditionLegend({ layer, onPress }: Props): ReactNode {
  const scheme = use(ThemeContext);
  return (
    <Card fill="background" onPress={onPress} style={styles.card}>
      <WrappingRow>
        {DISPLAYED_CONDITIONS.map((condition) => (
          <View key={condition} style={styles.entry}>
            <Svg width={38} height={10}>
              <Line x1={5} x2={33} y1={5} y2={5} {...getConditionStroke(condition, scheme)} />
            </Svg>
            <AppText variant="badge">{CONDITION_LABELS[condition]}</AppText>
          </View>
        ))}
      </WrappingRow>
      <View style={styles.row}>
        <AppText
          variant="caption"
          color={layer.status === 'failed' ? 'warning' : 'textMuted'}
          style={styles.status}
        >
          {STATUS_MESSAGES[layer.status]}
        </AppText>
        <AppText variant="label" color="accent">
          Reports
        </AppText>
        <Icon name="chevron-right" size={18} color="accent" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'flex-end',
    gap: 8,
    width: '100%',
    maxWidth: 380,
    paddingVertical: 12,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  entry: { alignItems: 'center', gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  status: { flex: 1 },
});
