import { advanceClock, getNotificationTitles } from '../../../test-utils/scenarios/device';
import { listEvents } from '../../../test-utils/scenarios/dutyLog';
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
import { DAY_MS, MINUTE_MS } from '../../../test-utils/time';

const getMalfunctions = (app: TestApp) => app.runtime.recorder.store.getState().malfunctions;
const getDiagnostics = (app: TestApp) => app.runtime.recorder.store.getState().diagnostics;

async function disconnectRecorder(app: TestApp, minutes: number) {
  await setRecorderInRange(app, false);
  await parkMinutes(app, minutes);
  await setRecorderInRange(app, true);
}

describe('engine synchronization', () => {
  it('logs a diagnostic at a disconnect, and clears it at the reconnect', async () => {
    const app = await createConnectedApp();

    await disconnectRecorder(app, 1);

    expect(listEvents(app, 'diagnostic')).toMatchObject([
      { code: '2', isActive: true, note: 'Vehicle unit disconnected' },
      { code: '2', isActive: false },
    ]);
  });

  it.each([
    { minutes: 10, expectedCodes: [] },
    { minutes: 11, expectedCodes: ['E'] },
  ])('sets $expectedCodes after 20 and $minutes minutes', async ({ minutes, expectedCodes }) => {
    const firstApp = await createConnectedApp();
    await disconnectRecorder(firstApp, 20);
    const app = await firstApp.restart();

    await disconnectRecorder(app, minutes);

    expect(getMalfunctions(app)).toEqual(expectedCodes);
  });

  it('clears the malfunction when the disconnects are 24 hours old', async () => {
    const app = await createConnectedApp();
    await disconnectRecorder(app, 31);

    await advanceClock(app, DAY_MS);

    expect(listEvents(app, 'malfunction').map(({ isActive }) => isActive)).toEqual([true, false]);
  });

  it('does not count time away from a vehicle whose engine is off', async () => {
    const app = await createConnectedApp();
    await setEngineOn(app, false);

    await disconnectRecorder(app, 60);

    expect(getMalfunctions(app)).toEqual([]);
  });

  it('withdraws the malfunction when the engine totals show that it was off', async () => {
    const app = await createConnectedApp();
    await setRecorderInRange(app, false);
    await parkMinutes(app, 5);
    await setEngineOn(app, false);
    await parkMinutes(app, 60);

    await setRecorderInRange(app, true);

    expect(getMalfunctions(app)).toEqual([]);
  });

  it('allows a manual record, without engine values', async () => {
    const app = await createConnectedApp();
    await setRecorderInRange(app, false);

    await app.runtime.dutyLog.changeStatus({ status: 'OFF' });

    expect(listEvents(app, 'status').at(-1)).toMatchObject({
      status: 'OFF',
      odometer: null,
      hasDiagnostic: true,
    });
  });
});

describe('power', () => {
  it.each([
    { minutes: 0.5, speedMph: 60, diagnostics: [], malfunctions: [] },
    { minutes: 29, speedMph: 60, diagnostics: ['1'], malfunctions: [] },
    { minutes: 30, speedMph: 60, diagnostics: ['1'], malfunctions: ['P'] },
    { minutes: 60, speedMph: 0, diagnostics: ['1'], malfunctions: [] },
  ])(
    'sets $diagnostics and $malfunctions after $minutes missed minutes at $speedMph mph',
    async ({ minutes, speedMph, ...expectedFaults }) => {
      const app = await restartAfterMinutes(await createConnectedApp(), minutes, speedMph);

      expect(app.runtime.recorder.store.getState()).toMatchObject(expectedFaults);
    },
  );
});

