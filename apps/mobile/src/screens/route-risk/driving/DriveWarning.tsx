import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { VoiceFailure } from '../../../application/voiceQueue';
import { Banner } from '../../../components/Banner';
import { canTrackLocation } from '../../../domain/location';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useRuntime } from '../../../hooks/useRuntime';

const VOICE_FAILURE_TEXTS: Record<VoiceFailure, { title: string; message: string }> = {
  failed: { title: 'The voice didn’t start', message: 'You’ll hear only a chime.' },
  refused: { title: 'An alert couldn’t play', message: 'A phone call can block the sound.' },
};

/** The most serious condition that limits the running drive, and the way to fix it. */
export function DriveWarning(): ReactNode {
  const { account, locationFeed, reportError, services, session, voiceQueue } = useRuntime();
  const { openLocationSettings, openSystemSettings } = services.appLifecycle;
  const access = useStore(locationFeed.store, (state) => state.access);
  const voiceFailure = useStore(voiceQueue.store, (state) => state.voiceFailure);
  const isTokenValid = useStore(session.store, (state) => state.tokenStatus === 'valid');
  const notificationPermission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: services.notifications.hasPermission,
  });
  useOnForeground(() => void notificationPermission.refetch());

  const openSettings = access === 'servicesOff' ? openLocationSettings : openSystemSettings;
  const settingsAction = {
    label: 'Settings',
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
  if (voiceFailure) {
    return (
      <Banner
        tone="warning"
        {...VOICE_FAILURE_TEXTS[voiceFailure]}
        action={{ label: 'Retry', onPress: account.playTestAlert }}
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
  if (!isTokenValid) {
    return (
      <Banner
        tone="warning"
        title="New areas can’t download"
        message="Sign in again when you’re parked."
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
