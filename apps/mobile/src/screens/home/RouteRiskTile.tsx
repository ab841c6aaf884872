import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HazardSign } from '../../components/HazardSign';
import { NEARBY_RADIUS_LABELS } from '../../domain/proximity';
import { formatCount } from '../../domain/text';
import type { Units } from '../../domain/units';
import { useNearbyHazards, type NearbyHazards } from '../../hooks/map/useNearbyHazards';
import { useOwnPosition } from '../../hooks/map/useOwnPosition';
import { usePreferences } from '../../hooks/usePreferences';
import { useRuntime } from '../../hooks/useRuntime';
import { SIGN_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';

const POSITION_INTERVAL_MS = 60_000;
const BORDER_INSET = 5;

function describeNearbyHazards(
  { hazards, hasDownloadFailed }: NearbyHazards,
  units: Units,
): string {
  if (hazards) {
    const count = hazards.length > 0 ? formatCount(hazards.length, 'crash area') : 'No crash areas';
    return `${count} within ${NEARBY_RADIUS_LABELS[units]}. Saved for driving without signal.`;
  }
  return hasDownloadFailed
    ? 'Crash areas near you aren’t downloaded yet.'
    : 'Hear a warning before places where crashes keep happening.';
}

/** Drawn as a highway guide sign, which has the same colors in both themes. */
export function RouteRiskTile(): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const isWithdrawn = useStore(useRuntime().routeRisk.preview.store, (state) => state.isWithdrawn);
  const { position } = useOwnPosition(POSITION_INTERVAL_MS);
  const nearbyHazards = useNearbyHazards(isWithdrawn ? null : position);

  return (
    <ThemeContext value="light">
      <View style={styles.sign}>
        <View style={styles.border}>
          <View style={styles.summary}>
            <View style={styles.text}>
              <View style={styles.heading}>
                <AppText role="heading" variant="headline" color="onAccent">
                  Route Risk
                </AppText>
                <AppText variant="badge" color="onAccent" style={styles.badge}>
                  Preview
                </AppText>
              </View>
              <AppText variant="secondary" color="onAccent">
                {isWithdrawn
                  ? 'No longer available. Thank you for trying it.'
                  : describeNearbyHazards(nearbyHazards, units)}
              </AppText>
            </View>
            <HazardSign type="ramp" severity="med" size={70} />
          </View>
          <Button
            label="Open hazard map"
            icon="map-outline"
            variant="inverse"
            onPress={() => navigation.navigate('HazardMap')}
          />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  sign: { padding: BORDER_INSET, borderRadius: RADIUS.card, backgroundColor: SIGN_COLORS.guide },
  border: {
    gap: 14,
    padding: 13,
    borderWidth: 2,
    borderColor: SIGN_COLORS.onGuide,
    borderRadius: RADIUS.card - BORDER_INSET,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 4 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  badge: {
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.full,
    backgroundColor: '#00000040',
  },
});
