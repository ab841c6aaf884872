import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDriver } from '../../hooks/useDriver';
import { useRuntime } from '../../hooks/useRuntime';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/metrics';

const DISMISS_TIMEOUT_MS = 8000;

/** Shows the banner for new events, and opens the event of a tapped banner or notification. */
export function NewEventNotice(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const driverId = useDriver().id;
  const { checkIn, services } = useRuntime();
  const { notices } = checkIn;
  const messages = useStore(notices.store, (state) => state.messages);
  const latestMessage = messages.at(-1);
  useAnnouncement(latestMessage?.title);

  // `navigate` would reuse an open Event Detail, and discard a comment being typed there.
  const openEvent = useCallback(
    (eventId: string) => {
      notices.dismissBanner();
      navigation.dispatch(StackActions.push('EventDetail', { eventId }));
    },
    [navigation, notices],
  );

  useEffect(
    () =>
      notices.onNotificationPress(driverId, (eventId) => {
        // The tap that launched the app arrives before the navigator's mount effects have run.
        queueMicrotask(() => openEvent(eventId));
      }),
    [driverId, notices, openEvent],
  );
  useEffect(() => {
    if (latestMessage) return services.clock.startTimer(notices.dismissBanner, DISMISS_TIMEOUT_MS);
  }, [latestMessage, notices, services]);

  if (!latestMessage) return null;
  return (
    <Animated.View
      entering={FadeInUp.duration(200)}
      style={[styles.overlay, { top: insets.top + 2 }]}
    >
      <Card role="alert" aria-live="polite" fill="text" style={styles.card}>
        <Touchable onPress={() => openEvent(latestMessage.eventId)} style={styles.content}>
          <Icon name="play-box-outline" size={28} color="background" />
          <View style={styles.text}>
            <AppText variant="bodyStrong" color="background">
              {messages.length > 1 ? `${messages.length} new driving events` : latestMessage.title}
            </AppText>
            <AppText variant="secondary" color="background">
              {latestMessage.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss"
          color="background"
          onPress={notices.dismissBanner}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 8,
    right: 8,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: 4,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  text: { flex: 1 },
});
