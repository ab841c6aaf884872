import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

const HOUR_MS = 3_600_000;

export function DeviceSection({ fakes }: DevControls): ReactNode {
  // The vehicle ticks every second, which also shows a notification that has become due.
  useStore(fakes.vehicle.store);

  return (
    <Section title="Phone">
      <Choice
        label="Network"
        store={fakes.network.store}
        field="mode"
        options={{ Online: 'online', 'No signal': 'offline', Stalled: 'stalled' }}
      />
      <Choice
        label="App"
        store={fakes.appLifecycle.store}
        field="isInForeground"
        options={{ 'In front': true, 'Behind another app': false }}
      />
      <Choice
        label="GPS"
        store={fakes.location.store}
        field="hasSignal"
        options={{ 'Open sky': true, Tunnel: false }}
      />
      <Choice
        label="Location"
        store={fakes.location.store}
        field="access"
        options={{
          Always: 'background',
          'While using': 'foreground',
          Approximate: 'approximate',
          Denied: 'denied',
          'Services off': 'servicesOff',
          'Not asked': 'undetermined',
        }}
      />
      <Choice
        label="Notifications"
        store={fakes.notifications.store}
        field="isPermitted"
        options={{ Allowed: true, Denied: false }}
      />
      <Actions
        label="Clock"
        actions={{
          'Wait 1 h': () => fakes.clock.advance(HOUR_MS),
          'Wait 10 h': () => fakes.clock.advance(10 * HOUR_MS),
          'Set 1 h back': () => fakes.clock.shiftWallClock(-HOUR_MS),
          'Set 1 h ahead': () => fakes.clock.shiftWallClock(HOUR_MS),
        }}
      />
      {fakes.notifications.getShownNotifications().map(({ id, title }) => (
        <Actions
          key={id}
          label="Notified"
          actions={{ [title]: () => fakes.notifications.pressNotification(id) }}
        />
      ))}
    </Section>
  );
}
