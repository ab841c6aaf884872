import { storedEldDevice } from '../../../db/repositories/logEvents';
import { DEVICE_OWNER_ID } from '../../../db/repositories/storedValues';
import { filterEvents, type LogEvent } from '../../../domain/eld/events';
import { getTripDetails } from '../../../domain/eld/log';
import { EMPTY_READING } from '../../../domain/eld/vehicleState';
import { buildDriver } from '../../../test-utils/builders/driver';
import { buildDutyHistory, buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { signInWithLog } from '../../../test-utils/scenarios/dutyLog';
import { createTestApp } from '../../../test-utils/testApp';
import { DAY_MS, HOUR_MS, TEST_START_MS } from '../../../test-utils/time';

const ENGINE_DRAFT = { type: 'engine', action: 'powerUp' } as const;

async function startWithLog(events: LogEvent[] = [], driver = buildDriver()) {
  const app = await createTestApp();
  await signInWithLog(app, events, driver);
  const { dutyLog } = app.runtime;
  return { app, dutyLog, driver, getLog: () => dutyLog.store.getState().log };
}

describe('changeStatus', () => {
  it.each([
    [null, { lat: 37.38, lon: -121.96, locationText: '2mi N CA Santa Clara' }],
    ['PC', { lat: 37.4, lon: -122, isReducedPrecision: true }],
  ] as const)('with the category %s stores %j', async (specialCategory, expectedLocation) => {
    const { app, dutyLog, getLog } = await startWithLog();
    await app.runtime.locationFeed.getCurrentFix();

    await dutyLog.changeStatus({ status: 'OFF', specialCategory });

    expect(getLog().timeline).toMatchObject([{ record: expectedLocation }]);
  });

  it.each([
    { from: null, to: 'PC', odometer: 500 },
    { from: 'PC', to: 'PC', odometer: null },
    { from: 'PC', to: null, odometer: 500 },
  ] as const)(
    'from the category $from to $to stores the odometer $odometer',
    async ({ from, to, odometer }) => {
      const { dutyLog, getLog } = await startWithLog([
        buildDutyRecord({ status: 'OFF', specialCategory: from, startAt: TEST_START_MS - HOUR_MS }),
      ]);
      dutyLog.vehicleStore.setState({ reading: { ...EMPTY_READING, odometer: 500 } });

      await dutyLog.changeStatus({ status: 'OFF', specialCategory: to });

      expect(getLog().timeline.at(-1)?.record.odometer).toBe(odometer);
    },
  );

  it('records the end of a special category', async () => {
    const { dutyLog, getLog } = await startWithLog([
      buildDutyRecord({ status: 'OFF', specialCategory: 'PC', startAt: TEST_START_MS - HOUR_MS }),
    ]);

    await dutyLog.changeStatus({ status: 'OFF' });

    expect(filterEvents(getLog().events, 'specialCategory')).toMatchObject([
      { specialCategory: null },
    ]);
  });

  it('refuses a category that the fleet does not allow', async () => {
    const eldProfile = { ...buildDriver().eldProfile, allowsYardMove: false };
    const { dutyLog } = await startWithLog([], buildDriver({ eldProfile }));

    const change = dutyLog.changeStatus({ status: 'ON', specialCategory: 'YM' });

    await expect(change).rejects.toThrow('YM is not allowed');
  });

  it.each([
    ['ON', 'D'],
    ['D', 'OFF'],
  ] as const)('refuses to go from %s to %s while moving', async (currentStatus, status) => {
    const { app, dutyLog } = await startWithLog([buildDutyRecord({ status: currentStatus })]);
    app.runtime.vehicleMotion.reportMotion('gps', true);

    await expect(dutyLog.changeStatus({ status })).rejects.toThrow('during a drive');
  });

  it('takes effect after the clock was set back', async () => {
    const { app, dutyLog, getLog } = await startWithLog([buildDutyRecord({ status: 'ON' })]);
    app.fakes.clock.shiftWallClock(-HOUR_MS);

    await dutyLog.changeStatus({ status: 'OFF' });

    expect(getLog().timeline.at(-1)?.status).toBe('OFF');
  });
});

describe('append', () => {
  it('wraps the sequence ID after FFFF', async () => {
    const { app, dutyLog, driver } = await startWithLog();
    await storedEldDevice.write(app.database, DEVICE_OWNER_ID, {
      deviceId: 'a',
      eventCount: 0xffff,
    });

    const events = await dutyLog.append(driver, [ENGINE_DRAFT, ENGINE_DRAFT]);

    expect(events.map(({ sequenceId }) => sequenceId)).toEqual([0xffff, 0]);
  });

  it.each([1, 24])(
    'keeps the duration of a drive while the clock is %d h behind the log',
    async (hours) => {
      const { app, dutyLog, driver, getLog } = await startWithLog([
        buildDutyRecord({ status: 'ON', startAt: TEST_START_MS + hours * HOUR_MS }),
      ]);
      await dutyLog.append(driver, [{ type: 'status', status: 'D' }]);
      app.fakes.clock.shiftWallClock(2 * HOUR_MS);

      await dutyLog.append(driver, [{ type: 'status', status: 'ON' }]);

      const durationsMs = getLog().drivingIntervals.map(
        ({ startAt, endAt }) => Number(endAt) - startAt,
      );
      expect(durationsMs).toEqual([2 * HOUR_MS]);
    },
  );

  it('stores nothing when its transaction fails', async () => {
    const { dutyLog, driver, getLog } = await startWithLog();

    const appending = dutyLog.append(driver, [{ type: 'status', status: 'ON' }], () =>
      Promise.reject(new Error('disk full')),
    );

    await expect(appending).rejects.toThrow('disk full');
    expect([getLog(), await dutyLog.readLog(driver.id, 0)]).toMatchObject([
      { timeline: [] },
      { timeline: [] },
    ]);
  });
});

describe('answerProposal', () => {
  it('refuses to accept a record inside automatic driving', async () => {
    const proposal = buildDutyRecord({ origin: 'fleet', startAt: TEST_START_MS - 2 * HOUR_MS });
    const { dutyLog } = await startWithLog([
      ...buildDutyHistory([
        ['D', 4],
        ['ON', 1],
      ]),
      proposal,
    ]);

    await expect(dutyLog.answerProposal(proposal.id, true)).rejects.toThrow('automaticDriving');
  });

  it('ignores a second answer', async () => {
    const proposal = buildDutyRecord({ origin: 'fleet' });
    const { dutyLog, getLog } = await startWithLog([proposal]);

    await Promise.all([
      dutyLog.answerProposal(proposal.id, false),
      dutyLog.answerProposal(proposal.id, true),
    ]);

    expect(filterEvents(getLog().events, 'proposalAnswer')).toMatchObject([{ isAccepted: false }]);
  });
});

it('applies trip details for a past day to that day only', async () => {
  const { dutyLog, getLog } = await startWithLog();

  await dutyLog.saveTripDetails(
    { trailerNumbers: [], shippingDocument: 'BOL-1', coDriver: null },
    '2027-01-07',
  );

  const documents = [2, 1, 0].map(
    (daysAgo) => getTripDetails(getLog(), TEST_START_MS - daysAgo * DAY_MS).shippingDocument,
  );
  expect(documents).toEqual(['', 'BOL-1', '']);
});
