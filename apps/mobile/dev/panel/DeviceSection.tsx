import type { ReactNode } from 'react';

import type { DevControls } from '../controls';
import { Actions, Choice, Section } from './inputs';

const HOUR_MS = 3_600_000;

export function DeviceSection({ fakes }: DevControls): ReactNode {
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
      <Choice
        label="Speech"
        store={fakes.textToSpeech.store}
        field="isEngineAvailable"
        options={{ Working: true, Broken: false }}
      />
      <Choice
        label="Map tiles"
        store={fakes.mapTiles.store}
        field="canLoad"
        options={{ Load: true, Fail: false }}
      />
      <Choice
        label="Camera"
        store={fakes.imagePicker.store}
        field="hasCameraAccess"
        options={{ Allowed: true, Denied: false }}
      />
      <Choice
        label="Next photo"
        store={fakes.imagePicker.store}
        field="outcome"
        options={{ Taken: 'photo', Canceled: 'cancel', 'App killed (then reload)': 'kill' }}
      />
      <Choice
        label="Passcode"
        store={fakes.deviceAuthentication.store}
        field="passcode"
        options={{ Correct: 'correct', Wrong: 'wrong', 'Not set': 'none' }}
      />
      <Actions
        label="Clock"
        actions={{
          'Wait 1 h': () => fakes.clock.sleepFor(HOUR_MS),
          'Wait 10 h': () => fakes.clock.sleepFor(10 * HOUR_MS),
          '1 h slow': () => fakes.clock.shiftWallClock(-HOUR_MS),
          '1 h fast': () => fakes.clock.shiftWallClock(HOUR_MS),
        }}
      />
    </Section>
  );
}
