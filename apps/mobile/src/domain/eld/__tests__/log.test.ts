import { buildDutyRecord, buildLogEvent } from '../../../test-utils/builders/logEvents';
import type { LogEvent } from '../events';
import { getTripDetails, resolveLog } from '../log';

function listPeriods(events: LogEvent[]) {
  return resolveLog(events).timeline.map(({ status, startAt }) => [status, startAt]);
}

function getRecordStatus(events: LogEvent[], event: LogEvent) {
  return resolveLog(events).events.find(({ id }) => id === event.id)?.recordStatus;
}

describe('edits', () => {
  const original = buildDutyRecord({ status: 'ON', startAt: 10, serverSequence: 1 });
  const edit = buildDutyRecord({ status: 'OFF', startAt: 20, editedFrom: original.id });

  it('replace the original on the timeline', () => {
    expect(listPeriods([original, edit])).toEqual([['OFF', 20]]);
  });

  it('keep the original as a changed record', () => {
    expect(getRecordStatus([original, edit], original)).toBe('changed');
  });

  it('from two devices are decided by server sequence, whatever the clocks say', () => {
    const firstEdit = { ...edit, serverSequence: 2, recordedAt: 900 };
    const secondEdit = { ...edit, id: 'second', startAt: 5, serverSequence: 3, recordedAt: 100 };

    expect(listPeriods([original, firstEdit, secondEdit])).toEqual([['OFF', 5]]);
  });
});

describe('a proposal', () => {
  const original = buildDutyRecord({ status: 'ON' });
  const proposal = buildDutyRecord({ status: 'OFF', origin: 'fleet', editedFrom: original.id });

  it.each([
    [[], 'requested', 'ON'],
    [[true], 'active', 'OFF'],
    [[false], 'rejected', 'ON'],
  ])('with the answers %j is %s and gives %s', (answers, expectedRecordStatus, expectedStatus) => {
    const answerEvents = answers.map((isAccepted) =>
      buildLogEvent({ type: 'proposalAnswer', proposalId: proposal.id, isAccepted }),
    );
    const events = [original, proposal, ...answerEvents];

    expect(getRecordStatus(events, proposal)).toBe(expectedRecordStatus);
    expect(resolveLog(events).timeline).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('automatic driving', () => {
  const drive = buildDutyRecord({ status: 'D', startAt: 10 });
  const stop = buildDutyRecord({ status: 'ON', startAt: 50, drivingId: drive.id });
  const otherDeviceRecord = buildDutyRecord({ status: 'OFF', startAt: 30, deviceId: 'other' });

  it.each([
    ['an edit', buildDutyRecord({ status: 'OFF', startAt: 10, editedFrom: drive.id })],
    ['an insertion', buildDutyRecord({ status: 'OFF', startAt: 30, isBackdated: true })],
    ['a moved neighbor', buildDutyRecord({ status: 'ON', startAt: 30, editedFrom: stop.id })],
    ['a record of another device', otherDeviceRecord],
  ])('is not shortened by %s', (_name, record) => {
    expect(listPeriods([drive, stop, record])).toEqual([
      ['D', 10],
      ['ON', 50],
    ]);
  });

  it('marks a record inside it as a conflict', () => {
    const { conflictIds } = resolveLog([drive, stop, otherDeviceRecord]);

    expect([...conflictIds]).toEqual([otherDeviceRecord.id]);
  });

  it('is ended by another device when its own device never reports a stop', () => {
    expect(listPeriods([drive, otherDeviceRecord]).at(-1)).toEqual(['OFF', 30]);
  });

  it('is not ended by a future-dated record that was corrected', () => {
    const correction = buildDutyRecord({ startAt: 5, editedFrom: otherDeviceRecord.id });

    const { drivingIntervals } = resolveLog([otherDeviceRecord, correction, drive]);

    expect(drivingIntervals).toMatchObject([{ endAt: null }]);
  });
});

describe('trip details for a past day', () => {
  const fields = { type: 'tripDetails', trailerNumbers: [] as string[], coDriver: null } as const;
  const log = resolveLog([
    buildLogEvent({ ...fields, shippingDocument: 'standing', startAt: 0 }),
    buildLogEvent({ ...fields, shippingDocument: 'corrected', startAt: 10, durationMs: 10 }),
  ]);

  it.each([
    [19, 'corrected'],
    [20, 'standing'],
    [Infinity, 'standing'],
  ])('give at %d the %s document', (instantMs, expectedDocument) => {
    expect(getTripDetails(log, instantMs).shippingDocument).toBe(expectedDocument);
  });
});
