import { advanceClock } from '../../../test-utils/scenarios/device';
import { listEvents, listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  driveUnobservedMinutes,
  parkMinutes,
  restartAfterMinutes,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import type { TestApp } from '../../../test-utils/testApp';
import { MINUTE_MS } from '../../../test-utils/time';

const NIGHT_MINUTES = 14 * 60;
// The last motion is at minute 10, and the stop prompt times out 6 minutes later.
const ENDED_DRIVE = [
  ['D', 0],
  ['ON', 16],
];

async function startAutomaticDrive() {
  const app = await createConnectedApp();
  await driveMinutes(app, 10);
  return app;
}

describe('a process that is killed in Driving', () => {
  async function launchNextDayOutOfRange() {
    const app = await startAutomaticDrive();
    driveUnobservedMinutes(app, NIGHT_MINUTES, 0);
    app.fakes.recorder.store.setState({ isInRange: false });
    return app.restart();
  }

  it.each([0, 60])(
    'ends the drive at its last motion when launched away from the truck at %d mph',
    async (speedMph) => {
      const app = await launchNextDayOutOfRange();

      await driveMinutes(app, 1, speedMph);

      expect(listStatuses(app)).toEqual(ENDED_DRIVE);
    },
  );

  it.each([
    ['a status change', ({ runtime }: TestApp) => runtime.dutyLog.changeStatus({ status: 'OFF' })],
    ['leaving the truck', ({ runtime }: TestApp) => runtime.recorder.selectVehicle(null)],
    ['a sign-out', (app: TestApp) => app.runtime.session.signOut().then(() => app.signIn())],
  ])('does not extend the drive to %s right after the launch', async (_name, runAction) => {
    const app = await launchNextDayOutOfRange();

    await runAction(app);

    expect(listStatuses(app).slice(0, 2)).toEqual(ENDED_DRIVE);
  });

  it('does not count a night of idling as Driving', async () => {
    const firstApp = await startAutomaticDrive();
    driveUnobservedMinutes(firstApp, 2, 60);

    const app = await restartAfterMinutes(firstApp, NIGHT_MINUTES, 0);

    expect(listStatuses(app)).toEqual(ENDED_DRIVE);
  });

  it('does not count a later shift of the truck as Driving', async () => {
    const firstApp = await startAutomaticDrive();
    firstApp.fakes.vehicle.store.setState({ isEngineOn: false });
    driveUnobservedMinutes(firstApp, 120, 0);
    firstApp.fakes.vehicle.store.setState({ isEngineOn: true });
    driveUnobservedMinutes(firstApp, 480, 60);

    const app = await restartAfterMinutes(firstApp, 1, 0);

    expect(listStatuses(app)).toEqual(ENDED_DRIVE);
  });

  it('does not give the end of the drive the position and odometer of the next day', async () => {
    const app = await restartAfterMinutes(await startAutomaticDrive(), NIGHT_MINUTES, 0);

    expect(listEvents(app, 'status').at(-1)).toMatchObject({
      status: 'ON',
      lat: null,
      odometer: null,
    });
  });

  it('continues the drive when the odometer accounts for the time', async () => {
    const app = await restartAfterMinutes(await startAutomaticDrive(), 90, 50);

    expect(listStatuses(app)).toEqual([['D', 0]]);
  });

  it('ends a drive of which it received only the first frame', async () => {
    const firstApp = await createConnectedApp();
    await driveMinutes(firstApp, 0);
    driveUnobservedMinutes(firstApp, NIGHT_MINUTES, 0);
    firstApp.fakes.recorder.store.setState({ isInRange: false });
    const app = await firstApp.restart();

    await parkMinutes(app, 1);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 6]);
  });
});

describe('a connection that is lost in Driving', () => {
  async function createDisconnectedApp({ hasSignal }: { hasSignal: boolean }) {
    const app = await startAutomaticDrive();
    app.fakes.location.store.setState({ hasSignal });
    await setRecorderInRange(app, false);
    return app;
  }

  it('ends the drive 6 minutes after GPS shows the stop', async () => {
    const app = await createDisconnectedApp({ hasSignal: true });

    await driveMinutes(app, 50);
    await parkMinutes(app, 10);

    expect(listStatuses(app)).toEqual([
      ['D', 0],
      ['ON', 66],
    ]);
  });

  it('records intermediate logs with the GPS position', async () => {
    const app = await createDisconnectedApp({ hasSignal: true });

    await driveMinutes(app, 55);

    expect(listEvents(app, 'intermediate')).toMatchObject([
      { locationSource: 'gps', odometer: null },
    ]);
  });

  it.each([
    { minutes: 30, expectedStatuses: [['D', 0]] },
    { minutes: 31, expectedStatuses: ENDED_DRIVE },
  ])('records $expectedStatuses after $minutes minutes without GPS', async (testCase) => {
    const app = await createDisconnectedApp({ hasSignal: false });

    await advanceClock(app, testCase.minutes * MINUTE_MS);

    expect(listStatuses(app)).toEqual(testCase.expectedStatuses);
  });

  it('limits the drive to the engine time without GPS', async () => {
    const app = await createDisconnectedApp({ hasSignal: false });
    await driveMinutes(app, 10);
    await setEngineOn(app, false);
    await parkMinutes(app, 15);

    await setRecorderInRange(app, true);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 26]);
  });
});
