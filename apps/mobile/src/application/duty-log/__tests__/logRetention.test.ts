import type { LogEvent } from '../../../domain/eld/events';
import { getInstantMs } from '../../../domain/timeZone';
import { buildDriver } from '../../../test-utils/builders/driver';
import { buildDutyHistory, buildDutyRecord } from '../../../test-utils/builders/logEvents';
import { serveDutyLog } from '../../../test-utils/servers/dutyLogServer';
import { buildErrorResponse } from '../../../test-utils/servers/fakeServer';
import { createTestApp, flushAsyncWork } from '../../../test-utils/testApp';
import { HOUR_MS, TEST_START_MS } from '../../../test-utils/time';

const RETENTION_START_MS = getInstantMs('2027-01-01', buildDriver().timezone);
const PAGE_SIZE = 20;

/** `hours` is relative to the start of the oldest of the 8 log days. */
function buildRecordAt(hours: number, overrides = {}) {
  return buildDutyRecord({ startAt: RETENTION_START_MS + hours * HOUR_MS, ...overrides });
}

const [oldRecord, carriedRecord, retainedRecord] = [
  buildRecordAt(-9),
  buildRecordAt(-2),
  buildRecordAt(5),
];
const records = [oldRecord, carriedRecord, retainedRecord];

async function restoreLog(events: LogEvent[]) {
  const app = await createTestApp();
  const logServer = serveDutyLog(app.server, PAGE_SIZE);
  logServer.addEvents(events);
  await app.signIn();
  const { dutyLog } = app.runtime;
  const listRecordIds = () => dutyLog.store.getState().log.timeline.map(({ record }) => record.id);
  return { app, dutyLog, logServer, listRecordIds };
}

describe('deleteLocalData', () => {
  it('keeps only the 8 log days and the status carried into them', async () => {
    const { dutyLog, listRecordIds } = await restoreLog(records);

    await dutyLog.deleteLocalData();

    expect(listRecordIds()).toEqual([carriedRecord.id, retainedRecord.id]);
  });

  it('does not reactivate a record whose edit is older', async () => {
    const original = buildRecordAt(-1);
    const edit = buildRecordAt(-3, { editedFrom: original.id });
    const { dutyLog, listRecordIds } = await restoreLog([...records, original, edit]);

    await dutyLog.deleteLocalData();

    expect(listRecordIds()).not.toContain(original.id);
  });

  it('keeps an old event that is not uploaded', async () => {
    const { app, dutyLog } = await restoreLog(records);
    app.server.route('POST /duty', () => buildErrorResponse(500));
    const draft = { type: 'engine', action: 'powerUp', startAt: oldRecord.startAt } as const;
    await dutyLog.append(buildDriver(), [draft]);

    await dutyLog.deleteLocalData();

    expect(dutyLog.store.getState().log.events[0]).toMatchObject(draft);
  });

  it.each([
    { ON: 1, D: 7, OFF: 16 },
    { SB: 8, D: 4, OFF: 2, ON: 1 },
    { OFF: 35, D: 10 },
  ])('leaves the timers unchanged after 20 repetitions of %j', async (hoursByStatus) => {
    const periods = Array(20).fill(Object.entries(hoursByStatus)).flat();
    const { app, dutyLog } = await restoreLog(buildDutyHistory(periods));
    const listRemainingMs = () =>
      Object.values(
        app.runtime.hours.store.getState().history!.calculateHours(TEST_START_MS).timers,
      ).map(({ remainingMs }) => remainingMs);
    const expectedRemainingMs = listRemainingMs();

    await dutyLog.deleteLocalData();

    expect(listRemainingMs()).toEqual(expectedRemainingMs);
  });
});

describe('the deleted days', () => {
  it('download on request', async () => {
    const { dutyLog, listRecordIds } = await restoreLog(records);
    await dutyLog.deleteLocalData();

    await dutyLog.downloadDeletedDays();

    expect(listRecordIds()).toContain(oldRecord.id);
    expect(dutyLog.store.getState().retentionStartMs).toBeNull();
  });

  it('stay deleted after a restart and an ordinary download', async () => {
    const { app, dutyLog } = await restoreLog(records);
    await dutyLog.deleteLocalData();

    const { runtime } = await app.restart();
    await runtime.dutyLog.download();

    expect(runtime.dutyLog.store.getState().retentionStartMs).toBe(RETENTION_START_MS);
  });

  it.each([
    [
      'a proposal for one of them',
      buildRecordAt(-8, { editedFrom: oldRecord.id, origin: 'fleet' }),
    ],
    ['an edit that uncovers one of them', buildRecordAt(1, { editedFrom: carriedRecord.id })],
  ])('download with %s', async (_name, record) => {
    const { dutyLog, logServer, listRecordIds } = await restoreLog(records);
    await dutyLog.deleteLocalData();
    logServer.addEvents([record]);

    await dutyLog.download();
    await flushAsyncWork();

    expect(listRecordIds()).toContain(oldRecord.id);
  });
});
