import { listEvents, listStatuses } from '../../../test-utils/scenarios/dutyLog';
import {
  createConnectedApp,
  driveMinutes,
  parkMinutes,
  restartAfterMinutes,
  setEngineOn,
  setRecorderInRange,
} from '../../../test-utils/scenarios/recorder';
import { HOUR_MS, MINUTE_MS, TEST_START_MS } from '../../../test-utils/time';

describe('motion', () => {
  it.each([
    { speedMph: 5, expectedStatus: ['ON', 0] },
    { speedMph: 5.1, expectedStatus: ['D', 1] },
  ])('records $expectedStatus at $speedMph mph', async ({ speedMph, expectedStatus }) => {
    const app = await createConnectedApp();
    await parkMinutes(app, 1);

    await driveMinutes(app, 1, speedMph);

    expect(listStatuses(app).at(-1)).toEqual(expectedStatus);
  });

  it('stores the position and the engine values with automatic Driving', async () => {
    const app = await createConnectedApp();

    await driveMinutes(app, 1);

    expect(listEvents(app, 'status').at(-1)).toMatchObject({
      status: 'D',
      origin: 'auto',
      locationSource: 'gps',
      odometer: 412_078,
      engineHours: 9214.6,
      vehicle: { unitNumber: '214', isVinFromEngine: true },
    });
  });

  it('follows manual Driving with an automatic record', async () => {
    const app = await createConnectedApp();
    await app.runtime.dutyLog.changeStatus({ status: 'D' });

    await driveMinutes(app, 1);

    expect(listEvents(app, 'status').at(-1)).toMatchObject({ status: 'D', origin: 'auto' });
  });

  it('starts Driving in a headless runtime', async () => {
    const app = await (await createConnectedApp()).restart({ isHeadless: true });
    await parkMinutes(app, 1);

    await driveMinutes(app, 1);

    expect(listStatuses(app).at(-1)).toEqual(['D', 1]);
  });

  it.each([
    { speedMph: 0, durationSec: 3, isMoving: true },
    { speedMph: 0, durationSec: 4, isMoving: false },
    { speedMph: 2, durationSec: 10, isMoving: true },
  ])(
    'reports isMoving $isMoving after $durationSec frames at $speedMph mph',
    async ({ isMoving, ...drive }) => {
      const app = await createConnectedApp();
      await driveMinutes(app, 1);

      await app.fakes.vehicle.drive(drive);

      expect(app.runtime.vehicleMotion.store.getState().isMoving).toBe(isMoving);
    },
  );

  it('records an intermediate log after each hour, across a restart', async () => {
    const firstApp = await createConnectedApp();
    await driveMinutes(firstApp, 90);
    const app = await firstApp.restart();

    await driveMinutes(app, 45);

    const logMinutes = listEvents(app, 'intermediate').map(
      ({ startAt }) => (startAt - TEST_START_MS) / MINUTE_MS,
    );
    expect(logMinutes).toEqual([60, 120]);
  });
});

describe('stop prompt', () => {
  async function createStoppedApp() {
    const app = await createConnectedApp();
    await driveMinutes(app, 10);
    await parkMinutes(app, 1);
    return app;
  }

  it('notifies the driver after 5 minutes', async () => {
    const app = await createStoppedApp();

    await parkMinutes(app, 4);

    expect(app.fakes.notifications.getShownNotifications()).toMatchObject([
      { title: 'Are you still driving?' },
    ]);
  });

  it('switches to On Duty 1 minute later, with timers suspended', async () => {
    const app = await createStoppedApp();
    app.fakes.clock.suspendTimersWhile(() => true);

    await parkMinutes(app, 10);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 16]);
  });

  it('does not time out when the vehicle moves again', async () => {
    const app = await createStoppedApp();
    await parkMinutes(app, 4.5);

    await driveMinutes(app, 5);

    expect(listStatuses(app)).toEqual([['D', 0]]);
  });

  it('cancels its notification when the vehicle moves again', async () => {
    const app = await createStoppedApp();
    await parkMinutes(app, 4.5);

    await driveMinutes(app, 5);

    expect(app.fakes.notifications.getShownNotifications()).toEqual([]);
  });

  it('restarts when the driver continues driving', async () => {
    const app = await createStoppedApp();
    await parkMinutes(app, 4);

    await app.runtime.recorder.continueDriving();
    await parkMinutes(app, 10);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 21]);
  });

  it('keeps its deadline while the app is not running', async () => {
    const app = await restartAfterMinutes(await createStoppedApp(), 120, 0);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 16]);
  });

  it('keeps its deadline when the recorder disconnects after the stop', async () => {
    const app = await createStoppedApp();
    await setRecorderInRange(app, false);

    await parkMinutes(app, 10);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 16]);
  });

  it('does not end a drive that resumes during a disconnect', async () => {
    const app = await createStoppedApp();
    await setRecorderInRange(app, false);

    await driveMinutes(app, 20);
    await setRecorderInRange(app, true);

    expect(listStatuses(app)).toEqual([['D', 0]]);
  });

  it('does not time out when the phone clock is set ahead', async () => {
    const app = await createStoppedApp();

    app.fakes.clock.shiftWallClock(HOUR_MS);
    await parkMinutes(app, 1);

    expect(listStatuses(app)).toEqual([['D', 0]]);
  });
});

