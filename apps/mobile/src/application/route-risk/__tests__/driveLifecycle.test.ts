import { storedDrive } from '../../../db/repositories/routeRisk';
import { DEVICE_OWNER_ID } from '../../../db/repositories/storedValues';
import { buildHazard } from '../../../test-utils/builders/hazards';
import { getNotificationTitles, setNetworkMode } from '../../../test-utils/scenarios/device';
import {
  createDrivingApp,
  driveDistance,
  getDriveStatus,
  parkVehicle,
} from '../../../test-utils/scenarios/routeRisk';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { serveFlags } from '../../../test-utils/servers/routeRiskServer';
import { flushAsyncWork, type TestApp } from '../../../test-utils/testApp';

const HAZARD = buildHazard({ northM: 1000 });
const HOUR_SEC = 3600;

describe('after process death', () => {
  it('alerts at the saved volume in a headless runtime', async () => {
    const app = await createDrivingApp([HAZARD]);
    await app.runtime.preferences.update({ voiceVolume: 0.5 });

    const restartedApp = await app.restart({ isHeadless: true });
    await driveDistance(restartedApp, 1000);

    expect(restartedApp.fakes.textToSpeech.store.getState().utterances).toMatchObject([
      { volume: 0.5 },
    ]);
  });

  it('stays muted', async () => {
    const app = await createDrivingApp([HAZARD]);
    await app.runtime.routeRisk.drive.setMuted(true);

    const restartedApp = await app.restart({ isHeadless: true });
    await driveDistance(restartedApp, 1000);

    expect(getDriveStatus(restartedApp)).toBe('muted');
    expect(restartedApp.fakes.textToSpeech.getSpokenTexts()).toEqual([]);
  });

  it('asks the driver to open the app when the foreground service cannot restart', async () => {
    const app = await createDrivingApp();

    const restartedApp = await app.restart({ isHeadless: true });

    expect(getNotificationTitles(restartedApp)).toEqual(['Open Mileward to keep hazard alerts on']);
  });

  it('restarts the foreground service when the driver opens the app', async () => {
    const restartedApp = await (await createDrivingApp()).restart({ isHeadless: true });
    const startUpdates = jest.spyOn(restartedApp.fakes.location, 'startUpdates');

    restartedApp.fakes.appLifecycle.store.setState({ isInForeground: true });
    await flushAsyncWork();

    expect(startUpdates).toHaveBeenCalled();
  });

  it('dismisses the restart request when the driver opens the app', async () => {
    const restartedApp = await (await createDrivingApp()).restart({ isHeadless: true });

    restartedApp.fakes.appLifecycle.store.setState({ isInForeground: true });
    await flushAsyncWork();

    expect(getNotificationTitles(restartedApp)).toEqual([]);
  });

  it('announces no loss for an outage that ended before the restart', async () => {
    const app = await createDrivingApp();
    await parkVehicle(app, 20);
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    app.fakes.clock.advance(15_000);

    const restartedApp = await app.restart({ isHeadless: true });
    await parkVehicle(restartedApp, 60);

    expect(restartedApp.fakes.textToSpeech.getSpokenTexts()).toEqual([]);
  });

  async function resumeWithLocationFailure() {
    const app = await createDrivingApp();
    const drive = await storedDrive.read(app.database, DEVICE_OWNER_ID);
    await app.runtime.routeRisk.drive.stop();
    await storedDrive.write(app.database, DEVICE_OWNER_ID, drive!);
    jest.spyOn(app.fakes.location, 'startUpdates').mockRejectedValue(new Error('service refused'));
    await app.runtime.routeRisk.drive.resume();
    return app;
  }

  it('resumes the drive when location updates fail to restart', async () => {
    const app = await resumeWithLocationFailure();

    expect(getDriveStatus(app)).toBe('waitingForGps');
  });

  it('notifies the driver when location updates fail to restart', async () => {
    const app = await resumeWithLocationFailure();

    expect(getNotificationTitles(app)).toEqual(['Open Mileward to keep hazard alerts on']);
  });

  it('does not track again when the system relaunches the app a day later', async () => {
    const app = await createDrivingApp();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    app.fakes.clock.advance(24 * HOUR_SEC * 1000);

    const restartedApp = await app.restart({ isHeadless: true });

    expect(restartedApp.fakes.location.store.getState().isSubscribed).toBe(false);
    expect(getNotificationTitles(restartedApp)).toEqual(['Driving Mode has ended']);
  });
});

