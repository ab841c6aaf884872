import { BUNDLED_DISCLAIMER } from '../../../domain/hazards/disclaimer';
import { buildDriver } from '../../../test-utils/builders/driver';
import { setNetworkMode } from '../../../test-utils/scenarios/device';
import {
  createDrivingApp,
  createRouteRiskApp,
  getDriveStatus,
  parkVehicle,
} from '../../../test-utils/scenarios/routeRisk';
import { serveFlags } from '../../../test-utils/servers/routeRiskServer';
import { flushAsyncWork, type TestApp } from '../../../test-utils/testApp';

async function createAppWithAcceptance() {
  const app = await createRouteRiskApp();
  await app.runtime.routeRisk.gate.acceptDisclaimer('1');
  return app;
}

function publishSecondVersion(app: TestApp) {
  serveFlags(app.server, { disclaimer: { ...BUNDLED_DISCLAIMER, version: '2' } });
  return app.runtime.routeRisk.preview.refresh();
}

describe('disclaimer', () => {
  it('blocks the drive and its location updates until it is accepted', async () => {
    const app = await createRouteRiskApp();

    expect(await app.runtime.routeRisk.drive.start()).toBe('disclaimer');
    expect(app.fakes.location.store.getState().isSubscribed).toBe(false);
  });

  it('can be accepted offline', async () => {
    const app = await createRouteRiskApp();
    await setNetworkMode(app, 'offline');

    await app.runtime.routeRisk.gate.acceptDisclaimer('1');

    expect(await app.runtime.routeRisk.drive.start()).toBeNull();
  });

  it('uploads an offline acceptance once the network reconnects', async () => {
    const app = await createRouteRiskApp();
    const acceptances = app.server.acceptBatches('POST /disclaimer-acceptances');
    await setNetworkMode(app, 'offline');
    await app.runtime.routeRisk.gate.acceptDisclaimer('1');
    await flushAsyncWork();

    await setNetworkMode(app, 'online');

    expect(acceptances).toMatchObject([{ version: '1', acceptedAt: '2027-01-08T20:12:00.000Z' }]);
  });

  it('is required again when its version changes', async () => {
    const app = await createAppWithAcceptance();

    await publishSecondVersion(app);

    expect(await app.runtime.routeRisk.drive.start()).toBe('disclaimer');
  });

  it('is required of the next driver on a shared phone', async () => {
    const app = await createAppWithAcceptance();

    await app.runtime.session.signOut();
    await app.signIn(buildDriver({ id: 'second-driver', entitlements: [] }));

    expect(await app.runtime.routeRisk.drive.start()).toBe('disclaimer');
  });

  it('lets a running drive resume under the version that it started with', async () => {
    const app = await createDrivingApp();
    await publishSecondVersion(app);

    const restartedApp = await app.restart({ isHeadless: true });
    await parkVehicle(restartedApp, 1);

    expect(getDriveStatus(restartedApp)).toBe('on');
  });

  it('cannot be bypassed by a background relaunch', async () => {
    const app = await createDrivingApp();
    await app.database.run('DELETE FROM disclaimer_acceptance');

    const restartedApp = await app.restart({ isHeadless: true });

    expect(getDriveStatus(restartedApp)).toBe('stopped');
    expect(restartedApp.fakes.location.store.getState().isSubscribed).toBe(false);
  });
});

describe('permissions', () => {
  it.each(['denied', 'approximate', 'servicesOff'] as const)(
    'block the drive when access is %s',
    async (access) => {
      const app = await createAppWithAcceptance();
      app.fakes.location.store.setState({ access });

      expect(await app.runtime.routeRisk.drive.start()).toBe(access);
      expect(getDriveStatus(app)).toBe('stopped');
    },
  );

  it('are explained before any system prompt', async () => {
    const app = await createAppWithAcceptance();
    app.fakes.location.store.setState({ access: 'undetermined' });

    expect(await app.runtime.routeRisk.drive.start()).toBe('permissionsNotRequested');
    expect(app.fakes.location.store.getState().access).toBe('undetermined');
  });

  it('allow a drive with foreground access only', async () => {
    const app = await createAppWithAcceptance();
    app.fakes.location.store.setState({ access: 'undetermined', promptAnswer: 'foreground' });

    await app.runtime.routeRisk.gate.requestPermissions();
    await app.runtime.routeRisk.drive.start();
    await parkVehicle(app, 2);

    expect(getDriveStatus(app)).toBe('foregroundOnly');
  });
});

it('leaves no drive running when location updates fail to start', async () => {
  const app = await createAppWithAcceptance();
  jest.spyOn(app.fakes.location, 'startUpdates').mockRejectedValue(new Error('service refused'));

  await expect(app.runtime.routeRisk.drive.start()).rejects.toThrow('service refused');

  expect(getDriveStatus(app)).toBe('stopped');
});
