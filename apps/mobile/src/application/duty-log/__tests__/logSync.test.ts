import { getUnsentStates } from '../../../db/repositories/outbox';
import { MAX_RETRY_DELAY_MS } from '../../../sync/backoff';
import {
  buildDriver,
  buildDriverWithEldExpiry,
  SECOND_DRIVER,
} from '../../../test-utils/builders/driver';
import { buildDutyHistory, buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { advanceClock, setNetworkMode } from '../../../test-utils/scenarios/device';
import { serveDutyLog } from '../../../test-utils/servers/dutyLogServer';
import {
  buildErrorResponse,
  createFakeServer,
  type FakeServer,
} from '../../../test-utils/servers/fakeServer';
import { createTestApp, flushAsyncWork, type TestApp } from '../../../test-utils/testApp';
import { HOUR_MS, TEST_START_MS } from '../../../test-utils/time';

async function signInOnNewPhone(server: FakeServer) {
  const app = await createTestApp({ server });
  await app.signIn();
  return app;
}

function getLogState(app: TestApp) {
  return app.runtime.dutyLog.store.getState();
}

function listStatusCodes(app: TestApp) {
  return getLogState(app).log.timeline.map(({ status }) => status);
}

describe('a new phone', () => {
  const history = buildDutyHistory([
    ['OFF', 10],
    ['D', 4],
    ['ON', 1],
  ]);

  it('restores every page of the log', async () => {
    const server = createFakeServer();
    serveDutyLog(server, 2).addEvents(history);

    const app = await signInOnNewPhone(server);

    expect(getLogState(app).history).toBe('restored');
    expect(listStatusCodes(app)).toEqual(['OFF', 'D', 'ON']);
  });

  it('keeps the history unknown when a later page fails', async () => {
    const server = createFakeServer();
    server.route('GET /duty', ({ url }) =>
      url.searchParams.get('after') === '0'
        ? { events: [], lastSequence: 1, hasMore: true }
        : buildErrorResponse(500),
    );

    const app = await signInOnNewPhone(server);

    expect(getLogState(app).history).toBe('unknown');
  });

  it('retries a failed download', async () => {
    const app = await signInOnNewPhone(createFakeServer());
    serveDutyLog(app.server);

    await advanceClock(app, MAX_RETRY_DELAY_MS);

    expect(getLogState(app).history).toBe('restored');
  });
});

describe('a restored log', () => {
  async function restoreLog() {
    const server = createFakeServer();
    serveDutyLog(server).addEvents([buildDutyRecord({ status: 'SB' })]);
    return signInOnNewPhone(server);
  }

  it('is available after an offline restart', async () => {
    const app = await restoreLog();
    await setNetworkMode(app, 'offline');

    const restartedApp = await app.restart();

    expect(getLogState(restartedApp).history).toBe('restored');
    expect(listStatusCodes(restartedApp)).toEqual(['SB']);
  });

  it('needs a new download after a sign-out', async () => {
    const app = await restoreLog();
    await app.runtime.session.signOut();
    app.server.route('GET /duty', () => buildErrorResponse(500));

    await app.signIn();

    expect(getLogState(app).history).toBe('unknown');
  });

  it('is hidden from the next driver', async () => {
    const app = await restoreLog();
    await app.runtime.session.signOut();

    await app.signIn(SECOND_DRIVER);

    expect(listStatusCodes(app)).toEqual([]);
  });
});

describe('two phones', () => {
  const original = buildDutyRecord({ status: 'ON', startAt: TEST_START_MS - HOUR_MS });

  async function signInOnTwoPhones() {
    const server = createFakeServer();
    serveDutyLog(server).addEvents([original]);
    return [await signInOnNewPhone(server), await signInOnNewPhone(server)] as const;
  }

  async function goOffDutyDuringDrive(elapsedMs: number, isMoving: boolean) {
    const [drivingApp, otherApp] = await signInOnTwoPhones();
    await drivingApp.runtime.dutyLog.append(buildDriver(), [{ type: 'status', status: 'D' }]);
    drivingApp.runtime.vehicleMotion.reportMotion('gps', isMoving);
    drivingApp.fakes.clock.shiftWallClock(elapsedMs);
    otherApp.fakes.clock.shiftWallClock(elapsedMs);
    await otherApp.runtime.dutyLog.changeStatus({ status: 'OFF' });
    for (const app of [drivingApp, otherApp]) {
      await flushAsyncWork();
      await app.runtime.dutyLog.download();
    }
    return [drivingApp, otherApp];
  }

  it('converge on the offline edit that reaches the server last', async () => {
    const [firstApp, secondApp] = await signInOnTwoPhones();
    await setNetworkMode(secondApp, 'offline');
    await secondApp.runtime.dutyLog.editRecord({
      ...original,
      editedFrom: original.id,
      status: 'SB',
    });
    await firstApp.runtime.dutyLog.editRecord({
      ...original,
      editedFrom: original.id,
      status: 'OFF',
    });
    await flushAsyncWork();

    await setNetworkMode(secondApp, 'online');
    await firstApp.runtime.dutyLog.download();
    await secondApp.runtime.dutyLog.download();

    expect(listStatusCodes(firstApp)).toEqual(['SB']);
    expect(getLogState(secondApp).log).toEqual(getLogState(firstApp).log);
  });

  it('keep a drive in progress when the other phone changes the status', async () => {
    const apps = await goOffDutyDuringDrive(HOUR_MS / 2, true);

    expect(apps.map((app) => listStatusCodes(app).at(-1))).toEqual(['D', 'D']);
  });

  it.each([
    ['shows no motion', HOUR_MS / 2, false],
    ['has missed its hourly logs', 3 * HOUR_MS, true],
  ])('let the other phone end a drive that %s', async (_name, elapsedMs, isMoving) => {
    const apps = await goOffDutyDuringDrive(elapsedMs, isMoving);

    expect(apps.map((app) => listStatusCodes(app).at(-1))).toEqual(['OFF', 'OFF']);
  });
});

describe('a lost entitlement', () => {
  it('still uploads the records made before it expired', async () => {
    const app = await createTestApp();
    const { events } = serveDutyLog(app.server);
    await app.signIn(buildDriverWithEldExpiry(TEST_START_MS + 1000));
    await setNetworkMode(app, 'offline');
    await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
    app.fakes.clock.advance(60_000);

    await setNetworkMode(app, 'online');

    expect(app.runtime.entitlements.get()).not.toContain('eld');
    expect(events).toContainEqual(expect.objectContaining({ status: 'OFF' }));
  });

  async function changeStatusWith403() {
    const app = await createTestApp();
    serveDutyLog(app.server);
    await app.signIn();
    app.server.route('POST /duty', () => buildErrorResponse(403));
    app.server.route('GET /me', () => buildDriver({ entitlements: [] }));
    await app.runtime.dutyLog.changeStatus({ status: 'OFF' });
    await flushAsyncWork();
    return app;
  }

  it('locks the tool on a 403', async () => {
    const app = await changeStatusWith403();

    expect(app.runtime.entitlements.get()).toEqual([]);
  });

  it('keeps the record pending on a 403', async () => {
    const app = await changeStatusWith403();

    const unsentStates = await getUnsentStates(app.database);
    expect(getLogState(app).log.timeline.map(({ record }) => unsentStates.get(record.id))).toEqual([
      'pending',
    ]);
  });
});
