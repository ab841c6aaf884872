import fc from 'fast-check';

import {
  buildDutyHistory,
  buildDutyRecord,
  buildLogEvent,
} from '../../../test-utils/builders/logEvents';
import { HOUR_MS } from '../../../test-utils/time';
import { DUTY_STATUSES, type DutyRecord, type LogEvent } from '../events';
import { resolveLog } from '../log';
import { findEntryAt } from '../timeline';

const PROPERTY_OPTIONS = { seed: 395, numRuns: 1000 };
// Every record starts on a whole hour, so that records often coincide.
const HOUR_COUNT = 24;

const statusArbitrary = fc.constantFrom(...DUTY_STATUSES);

const historyArbitrary = fc
  .array(fc.tuple(statusArbitrary, fc.integer({ min: 1, max: 3 })), { maxLength: 7 })
  .map((periods) => buildDutyHistory([...periods, ['ON', 1]], HOUR_COUNT * HOUR_MS));

const changeArbitrary = fc.record({
  kind: fc.constantFrom('edit', 'addition', 'statusChange', 'proposal'),
  status: statusArbitrary,
  startHour: fc.nat(HOUR_COUNT),
  clockHour: fc.nat(HOUR_COUNT),
  parentIndex: fc.nat(),
  isAccepted: fc.boolean(),
  isUploaded: fc.boolean(),
});

/** Two phones each record a day, and then records are edited, added, proposed and answered. */
const scenarioArbitrary = fc
  .tuple(historyArbitrary, historyArbitrary, fc.array(changeArbitrary, { maxLength: 12 }))
  .map(([firstHistory, secondHistory, changes]) => {
    const histories = [firstHistory, secondHistory.map((record) => ({ ...record, deviceId: 'b' }))];
    const records: DutyRecord[] = histories.flat();
    const answers: LogEvent[] = [];
    changes.forEach(({ kind, status, isAccepted, ...change }, index) => {
      const parentId = records[change.parentIndex % records.length]?.id;
      const record = buildDutyRecord({
        status,
        origin: kind === 'proposal' ? 'fleet' : 'driver',
        startAt: change.startHour * HOUR_MS,
        recordedAt: change.clockHour * HOUR_MS,
        editedFrom: kind === 'edit' || kind === 'proposal' ? parentId : null,
        isBackdated: kind !== 'statusChange',
        serverSequence: change.isUploaded ? index : null,
      });
      records.push(record);
      if (kind === 'proposal') {
        answers.push(buildLogEvent({ type: 'proposalAnswer', proposalId: record.id, isAccepted }));
      }
    });
    return { histories, events: [...records, ...answers] };
  });

function listDrivingHours(events: LogEvent[]) {
  const { timeline } = resolveLog(events);
  return [...Array(HOUR_COUNT).keys()].filter(
    (hour) => findEntryAt(timeline, hour * HOUR_MS)?.status === 'D',
  );
}

it('never shrinks automatic driving', () => {
  const property = fc.property(scenarioArbitrary, ({ histories, events }) => {
    const recordedHours = histories.flatMap(listDrivingHours);

    expect(listDrivingHours(events)).toEqual(expect.arrayContaining(recordedHours));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

it('resolves the same log in any merge order, also with repeated events', () => {
  const orderingsArbitrary = scenarioArbitrary.chain(({ events }) =>
    fc.tuple(
      fc.constant(events),
      fc.shuffledSubarray(events),
      fc.shuffledSubarray(events, { minLength: events.length }),
    ),
  );
  const property = fc.property(orderingsArbitrary, ([events, firstBatch, secondBatch]) => {
    const mergedLog = resolveLog([...resolveLog(firstBatch).events, ...secondBatch]);
    const expectedLog = resolveLog(events);

    expect(mergedLog.events).toEqual(expectedLog.events);
    expect(mergedLog.timeline).toMatchObject(expectedLog.timeline);
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 300 });
});

it('leaves no gap and no overlap on the timeline', () => {
  const property = fc.property(scenarioArbitrary, ({ events }) => {
    const { timeline } = resolveLog(events);

    const nextStartsAt = [...timeline.slice(1).map(({ startAt }) => startAt), null];
    expect(timeline.map(({ endAt }) => endAt)).toEqual(nextStartsAt);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
