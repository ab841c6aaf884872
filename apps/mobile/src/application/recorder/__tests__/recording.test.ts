import { buildDriver, TEST_START_MS } from '../../../test-utils/builders';
import {
  createConnectedApp,
  driveFor,
  listStatuses,
  parkFor,
  setRecorderInRange,
} from '../../../test-utils/recorder';

describe('entitlement expiry', () => {
  async function createAppExpiredInMotion() {
    const expiresAt = new Date(TEST_START_MS + 5 * 60_000).toISOString();
    const driver = buildDriver({ entitlementExpiries: [{ name: 'eld', expiresAt }] });
    const app = await createConnectedApp(driver);
    await driveFor(app, 10);
    return app;
  }

  it('records the drive in progress to its end, across a restart', async () => {
    const app = await (await createAppExpiredInMotion()).restart();

    await driveFor(app, 60);
    await parkFor(app, 10);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 76]);
  });

  it('disconnects the recorder when the drive ends', async () => {
    const app = await createAppExpiredInMotion();

    await parkFor(app, 10);

    expect(app.runtime.recorder.store.getState().connection).toBe('idle');
  });

  it('stops location updates when the drive ends', async () => {
    const app = await createAppExpiredInMotion();

    await parkFor(app, 10);

    expect(app.fakes.location.store.getState().isSubscribed).toBe(false);
  });
});

describe('vehicle selection', () => {
  it('is refused in motion', async () => {
    const app = await createConnectedApp();
    await driveFor(app, 1);

    await expect(app.runtime.recorder.selectVehicle(null)).rejects.toThrow('while it is moving');
  });

  it('ends automatic Driving when the driver leaves the truck', async () => {
    const app = await createConnectedApp();
    await driveFor(app, 10);
    await parkFor(app, 1);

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
