import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { useRuntime } from '../../../hooks/useRuntime';

export function LocationAccessBanner(): ReactNode {
  const { locationFeed, services, reportError } = useRuntime();
  const access = useStore(locationFeed.store, (state) => state.access);
  if (access === 'background') return null;

  function requestAccess(): Promise<unknown> {
    if (access === 'undetermined') return locationFeed.requestAccess('background');
    const { openLocationSettings, openSystemSettings } = services.appLifecycle;
    return access === 'servicesOff' ? openLocationSettings() : openSystemSettings();
  }

  return (
    <Banner
      tone="warning"
      icon="map-marker-off-outline"
      title={access === 'servicesOff' ? 'Turn on location' : 'Allow precise location all the time'}
      message="Your log needs it, also with the screen off."
      action={{
        label: access === 'undetermined' ? 'Allow' : 'Settings',
        onPress: () => requestAccess().catch(reportError),
      }}
    />
  );
}