describe('engine power', () => {
  it.each([true, false])('records a power cycle with isInRange %s', async (isInRange) => {
    const app = await createConnectedApp();
    await setRecorderInRange(app, isInRange);

    await setEngineOn(app, false);
    await setEngineOn(app, true);
    await setRecorderInRange(app, true);

    const actions = listEvents(app, 'engine').map(({ action }) => action);
    expect(actions).toEqual(['powerUp', 'shutDown', 'powerUp']);
  });

  it('records no power-up for a process restart', async () => {
    const app = await (await createConnectedApp()).restart();

    expect(listEvents(app, 'engine')).toHaveLength(1);
  });
});

describe('special categories', () => {
  const PERSONAL_CONVEYANCE = { status: 'OFF', specialCategory: 'PC', note: 'To motel' } as const;
  const YARD_MOVE = { status: 'ON', specialCategory: 'YM', note: 'To dock' } as const;

  async function createPowerCycledApp(change: typeof PERSONAL_CONVEYANCE | typeof YARD_MOVE) {
    const app = await createConnectedApp();
    await app.runtime.dutyLog.changeStatus(change);
    await parkMinutes(app, 1);
    await setEngineOn(app, false);
    await setEngineOn(app, true);
    return app;
  }

  it.each([PERSONAL_CONVEYANCE, YARD_MOVE])(
    'keeps $specialCategory in motion when it is selected before the engine starts',
    async (change) => {
      const app = await createConnectedApp();
      await setEngineOn(app, false);
      await app.runtime.dutyLog.changeStatus(change);
      await setEngineOn(app, true);

      await driveMinutes(app, 5);

      expect(listStatuses(app)).toEqual([[change.specialCategory, 0]]);
    },
  );

  it.each([PERSONAL_CONVEYANCE, YARD_MOVE])(
    'records Driving after a sign-out in $specialCategory',
    async (change) => {
      const app = await createConnectedApp();
      await app.runtime.dutyLog.changeStatus(change);
      await app.runtime.session.signOut();
      await parkMinutes(app, 1);
      await app.signIn();

      await driveMinutes(app, 1);

      expect(listStatuses(app).at(-1)).toEqual(['D', 1]);
    },
  );

  it('ends a yard move at a power cycle', async () => {
    const app = await createPowerCycledApp(YARD_MOVE);

    expect(listStatuses(app).at(-1)).toEqual(['ON', 1]);
  });

  it('starts Driving when personal conveyance is not confirmed after a power cycle', async () => {
    const app = await createPowerCycledApp(PERSONAL_CONVEYANCE);

    await driveMinutes(app, 1);

    expect(listStatuses(app).at(-1)).toEqual(['D', 1]);
  });

  it('keeps personal conveyance that is confirmed after a power cycle', async () => {
    const app = await createPowerCycledApp(PERSONAL_CONVEYANCE);

    await app.runtime.recorder.continuePersonalConveyance();
    await driveMinutes(app, 1);

    expect(listStatuses(app)).toEqual([['PC', 0]]);
  });
});
