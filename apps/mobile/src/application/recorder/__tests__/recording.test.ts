import { buildDriver, buildDriverWithEldExpiry } from '../../../test-utils/builders/driver';
import { listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import { MINUTE_MS, TEST_START_MS } from '../../../test-utils/time';

describe('entitlement expiry', () => {
  async function createAppExpiredInMotion() {
    const driver = buildDriverWithEldExpiry(TEST_START_MS + 5 * MINUTE_MS);
    const app = await createConnectedApp(driver);
    await driveMinutes(app, 10);
    return app;
  }

  it('records the drive in progress to its end, across a restart', async () => {
    const app = await (await createAppExpiredInMotion()).restart();

    await driveMinutes(app, 60);
    await parkMinutes(app, 10);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 76]);
  });

  it('disconnects the recorder when the drive ends', async () => {
    const app = await createAppExpiredInMotion();

    await parkMinutes(app, 10);

    expect(app.runtime.recorder.store.getState().connection).toBe('idle');
  });

  it('stops location updates when the drive ends', async () => {
    const app = await createAppExpiredInMotion();

    await parkMinutes(app, 10);

    expect(app.fakes.location.store.getState().isSubscribed).toBe(false);
  });
});

describe('vehicle selection', () => {
  it('is refused in motion', async () => {
    const app = await createConnectedApp();
    await driveMinutes(app, 1);

    await expect(app.runtime.recorder.selectVehicle(null)).rejects.toThrow('while it is moving');
  });

  it('ends automatic Driving when the driver leaves the truck', async () => {
    const app = await createConnectedApp();
    await driveMinutes(app, 10);
    await parkMinutes(app, 1);

    await app.runtime.recorder.selectVehicle(null);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 11]);
  });

  it('is hidden from a driver of another fleet', async () => {
    const app = await createConnectedApp();
    await app.runtime.session.signOut();

    await app.signIn(buildDriver({ id: 'other-driver', fleetId: 'other-fleet' }));

    expect(app.runtime.recorder.store.getState().vehicle).toBeNull();
  });
});

it('stops location updates when a signed-out phone leaves the vehicle', async () => {
  const app = await createConnectedApp();
  await app.runtime.session.signOut();

  await setRecorderInRange(app, false);

  expect(app.fakes.location.store.getState().isSubscribed).toBe(false);
});
