import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useVehicles } from '../../hooks/eld/useVehicles';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useNowMs } from '../../hooks/useNowMs';
import { useRuntime } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { AccountBanners } from '../account/AccountBanners';
import { CheckInTile } from './CheckInTile';
import { EldTile } from './EldTile';
import { RouteRiskTile } from './RouteRiskTile';
import { LOCKED_MESSAGE } from './tools';
import { ToolTile } from './ToolTile';

function getGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) return 'Good morning';
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { connectivity, liveUpdates, session } = useRuntime();
  const isOnline = useStore(connectivity.store, (state) => state.isOnline);
  const refreshedAtMs = useStore(session.store, (state) => state.refreshedAtMs);
  const hasEld = useEntitlement('eld');
  const hasCheckIn = useEntitlement('checkin');
  const nowMs = useNowMs(60_000);
  // Saved from sign-in on, so that an ELD driver can choose a truck without signal.
  useVehicles();

  const openEld = (): void => navigation.navigate('Eld');
  const openCheckIn = (): void => navigation.navigate('CheckIn');

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.greeting}>
          <AppText variant="secondary" color="textMuted">
            {format(nowMs, 'EEEE, MMMM d')}
          </AppText>
          <AppText role="heading" variant="title">
            {getGreeting(nowMs)}
          </AppText>
        </View>
        <IconButton
          icon="cog-outline"
          label="Settings"
          fill="divider"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {!isOnline && <OfflineBanner updatedAtMs={refreshedAtMs} onRetry={liveUpdates.catchUp} />}
      <AccountBanners />
      <RouteRiskTile />
      {hasEld ? (
        <EldTile onPress={openEld} />
      ) : (
        <ToolTile tool="eld" isLocked subtitle={LOCKED_MESSAGE} onPress={openEld} />
      )}
      {hasCheckIn ? (
        <CheckInTile onPress={openCheckIn} />
      ) : (
        <ToolTile tool="checkin" isLocked subtitle={LOCKED_MESSAGE} onPress={openCheckIn} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingTop: 16,
    paddingBottom: 8,
  },
  greeting: { flex: 1 },
});
