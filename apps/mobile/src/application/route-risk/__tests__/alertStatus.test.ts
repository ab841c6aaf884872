import { buildHazard } from '../../../test-utils/builders/hazards';
import {
  advanceClock,
  getNotificationTitles,
  setNetworkMode,
} from '../../../test-utils/scenarios/device';
import {
  createDrivingApp,
  createRouteRiskApp,
  driveDistance,
  getDriveStatus,
  parkVehicle,
  startDrive,
} from '../../../test-utils/scenarios/routeRisk';
import type { TestApp } from '../../../test-utils/testApp';

const GPS_LOSS_PHRASE = 'Attention. No GPS signal. Hazard alerts are paused.';
const DATA_LOSS_PHRASE = 'Attention. No hazard data for this area. Hazard alerts are paused.';
const RECOVERY_PHRASE = 'Notice. Hazard alerts are back on.';

function interruptGps(app: TestApp, durationSec: number) {
  return advanceClock(app, 1000, durationSec);
}

async function createBackgroundApp(hazards = [buildHazard({ northM: 1000 })]) {
  const app = await createDrivingApp(hazards);
  app.fakes.appLifecycle.store.setState({ isInForeground: false });
  return app;
}

describe('in the foreground', () => {
  it('waits for GPS once the last fix is older than 10 s', async () => {
    const app = await createDrivingApp();

    await interruptGps(app, 12);

    expect(getDriveStatus(app)).toBe('waitingForGps');
  });

  it('does not announce a loss that is shorter than the debounce time', async () => {
    const app = await createDrivingApp();

    await interruptGps(app, 29);
    await parkVehicle(app, 60);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([]);
  });

  it('speaks a long loss once and its recovery once', async () => {
    const app = await createDrivingApp();

    await interruptGps(app, 180);
    await parkVehicle(app, 180);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([GPS_LOSS_PHRASE, RECOVERY_PHRASE]);
  });

  it('speaks a loss that began while muted after unmuting', async () => {
    const app = await createDrivingApp();
    await app.runtime.routeRisk.drive.setMuted(true);
    await interruptGps(app, 60);

    await app.runtime.routeRisk.drive.setMuted(false);
    await interruptGps(app, 35);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([GPS_LOSS_PHRASE]);
  });
});

describe('in the background', () => {
  it('shows no notification while fixes arrive', async () => {
    const app = await createBackgroundApp();

    await parkVehicle(app, 300);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('notifies with sound a minute after fixes stop, with no JavaScript running', async () => {
    const app = await createBackgroundApp();

    app.fakes.clock.advance(60_000);

    expect(app.fakes.notifications.getShownNotifications()).toMatchObject([
      { title: 'Hazard alerts have stopped', channel: 'alerts' },
    ]);
  });

  it('dismisses the watchdog notification when fixes resume', async () => {
    const app = await createBackgroundApp();
    app.fakes.clock.advance(120_000);

    await parkVehicle(app, 35);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('announces the recovery when fixes resume', async () => {
    const app = await createBackgroundApp();
    app.fakes.clock.advance(120_000);

    await parkVehicle(app, 35);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([RECOVERY_PHRASE]);
  });

  it('announces a loss when fixes arrive too rarely to detect a hazard', async () => {
    const app = await createBackgroundApp([]);

    await app.fakes.vehicle.drive({ speedMph: 65, durationSec: 300, stepSec: 30 });

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([GPS_LOSS_PHRASE]);
  });

  it('notifies when the driver left the app before location updates started', async () => {
    const app = await createRouteRiskApp();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });

    await startDrive(app);
    await parkVehicle(app, 60);

    expect(getNotificationTitles(app)).toContain('Hazard alerts have stopped');
  });

  it('notifies without sound while the driver is in the sleeper berth', async () => {
    const app = await createBackgroundApp();
    app.runtime.voiceQueue.setSilenced(true);
    await parkVehicle(app, 15);

    app.fakes.clock.advance(60_000);

    expect(app.fakes.notifications.getShownNotifications()).toMatchObject([{ channel: 'updates' }]);
  });

  it('does not notify after Stop', async () => {
    const app = await createBackgroundApp();

    await app.runtime.routeRisk.drive.stop();
    app.fakes.clock.advance(120_000);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('announces missing hazard data in a dead zone that is longer than the cached area', async () => {
    const app = await createBackgroundApp([]);
    await setNetworkMode(app, 'offline');

    await driveDistance(app, 200_000);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([DATA_LOSS_PHRASE]);
  });
});

describe('without a speech engine', () => {
  async function createAppAfterFailedAlert() {
    const app = await createBackgroundApp();
    app.fakes.textToSpeech.store.setState({ isEngineAvailable: false });
    await driveDistance(app, 1000);
    return app;
  }

  it('still sounds the chime', async () => {
    const app = await createAppAfterFailedAlert();

    expect(app.fakes.textToSpeech.store.getState().chimeCount).toBe(1);
  });

  it('has the status voiceUnavailable', async () => {
    const app = await createAppAfterFailedAlert();

    expect(getDriveStatus(app)).toBe('voiceUnavailable');
  });

  it('shows a failure notification', async () => {
    const app = await createAppAfterFailedAlert();

    expect(getNotificationTitles(app)).toEqual(['Voice alerts are not working']);
  });

  it('dismisses the failure notification once the voice works again', async () => {
    const app = await createAppAfterFailedAlert();
    app.fakes.textToSpeech.store.setState({ isEngineAvailable: true });

    await app.runtime.account.playTestAlert();

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('detects the failure when the driver returns to the app, before any alert', async () => {
    const app = await createBackgroundApp();
    app.fakes.textToSpeech.store.setState({ isEngineAvailable: false });

    app.fakes.appLifecycle.store.setState({ isInForeground: true });
    await parkVehicle(app, 2);

    expect(getDriveStatus(app)).toBe('voiceUnavailable');
  });

  it('shows a loss that it cannot speak as a notification', async () => {
    const app = await createAppAfterFailedAlert();
    await setNetworkMode(app, 'offline');
    await app.runtime.routeRisk.hazardCache.clear();

    await parkVehicle(app, 35);

    expect(app.fakes.notifications.getShownNotifications()).toContainEqual(
      expect.objectContaining({ body: DATA_LOSS_PHRASE }),
    );
  });
});

describe('when location is switched in quick settings, in the foreground', () => {
  it('detects that location services are off', async () => {
    const app = await createDrivingApp();

    app.fakes.location.store.setState({ access: 'servicesOff' });
    await interruptGps(app, 15);

    expect(app.runtime.locationFeed.store.getState().access).toBe('servicesOff');
  });

  it('recovers once location services are on again', async () => {
    const app = await createDrivingApp();
    app.fakes.location.store.setState({ access: 'servicesOff' });
    await app.runtime.locationFeed.refresh();

    app.fakes.location.store.setState({ access: 'background' });
    await parkVehicle(app, 15);

    expect(getDriveStatus(app)).toBe('on');
  });
});
