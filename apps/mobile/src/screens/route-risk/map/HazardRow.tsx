import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HazardSign } from '../../../components/HazardSign';
import { Numeral } from '../../../components/Numeral';
import { getDistanceM } from '../../../domain/geometry';
import { getHazardTitle, SEVERITY_LABELS, type Hazard } from '../../../domain/hazards/hazard';
import type { Position } from '../../../domain/location';
import { formatCount } from '../../../domain/text';
import { formatDistance } from '../../../domain/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { SEVERITY_TEXT_COLORS } from './hazardText';

type Props = Readonly<{ hazard: Hazard; ownPosition: Position | null; onPress: () => void }>;

export function HazardRow({ hazard, ownPosition, onPress }: Props): ReactNode {
  const { units } = usePreferences();
  const { type, severity, crashCount, roadName } = hazard;
  return (
    <Card onPress={onPress} testID="hazard-row" style={styles.row}>
      <HazardSign type={type} severity={severity} size={46} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{getHazardTitle(type)}</AppText>
        <AppText variant="secondary" color="textMuted">
          <AppText variant="label" color={SEVERITY_TEXT_COLORS[severity]}>
            {SEVERITY_LABELS[severity]}
          </AppText>
          {` · ${formatCount(crashCount, 'crash', 'crashes')}`}
          {roadName && ` · ${roadName}`}
        </AppText>
      </View>
      {ownPosition && (
        <Numeral {...formatDistance(getDistanceM(ownPosition, hazard), units)} size={24} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  text: { flex: 1 },
});
