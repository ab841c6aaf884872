import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { HazardSign } from '../../../components/HazardSign';
import { Icon } from '../../../components/Icon';
import { Numeral } from '../../../components/Numeral';
import { Touchable } from '../../../components/Touchable';
import { formatDistance } from '../../../domain/units';
import { useDriveView } from '../../../hooks/useDrive';
import { usePreferences } from '../../../hooks/usePreferences';
import { DARK_COLORS, TONES } from '../../../theme/colors';
import { SPACING } from '../../../theme/metrics';
import { ThemeContext } from '../../../theme/ThemeContext';
import { STATUS_DISPLAY } from './statusDisplay';

/** Shows a running drive below every other screen, and leads back to it. */
export function ActiveDriveBar(): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const view = useDriveView();
  if (!view) return null;

  const { nextHazard, status } = view;
  const { label, icon, tone } = STATUS_DISPLAY[status];
  const { foreground, background } = TONES[tone];

  return (
    <ThemeContext value="dark">
      <SafeAreaView
        edges={['bottom', 'left', 'right']}
        style={{ backgroundColor: DARK_COLORS[background] }}
      >
        <Touchable
          aria-label={`Return to Driving Mode. ${label}`}
          onPress={() => navigation.navigate('DrivingMode')}
          style={styles.bar}
        >
          <Icon name={icon} color={foreground} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">Driving Mode</AppText>
            <AppText variant="label" color={foreground}>
              {label}
            </AppText>
          </View>
          {nextHazard && (
            <>
              <HazardSign
                type={nextHazard.hazard.type}
                severity={nextHazard.hazard.severity}
                size={34}
              />
              <Numeral {...formatDistance(nextHazard.distanceM, units)} size={26} />
            </>
          )}
          <Icon name="chevron-up" />
        </Touchable>
      </SafeAreaView>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 60,
    paddingHorizontal: SPACING.screenMargin,
  },
  text: { flex: 1 },
});
