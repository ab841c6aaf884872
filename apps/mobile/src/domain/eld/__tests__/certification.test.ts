import { buildDutyRecord, buildLogEvent } from '../../../test-utils/builders/logEvents';
import { TEST_START_MS } from '../../../test-utils/time';
import { getDayIndex } from '../../logDays';
import { getInstantMs } from '../../timeZone';
import { findMissingTripFields, listCertificationDays } from '../certification';
import type { LogEvent, TripDetails } from '../events';
import { resolveLog } from '../log';

const TIMEZONE = 'America/Chicago';
const DATE = '2027-01-07';

const getHourMs = (hour: number, date = DATE) => getInstantMs(date, TIMEZONE, hour);

const carriedRecord = buildDutyRecord({ status: 'SB', startAt: getHourMs(22, '2027-01-06') });
const workRecord = buildDutyRecord({ status: 'ON', startAt: getHourMs(8) });
const certification = buildLogEvent({
  type: 'certification',
  date: DATE,
  recordIds: [workRecord.id, carriedRecord.id],
  signature: null,
});
const certifiedEvents = [carriedRecord, workRecord, certification];

function listDays(events: LogEvent[]) {
  return listCertificationDays(resolveLog(events), getDayIndex(TEST_START_MS, TIMEZONE), TIMEZONE);
}

function findDay(events: LogEvent[]) {
  return listDays(events).find(({ date }) => date === DATE)!;
}

function buildTripDetails(startAt: number, details: Partial<TripDetails>) {
  const empty = { trailerNumbers: [] as string[], shippingDocument: '', coDriver: null };
  return buildLogEvent({ type: 'tripDetails', startAt, ...empty, ...details });
}

describe('listCertificationDays', () => {
  it('lists no day for an empty log', () => {
    expect(listDays([])).toEqual([]);
  });

  it('lists each home terminal day from the first record to today', () => {
    const days = listDays([carriedRecord]);

    expect(days).toMatchObject([
      { date: '2027-01-06', isToday: false, status: 'uncertified' },
      { date: '2027-01-07', isToday: false, status: 'uncertified' },
      { date: '2027-01-08', isToday: true, status: 'uncertified' },
    ]);
  });

  it('sets certifiedAt to the instant of the latest signature', () => {
    const startAt = certification.startAt + 60_000;
    const recertification = { ...certification, id: 'recertification', startAt };

    expect(findDay([recertification, ...certifiedEvents]).certifiedAt).toBe(startAt);
  });

  it('starts at most 30 days before today', () => {
    const days = listDays([buildDutyRecord({ startAt: getHourMs(8, '2026-06-01') })]);

    expect(days[0]?.date).toBe('2026-12-09');
  });

  it.each([
    ['an edit', buildDutyRecord({ editedFrom: workRecord.id, startAt: getHourMs(7) })],
    ['a record synced late', buildDutyRecord({ status: 'OFF', startAt: getHourMs(18) })],
    ['added trip details', buildTripDetails(getHourMs(8), { shippingDocument: 'BOL 1' })],
    [
      'an edit of the status carried into the day',
      buildDutyRecord({ editedFrom: carriedRecord.id, startAt: carriedRecord.startAt }),
    ],
  ])('asks for recertification after %s', (_name, event) => {
    expect(findDay([...certifiedEvents, event]).status).toBe('changed');
  });

  it.each([
    ['a record of the next day', buildDutyRecord({ startAt: getHourMs(0, '2027-01-08') })],
    ['a login', buildLogEvent({ type: 'session', action: 'login', startAt: getHourMs(9) })],
    [
      'an unanswered proposal',
      buildDutyRecord({ origin: 'fleet', editedFrom: workRecord.id, startAt: getHourMs(7) }),
    ],
  ])('keeps a day certified after %s', (_name, event) => {
    expect(findDay([...certifiedEvents, event]).status).toBe('certified');
  });
});

describe('findMissingTripFields', () => {
  const drive = buildDutyRecord({ status: 'D', startAt: getHourMs(9) });
  const fullTrip = { trailerNumbers: ['5310'], shippingDocument: 'BOL 1' };

  it.each([
    { name: 'a day without driving', events: [], expected: [] },
    { name: 'a drive without details', events: [drive], expected: ['trailer', 'shippingDocument'] },
    {
      name: 'a trailer from an earlier day',
      events: [drive, buildTripDetails(getHourMs(8, '2027-01-05'), { trailerNumbers: ['5310'] })],
      expected: ['shippingDocument'],
    },
    {
      name: 'a load dropped before midnight',
      events: [
        drive,
        buildTripDetails(getHourMs(8), fullTrip),
        buildTripDetails(getHourMs(20), {}),
      ],
      expected: [],
    },
  ])('returns $expected for $name', ({ events, expected }) => {
    const allEvents = [workRecord, ...events];

    expect(findMissingTripFields(resolveLog(allEvents), findDay(allEvents))).toEqual(expected);
  });
});
