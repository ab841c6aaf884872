import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { HazardSign } from '../../../components/HazardSign';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import { getHazardTitle, SEVERITY_LABELS } from '../../../domain/hazards/hazard';
import type { NextHazard } from '../../../domain/hazards/nextHazard';
import { formatCount } from '../../../domain/text';
import { formatDistance } from '../../../domain/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { SIGN_COLORS, TONES } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

type Props = Readonly<{ nextHazard: NextHazard; cardSize: number; isCompact: boolean }>;

export function NextHazardView({ nextHazard, cardSize, isCompact }: Props): ReactNode {
  const colors = useColors();
  const { units } = usePreferences();
  const { hazard, distanceM, isImminent } = nextHazard;
  const { foreground, background } = TONES[hazard.severity === 'high' ? 'danger' : 'warning'];
  const scaledSize = isCompact ? cardSize * 1.4 : cardSize;

  return (
    <View accessible testID={isImminent ? 'hazard-alert' : 'next-hazard'} style={styles.content}>
      {isImminent ? (
        <Animated.View
          entering={ZoomIn.duration(200)}
          style={[
            styles.alertFrame,
            { backgroundColor: colors[background], borderColor: SIGN_COLORS[hazard.severity] },
          ]}
        />
      ) : (
        <AppText
          variant="overline"
          color="textMuted"
          maxFontSizeMultiplier={1.15}
          style={styles.overline}
        >
          Next hazard
        </AppText>
      )}
      <View style={[styles.signAndDistance, isCompact && styles.row]}>
        <HazardSign
          type={hazard.type}
          severity={hazard.severity}
          size={scaledSize * (isImminent ? 0.36 : 0.28)}
        />
        <Numeral {...formatDistance(distanceM, units)} size={scaledSize * 0.19} />
      </View>
      <AppText
        variant="headline"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.15}
      >
        {getHazardTitle(hazard.type)}
      </AppText>
      <AppText color={isImminent ? foreground : 'textMuted'} maxFontSizeMultiplier={1.15}>
        {SEVERITY_LABELS[hazard.severity]} · {formatCount(hazard.crashCount, 'crash', 'crashes')}
      </AppText>
      {isImminent && (
        <View style={[styles.progress, { marginTop: cardSize * 0.035 }]}>
          <ProgressBar fraction={1 - distanceM / hazard.radiusM} color={foreground} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 8 },
  alertFrame: { position: 'absolute', inset: 0, borderWidth: 3, borderRadius: RADIUS.sheet },
  signAndDistance: { alignItems: 'center' },
  row: { flexDirection: 'row', gap: 12 },
  overline: { marginBottom: 10 },
  progress: { width: '72%' },
});