describe('unrecorded motion', () => {
  it.each([
    { connectedSpeedMph: 0, expectedCodes: ['6'] },
    { connectedSpeedMph: 60, expectedCodes: [] },
  ])(
    'sets $expectedCodes for miles in a disconnect that began at $connectedSpeedMph mph',
    async ({ connectedSpeedMph, expectedCodes }) => {
      const app = await createConnectedApp();
      await driveMinutes(app, 1, connectedSpeedMph);
      await setRecorderInRange(app, false);
      await driveMinutes(app, 20);

      await setRecorderInRange(app, true);

      expect(getDiagnostics(app)).toEqual(expectedCodes);
    },
  );

  it.each([
    { status: 'ON', expectedTitles: ['Driving isn’t being recorded'] },
    { status: 'OFF', expectedTitles: [] },
  ] as const)(
    'notifies $expectedTitles when a disconnected phone moves in $status',
    async ({ status, expectedTitles }) => {
      const app = await createConnectedApp();
      await setEngineOn(app, false);
      await setRecorderInRange(app, false);
      await app.runtime.dutyLog.changeStatus({ status });

      await driveMinutes(app, 1);

      expect(getNotificationTitles(app)).toEqual(expectedTitles);
    },
  );

  it('reports driving that was missed more than 24 hours ago', async () => {
    const firstApp = await createConnectedApp();
    driveUnobservedMinutes(firstApp, 60, 60);
    firstApp.fakes.vehicle.store.setState({ isEngineOn: false });

    const app = await restartAfterMinutes(firstApp, 48 * 60, 0);

    expect(getMalfunctions(app)).toEqual(['P']);
  });
});

describe('timing', () => {
  it.each([
    { minutes: 10, expectedCodes: [] },
    { minutes: 11, expectedCodes: ['T'] },
    { minutes: -11, expectedCodes: ['T'] },
  ])('sets $expectedCodes for a $minutes-minute shift', async ({ minutes, expectedCodes }) => {
    const app = await createConnectedApp();

    app.fakes.clock.shiftWallClock(minutes * MINUTE_MS);
    await parkMinutes(app, 1);

    expect(getMalfunctions(app)).toEqual(expectedCodes);
  });

  it('detects a clock that is set back during a disconnect', async () => {
    const app = await createConnectedApp();
    await setRecorderInRange(app, false);

    app.fakes.clock.shiftWallClock(-60 * MINUTE_MS);
    await parkMinutes(app, 1);

    expect(getMalfunctions(app)).toEqual(['T']);
  });

  it('clears the malfunction when the clock is corrected', async () => {
    const app = await createConnectedApp();
    app.fakes.clock.shiftWallClock(60 * MINUTE_MS);
    await parkMinutes(app, 1);

    app.fakes.clock.shiftWallClock(-60 * MINUTE_MS);
    await parkMinutes(app, 1);

    expect(getMalfunctions(app)).toEqual([]);
  });
});

describe('positioning', () => {
  // The first 5 miles, which take 5 minutes, still have a valid position.
  it.each([
    { minutes: 64, expectedCodes: [] },
    { minutes: 66, expectedCodes: ['L'] },
  ])('sets $expectedCodes after $minutes minutes', async ({ minutes, expectedCodes }) => {
    const app = await createConnectedApp();
    app.fakes.location.store.setState({ hasSignal: false });

    await driveMinutes(app, minutes);

    expect(getMalfunctions(app)).toEqual(expectedCodes);
  });

  it('sets the missing data diagnostic when Driving starts without a position', async () => {
    const app = await (await createConnectedApp()).restart();
    app.fakes.location.store.setState({ hasSignal: false });

    await driveMinutes(app, 1);

    expect(getDiagnostics(app)).toEqual(['3']);
  });
});

describe('data transfer', () => {
  it('counts failed checks toward the malfunction, not days without a check', async () => {
    const firstApp = await createConnectedApp();
    firstApp.server.route('GET /roadside/configuration', () => ({ isOperational: false }));
    await setEngineOn(firstApp, false);
    await advanceClock(firstApp, DAY_MS, 7);

    const app = await restartAfterMinutes(firstApp, 5 * 24 * 60, 0);
    await parkMinutes(app, 1);

    expect(getMalfunctions(app)).toEqual([]);
  });

  it.each([
    { dayCount: 6, isOperational: false, diagnostics: [], malfunctions: [] },
    { dayCount: 7, isOperational: false, diagnostics: ['4'], malfunctions: [] },
    { dayCount: 10, isOperational: false, diagnostics: ['4'], malfunctions: ['S'] },
    { dayCount: 10, isOperational: true, diagnostics: [], malfunctions: [] },
  ])(
    'sets $diagnostics and $malfunctions after $dayCount days of isOperational $isOperational',
    async ({ dayCount, isOperational, ...expectedFaults }) => {
      const app = await createConnectedApp();
      app.server.route('GET /roadside/configuration', () => ({ isOperational }));

      await advanceClock(app, DAY_MS, dayCount);
      await parkMinutes(app, 1);

      expect(app.runtime.recorder.store.getState()).toMatchObject(expectedFaults);
    },
  );
});
