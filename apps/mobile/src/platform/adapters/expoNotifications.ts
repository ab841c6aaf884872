import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '../notifications';

const ANDROID_CHANNELS = {
  alerts: { name: 'Driving alerts', importance: ExpoNotifications.AndroidImportance.HIGH },
  updates: { name: 'Updates', importance: ExpoNotifications.AndroidImportance.LOW },
};

async function createAndroidChannel(channel: LocalNotification['channel']): Promise<void> {
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(channel, ANDROID_CHANNELS[channel]);
  }
}

export function createExpoNotifications(): Notifications {
  // Without a handler, a notification that fires while the app is in front is discarded.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: request.content.data?.channel === 'alerts',
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createAndroidChannel('alerts');
      return (await ExpoNotifications.requestPermissionsAsync()).granted;
    },

    async schedule({ id, title, body, channel, delayMs }) {
      await createAndroidChannel(channel);
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: channel === 'alerts', data: { channel } },
        trigger: delayMs
          ? {
              type: ExpoNotifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
              seconds: Math.ceil(delayMs / 1000),
              channelId: channel,
            }
          : { channelId: channel },
      });
    },

    async cancel(id) {
      await ExpoNotifications.cancelScheduledNotificationAsync(id);
      await ExpoNotifications.dismissNotificationAsync(id);
    },

    dismissAll: ExpoNotifications.dismissAllNotificationsAsync,

    onPress(listener) {
      function deliverResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        ExpoNotifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }

      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
      const pendingResponse = ExpoNotifications.getLastNotificationResponse();
      if (pendingResponse) deliverResponse(pendingResponse);
      return () => subscription.remove();
    },
  };
}