describe('ending a drive', () => {
  it.each([
    { cause: 'Stop', endDrive: (app: TestApp) => app.runtime.routeRisk.drive.stop() },
    { cause: 'sign-out', endDrive: (app: TestApp) => app.runtime.session.signOut() },
    {
      cause: '60 minutes without movement',
      endDrive: (app: TestApp) => parkVehicle(app, HOUR_SEC),
    },
    {
      cause: 'its expiry',
      endDrive: (app: TestApp) =>
        app.fakes.vehicle.drive({ speedMph: 30, durationSec: 16 * HOUR_SEC, stepSec: 60 }),
    },
  ])('releases the location subscription after $cause', async ({ endDrive }) => {
    const app = await createDrivingApp();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });

    await endDrive(app);
    await flushAsyncWork();

    expect(getDriveStatus(app)).toBe('stopped');
    expect(app.fakes.location.store.getState().isSubscribed).toBe(false);
  });

  it('keeps the subscription while the ELD needs it', async () => {
    const app = await createDrivingApp();
    await app.runtime.locationFeed.acquire('eld');

    await app.runtime.routeRisk.drive.stop();

    expect(app.fakes.location.store.getState().isSubscribed).toBe(true);
  });

  it('announces the idle timeout', async () => {
    const app = await createDrivingApp();

    await parkVehicle(app, HOUR_SEC);

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      'Attention. Hazard alerts are off. Mileward saw no movement for an hour.',
    ]);
  });

  it('does not resume a stopped drive', async () => {
    const app = await createDrivingApp();
    await app.runtime.routeRisk.drive.stop();

    expect(getDriveStatus(await app.restart())).toBe('stopped');
  });
});

describe('a withdrawn preview', () => {
  async function withdrawPreviewInBackground() {
    const app = await createDrivingApp();
    app.fakes.appLifecycle.store.setState({ isInForeground: false });
    serveFlags(app.server, { previewWithdrawn: true });
    app.server.route('GET /hazards', () => buildErrorResponse(410));
    await parkVehicle(app, 16 * 60);
    return app;
  }

  it('stops a drive in the background', async () => {
    const app = await withdrawPreviewInBackground();

    expect(getDriveStatus(app)).toBe('stopped');
  });

  it('is announced in the background', async () => {
    const app = await withdrawPreviewInBackground();

    expect(app.fakes.textToSpeech.getSpokenTexts()).toEqual([
      'Attention. Hazard alerts are off. The Route Risk preview has ended.',
    ]);
  });

  it('shows that the drive has ended while its announcement is still being spoken', async () => {
    const app = await createDrivingApp();
    app.fakes.textToSpeech.store.setState({ isBlocked: true });
    serveFlags(app.server, { previewWithdrawn: true });

    void app.runtime.routeRisk.preview.refresh();
    await flushAsyncWork();

    expect(getDriveStatus(app)).toBe('stopped');
    expect(getNotificationTitles(app)).toEqual(['Driving Mode has ended']);
  });

  it('persists across an offline restart', async () => {
    const app = await createDrivingApp();
    serveFlags(app.server, { previewWithdrawn: true });
    await app.runtime.routeRisk.preview.refresh();
    await setNetworkMode(app, 'offline');

    const restartedApp = await app.restart();

    expect(await restartedApp.runtime.routeRisk.drive.start()).toBe('previewEnded');
  });
});
