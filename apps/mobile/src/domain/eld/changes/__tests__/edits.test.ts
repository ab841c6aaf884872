import { buildDutyHistory, buildDutyRecord } from '../../../../test-utils/builders/logEvents';
import { HOUR_MS } from '../../../../test-utils/time';
import { resolveLog } from '../../log';
import { draftEdit, findEditRefusal, previewTimeline, type RecordEdit } from '../edits';

const NOW_MS = 20 * HOUR_MS;
// The records start at hours 0, 10, 11 and 15.
const records = buildDutyHistory(
  [
    ['OFF', 10],
    ['ON', 1],
    ['D', 4],
    ['ON', 5],
  ],
  NOW_MS,
);
const [, preTripId, driveId, stopId] = records.map(({ id }) => id);
const log = resolveLog(records);

function buildEdit(startHour: number, overrides: Partial<RecordEdit> = {}): RecordEdit {
  return {
    editedFrom: null,
    status: 'SB',
    specialCategory: null,
    startAt: startHour * HOUR_MS,
    locationText: '3mi SW IL Joliet',
    note: 'Wrong status',
    ...overrides,
  };
}

describe('findEditRefusal', () => {
  it.each([
    ['a new status at the end of a drive', buildEdit(15, { editedFrom: stopId })],
    ['an earlier start within the previous rest', buildEdit(9, { editedFrom: preTripId })],
    ['a later stop, which lengthens the drive', buildEdit(16, { editedFrom: stopId })],
    ['an addition with an end', buildEdit(16, { endAt: 17 * HOUR_MS })],
  ])('allows %s', (_name, edit) => {
    expect(findEditRefusal(log, edit, NOW_MS)).toBeNull();
  });

  it.each([
    ['an edit of a drive', buildEdit(11, { editedFrom: driveId }), 'automaticDriving'],
    ['an addition inside a drive', buildEdit(12), 'automaticDriving'],
    ['a stop moved into a drive', buildEdit(14, { editedFrom: stopId }), 'automaticDriving'],
    ['a stop moved before a drive', buildEdit(10.5, { editedFrom: stopId }), 'reorderedRecords'],
    ['an addition that ends in a drive', buildEdit(10.5, { endAt: 12 * HOUR_MS }), 'invalidEnd'],
    ['an end before the start', buildEdit(17, { endAt: 16 * HOUR_MS }), 'invalidEnd'],
    ['an end in the future', buildEdit(17, { endAt: 21 * HOUR_MS }), 'invalidEnd'],
    ['a start in the future', buildEdit(21), 'futureStart'],
    ['the start of another record', buildEdit(10), 'occupiedStart'],
    ['an edit of an inactive record', buildEdit(16, { editedFrom: 'inactive' }), 'replacedRecord'],
  ])('refuses %s', (_name, edit, expectedRefusal) => {
    expect(findEditRefusal(log, edit, NOW_MS)).toBe(expectedRefusal);
  });

  it.each([
    [1, 'automaticDriving'],
    [2, null],
  ])('%d h into a drive whose phone stopped recording returns %s', (startHour, expectedRefusal) => {
    const interruptedLog = resolveLog([
      buildDutyRecord({ status: 'D', startAt: 0 }),
      buildDutyRecord({ startAt: 14 * HOUR_MS, deviceId: 'other' }),
    ]);

    expect(findEditRefusal(interruptedLog, buildEdit(startHour), NOW_MS)).toBe(expectedRefusal);
  });
});

describe('draftEdit', () => {
  it('keeps the position and odometer of the original', () => {
    expect(draftEdit(log, buildEdit(15, { editedFrom: stopId }))).toMatchObject([
      { editedFrom: stopId, origin: 'driver', lat: 41.49, odometer: 412_078 },
    ]);
  });

  it('drops the position when the location is retyped', () => {
    const edit = buildEdit(15, { editedFrom: stopId, locationText: 'Gary, IN' });

    expect(draftEdit(log, edit)).toMatchObject([{ lat: null, locationSource: 'manual' }]);
  });

  it('gives an addition no position and no odometer', () => {
    expect(draftEdit(log, buildEdit(16))).toMatchObject([{ lat: null, odometer: null }]);
  });

  it('resumes the interrupted status after an addition with an end', () => {
    const drafts = draftEdit(log, buildEdit(16, { endAt: 17 * HOUR_MS }));

    expect(previewTimeline(log, drafts, NOW_MS).slice(-2)).toMatchObject([
      { status: 'SB', startAt: 16 * HOUR_MS },
      { status: 'ON', startAt: 17 * HOUR_MS },
    ]);
  });

  it('resumes nothing when the addition ends at the next record', () => {
    expect(draftEdit(log, buildEdit(9, { endAt: 10 * HOUR_MS }))).toHaveLength(1);
  });
});
