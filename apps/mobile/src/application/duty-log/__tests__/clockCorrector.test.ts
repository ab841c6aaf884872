import { getTripDetails } from '../../../domain/eld/log';
import { buildDriver } from '../../../test-utils/builders/driver';
import { buildDutyHistory, buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { listEvents, listStatuses, signInWithLog } from '../../../test-utils/scenarios/dutyLog';
import { connectVehicle, driveMinutes } from '../../../test-utils/scenarios/recorder';
import { createTestApp } from '../../../test-utils/testApp';
import { DAY_MS, HOUR_MS, TEST_START_MS } from '../../../test-utils/time';

/** Goes On Duty at minute 0 and Off Duty at minute 30. The clock is corrected at minute 60. */
async function recordWithClockAhead(clockErrorMs = DAY_MS) {
  const app = await createTestApp();
  await signInWithLog(app, [buildDutyRecord({ status: 'SB', startAt: TEST_START_MS - HOUR_MS })]);
  app.fakes.clock.shiftWallClock(clockErrorMs);
  for (const status of ['ON', 'OFF'] as const) {
    await app.runtime.dutyLog.changeStatus({ status });
    app.fakes.clock.advance(HOUR_MS / 2);
  }
  app.fakes.clock.shiftWallClock(-clockErrorMs);
  return app;
}

describe('correctFutureRecords', () => {
  it('restores the true times from the monotonic clock', async () => {
    const app = await recordWithClockAhead();

    await app.runtime.dutyLog.correctFutureRecords();

    expect(Object.fromEntries(listStatuses(app))).toEqual({ SB: -60, ON: 0, OFF: 30 });
  });

  it('keeps the intervals between the records after a restart', async () => {
    const app = await (await recordWithClockAhead()).restart();

    await app.runtime.dutyLog.correctFutureRecords();

    expect(Object.fromEntries(listStatuses(app))).toEqual({ SB: -60, ON: 29, OFF: 59 });
  });

  it('gives a record made after the clock was corrected its own time', async () => {
    const app = await recordWithClockAhead();
    await app.runtime.dutyLog.changeStatus({ status: 'SB' });
    app.fakes.clock.advance(HOUR_MS);

    await app.runtime.dutyLog.correctFutureRecords();

    expect(listStatuses(app).at(-1)).toEqual(['SB', 60]);
  });

  it('keeps the originals', async () => {
    const app = await recordWithClockAhead();

    await app.runtime.dutyLog.correctFutureRecords();

    expect(listEvents(app, 'status').slice(-2)).toMatchObject([
      { status: 'ON', startAt: TEST_START_MS + DAY_MS, recordStatus: 'changed' },
      { status: 'OFF', recordStatus: 'changed' },
    ]);
  });

  it('keeps an original inactive when its date arrives a year later', async () => {
    const app = await recordWithClockAhead(365 * DAY_MS);
    const { dutyLog } = app.runtime;
    await dutyLog.correctFutureRecords();
    app.fakes.clock.shiftWallClock(100 * DAY_MS);
    await dutyLog.changeStatus({ status: 'SB' });

    const { timeline } = await dutyLog.readLog(buildDriver().id, TEST_START_MS + 360 * DAY_MS);

    expect(timeline.at(-1)?.status).toBe('SB');
  });

  it('changes nothing when automatic driving ends in the future', async () => {
    const app = await createTestApp();
    const periods = [['D', 4] as const, ['ON', 1] as const];
    await signInWithLog(app, buildDutyHistory(periods));
    app.fakes.clock.shiftWallClock(-3 * HOUR_MS);

    await app.runtime.dutyLog.correctFutureRecords();

    expect(listEvents(app, 'status')).toHaveLength(2);
  });
});

it('corrects the log before a drive, once the vehicle unit verifies the clock', async () => {
  const app = await recordWithClockAhead();
  app.fakes.vehicle.store.setState({ speedMph: 60 });

  await connectVehicle(app);
  await driveMinutes(app, 1);

  expect(Object.fromEntries(listStatuses(app))).toEqual({ SB: -60, ON: 0, OFF: 30, D: 60 });
});

it('lets new trip details replace those entered with the clock ahead', async () => {
  const app = await createTestApp();
  await signInWithLog(app);
  const { dutyLog } = app.runtime;
  const trip = { trailerNumbers: [], coDriver: null };
  app.fakes.clock.shiftWallClock(DAY_MS);
  await dutyLog.saveTripDetails({ ...trip, shippingDocument: 'BOL-1' });
  app.fakes.clock.shiftWallClock(-DAY_MS);

  await dutyLog.saveTripDetails({ ...trip, shippingDocument: 'BOL-2' });

  expect(getTripDetails(dutyLog.store.getState().log).shippingDocument).toBe('BOL-2');
});
