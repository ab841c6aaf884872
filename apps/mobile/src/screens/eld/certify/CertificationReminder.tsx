import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { formatCount } from '../../../domain/text';
import { useUncertifiedDays } from '../../../hooks/eld/useCertification';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { MAX_CONTENT_WIDTH, SPACING } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';

/** The prompt at sign-in. It sits below Home, covers nothing, and ends when another screen opens. */
export function CertificationReminder(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { store, dismissReminder } = useRuntime().roadside;
  const isDue = useStore(store, (state) => state.isReminderDue);
  const dayCount = useUncertifiedDays().length;
  const isMoving = useIsMoving();

  useEffect(
    () =>
      navigation.addListener('state', () => {
        if (navigation.canGoBack()) dismissReminder();
      }),
    [navigation, dismissReminder],
  );

  if (!isDue || dayCount === 0 || isMoving) return null;
  return (
    <SafeAreaView
      edges={['bottom', 'left', 'right']}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
    >
      <View style={styles.row}>
        <AppText accessibilityLiveRegion="polite" variant="label" style={styles.text}>
          {`You have ${formatCount(dayCount, 'day')} to certify`}
        </AppText>
        <Button
          label="Review"
          accessibilityLabel="Review unsigned logs"
          size="compact"
          onPress={() => navigation.navigate('Eld', { screen: 'Certify' })}
        />
        <IconButton icon="close" label="Hide reminder" onPress={dismissReminder} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 4,
    paddingVertical: 10,
    paddingLeft: SPACING.screenMargin,
    paddingRight: 4,
  },
  text: { flex: 1 },
});
