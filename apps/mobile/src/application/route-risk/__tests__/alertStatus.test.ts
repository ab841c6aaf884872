import {
  createDrivingApp,
  driveDistance,
  getDriveStatus,
  getNotificationTitles,
  parkVehicle,
} from '../../../test-utils/driving';
import { buildHazard } from '../../../test-utils/hazards';
import { flushAsyncWork, type TestApp } from '../../../test-utils/testApp';

const GPS_LOSS_PHRASE = 'Attention. No GPS signal. Hazard alerts are paused.';
const DATA_LOSS_PHRASE = 'Attention. No hazard data for this area. Hazard alerts are paused.';
const RECOVERY_PHRASE = 'Notice. Hazard alerts are back on.';

async function interruptGps(app: TestApp, durationSec: number) {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    app.fakes.clock.advance(1000);
    await flushAsyncWork();
  }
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

  it('says nothing about a loss that is shorter than the debounce time', async () => {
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

  it('replaces that notification by a spoken recovery when fixes return', async () => {
    const app = await createBackgroundApp();
    app.fakes.clock.advance(120_000);

    await parkVehicle(app, 35);

    expect(getNotificationTitles(app)).toEqual([]);
    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([RECOVERY_PHRASE]);
  });

  it('does not notify after Stop', async () => {
    const app = await createBackgroundApp();

    await app.runtime.routeRisk.drive.stop();
    app.fakes.clock.advance(120_000);

    expect(getNotificationTitles(app)).toEqual([]);
  });

  it('announces missing hazard data in a dead zone that is longer than the cached area', async () => {
    const app = await createBackgroundApp([]);
    app.fakes.network.store.setState({ mode: 'offline' });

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

  it('reports that the voice is unavailable', async () => {
    const app = await createAppAfterFailedAlert();

    expect(getDriveStatus(app)).toBe('voiceUnavailable');
    expect(getNotificationTitles(app)).toEqual(['Voice alerts are not working']);
  });
});
