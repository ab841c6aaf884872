import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { canTrackLocation } from '../../../domain/location';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useRuntime } from '../../../hooks/useRuntime';

/** The most serious phone setting that limits the running drive, and the way to change it. */
export function DriveWarning(): ReactNode {
  const { locationFeed, reportError, services, voiceQueue } = useRuntime();
  const { openLocationSettings, openSystemSettings } = services.appLifecycle;
  const access = useStore(locationFeed.store, (state) => state.access);
  const isVoiceAvailable = useStore(voiceQueue.store, (state) => state.isVoiceAvailable);
  const notificationPermission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: services.notifications.hasPermission,
  });
  useOnForeground(() => void notificationPermission.refetch());

  const openSettings = access === 'servicesOff' ? openLocationSettings : openSystemSettings;
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => openSettings().catch(reportError),
  };

  if (!canTrackLocation(access)) {
    return (
      <Banner
        tone="danger"
        title="Alerts are off"
        message="Turn precise location back on."
        action={settingsAction}
      />
    );
  }
  if (!isVoiceAvailable) {
    return (
      <Banner
        tone="warning"
        title="The voice did not start"
        message="You will hear only a chime."
        action={{ label: 'Try again', onPress: voiceQueue.checkVoice }}
      />
    );
  }
  if (access === 'foreground') {
    return (
      <Banner
        tone="warning"
        title="Alerts stop behind another app"
        message="Allow location all the time."
        action={settingsAction}
      />
    );
  }
  if (notificationPermission.data === false) {
    return (
      <Banner
        icon="bell-off-outline"
        title="Notifications are off"
        message="You won’t be told if alerts stop."
        action={settingsAction}
      />
    );
  }
  return null;
}
