import { expect, type Page } from '@playwright/test';

import type { LocationAccess } from '../../apps/mobile/src/domain/location';
import { captureScreen } from '../support/captureScreen';
import { signInAsDemoDriver } from '../support/demoDriver';
import { HIGH_SEVERITY_ALERT_DISTANCE_M, pinMovingVehicle } from '../support/driving';
import {
  controlApp,
  driveVehicle,
  pressButton,
  setNetworkMode,
  signIn,
  test,
} from '../support/fixtures';
import { connectVehicle } from '../support/recorder';

function setLocationAccess(page: Page, access: LocationAccess) {
  return controlApp(
    page,
    ({ fakes }, value) => {
      fakes.appLifecycle.store.setState({ isInForeground: false });
      fakes.location.store.setState({ access: value });
      fakes.appLifecycle.store.setState({ isInForeground: true });
    },
    access,
  );
}

async function startDriving(page: Page) {
  await pressButton(page, 'Open hazard map');
  await pressButton(page, 'Start Driving Mode');
  await pressButton(page, 'Agree');
  await expect(page.getByText('No known hazards ahead')).toBeVisible();
}

test('disclaimer and permissions', async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
  await pressButton(page, 'Open hazard map');
  await pressButton(page, 'Start Driving Mode');
  await captureScreen(page, 'driving-disclaimer', { isMainScreen: true });

  await setLocationAccess(page, 'denied');
  await pressButton(page, 'Agree');
  for (const [access, title] of [
    ['denied', 'Location permission is off'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is off on this phone'],
    ['undetermined', 'Set up alerts'],
  ] as const) {
    await setLocationAccess(page, access);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await captureScreen(page, `driving-permission-${access}`);
  }
});

test('a drive', async ({ page }) => {
  await signInAsDemoDriver(page);
  await connectVehicle(page);
  await startDriving(page);
  await captureScreen(page, 'driving-no-hazard');
  await driveVehicle(page, { speedMph: 62, durationSec: 300 });

  for (const [testId, routeDistanceM] of [
    ['next-hazard', 100],
    ['hazard-alert', HIGH_SEVERITY_ALERT_DISTANCE_M],
  ] as const) {
    const unpinVehicle = await pinMovingVehicle(page, routeDistanceM);
    await expect(page.getByTestId(testId)).toBeVisible();
    await captureScreen(page, `driving-${testId}`, { isMainScreen: true });
    await unpinVehicle.evaluate((unsubscribe) => unsubscribe());
  }

  await pressButton(page, 'Minimize Driving Mode');
  await captureScreen(page, 'driving-minimized');
});

test('the summary of a drive', async ({ page, createAccount }) => {
  await signIn(page, await createAccount(['eld']));
  await connectVehicle(page);
  await startDriving(page);
  await driveVehicle(page, { speedMph: 62, durationSec: 900, stepSec: 3 });
  await driveVehicle(page, { speedMph: 0, durationSec: 30 });
  await pressButton(page, 'Stop');
  await captureScreen(page, 'driving-summary');
});

test('limited alerts', async ({ page, createAccount }) => {
  await signIn(page, await createAccount([]));
  await startDriving(page);

  await pressButton(page, 'Mute');
  await captureScreen(page, 'driving-muted');
  await pressButton(page, 'Unmute');

  await setLocationAccess(page, 'foreground');
  await expect(page.getByText('Foreground only')).toBeVisible();
  await captureScreen(page, 'driving-foreground-only', { isMainScreen: true });
  await setLocationAccess(page, 'background');

  await setNetworkMode(page, 'offline');
  await controlApp(page, ({ runtime }) =>
    runtime.voiceQueue.store.setState({ voiceFailure: 'refused' }),
  );
  await captureScreen(page, 'driving-audio-refused');
  await pressButton(page, 'Retry');

  await controlApp(page, ({ runtime }) => runtime.routeRisk.hazardCache.clear());
  await expect(page.getByRole('status').getByText('No hazard data')).toBeVisible();
  await captureScreen(page, 'driving-no-data');

  await controlApp(page, async ({ fakes, runtime }) => {
    fakes.location.store.setState({ hasSignal: false });
    fakes.textToSpeech.store.setState({ isEngineAvailable: false });
    await runtime.voiceQueue.checkVoice();
  });
  await expect(page.getByRole('status').getByText('No GPS')).toBeVisible();
  await captureScreen(page, 'driving-no-gps-no-voice');

  await controlApp(page, ({ runtime }) =>
    runtime.routeRisk.preview.store.setState({ isWithdrawn: true }),
  );
  await captureScreen(page, 'preview-ended');
});
