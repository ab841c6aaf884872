import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { buildDriver } from '../../../../test-utils/builders/driver';
import { buildDutyRecord, buildLogEvent } from '../../../../test-utils/builders/logEvents';
import { createLogRecorder } from '../../../../test-utils/builders/logRecorder';
import { buildReportSource } from '../../../../test-utils/builders/reportSource';
import { simulateLog } from '../../../../test-utils/builders/simulatedLog';
import { TEST_VEHICLE } from '../../../../test-utils/builders/vehicle';
import { DAY_MS, HOUR_MS, TEST_START_MS } from '../../../../test-utils/time';
import type { LogEvent } from '../../events';
import { getRoadsideRange } from '../../report/dateRanges';
import type { ReportSource } from '../../report/logReport';
import {
  calculateDigest,
  completeSignedFile,
  completeUnsignedFile,
  draftOutputFile,
} from '../outputFile';

const RANGE = getRoadsideRange('2027-01-08');
const AUTHENTICATION = {
  registrationId: 'TEST',
  eldIdentifier: 'MWDEV1',
  authenticationValue: '0123456789ABCDEF0123456789ABCDEF',
};
const EVENT_LIST = 'ELD Event List:';
const ANNOTATIONS = 'ELD Event Annotations or Comments:';
const CERTIFICATIONS = "Driver's Certification/Recertification Actions:";

function buildContent(source: ReportSource, range = RANGE, comment = 'IL4821') {
  return completeSignedFile(draftOutputFile(source, range), AUTHENTICATION, comment).content;
}

/** The fields of each row of one segment, without the line check value. */
function readSegment(events: LogEvent[], title: string, range = RANGE) {
  const lines = buildContent(buildReportSource(events), range).split('\r');
  const rows = lines.slice(lines.indexOf(title) + 1).map((line) => line.split(',').slice(0, -1));
  return rows.slice(
    0,
    rows.findIndex((row) => row.length === 0),
  );
}

function buildCertification(date: string) {
  return buildLogEvent({ type: 'certification', date, recordIds: [], signature: null });
}

function recordPersonalConveyance() {
  const recorder = createLogRecorder(buildDriver());
  recorder.advanceTo(TEST_START_MS - 1.5 * HOUR_MS);
  recorder.record({ type: 'engine', action: 'powerUp' });
  recorder.record({ type: 'status', status: 'OFF', specialCategory: 'PC' });
  recorder.advanceTo(TEST_START_MS - 0.5 * HOUR_MS, 50);
  recorder.record({ type: 'intermediate' });
  recorder.advanceTo(TEST_START_MS, 10);
  recorder.record({ type: 'status', status: 'OFF' });
  return recorder.events;
}

describe('the whole file', () => {
  it('equals the fixture for 8 simulated days', () => {
    const expected = readFileSync(path.join(__dirname, 'simulatedEightDays.csv'), 'ascii');

    expect(buildContent(simulateLog(9).getSource())).toBe(expected);
  });

  it('has every segment title for an empty log', () => {
    expect(buildContent(buildReportSource([])).match(/:\r/g)).toHaveLength(11);
  });

  it('keeps its lines, fields and ASCII range for any text', () => {
    function buildContentWithText(text: string) {
      const user = { firstName: text, lastName: text, eldUsername: text };
      const { eldProfile, fleet } = buildDriver();
      const driver = buildDriver({
        eldProfile: { ...eldProfile, ...user },
        fleet: { ...fleet, carrierName: text },
      });
      const vehicle = { ...TEST_VEHICLE, unitNumber: text, vin: text };
      const trip = { trailerNumbers: [text], shippingDocument: text, coDriver: user };
      const events = [
        buildLogEvent({ type: 'tripDetails', vehicle, ...trip }),
        buildDutyRecord({ vehicle, note: text, locationText: text, locationSource: 'manual' }),
        buildLogEvent({ type: 'engine', action: 'powerUp', vehicle }),
      ];
      return buildContent(buildReportSource(events, { driver }), RANGE, text);
    }
    const removeValues = (content: string) => content.replace(/[ -+\--~]/g, '');
    const character = fc.oneof(
      fc.constantFrom(',', '\r', '\n', 'é', '，', '\u2028'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    const expected = removeValues(buildContentWithText('plain'));

    fc.assert(
      fc.property(fc.string({ unit: character, minLength: 1 }), (text) => {
        expect(removeValues(buildContentWithText(text))).toBe(expected);
      }),
      { seed: 395, numRuns: 200 },
    );
  });

  it('has a digest that omits header line 7 and the file check', () => {
    const source = buildReportSource([buildDutyRecord()]);
    const lines = buildContent(source).split(/(?<=\r)/);
    const signedText = [...lines.slice(0, 7), ...lines.slice(8, -1)].join('');

    const digest = calculateDigest(draftOutputFile(source, RANGE));

    expect(digest).toBe(createHash('sha256').update(signedText).digest('hex'));
  });

  it('is labelled in its name and header when it is unsigned', () => {
    const file = completeUnsignedFile(draftOutputFile(buildReportSource([]), RANGE));

    expect(file).toEqual({
      name: 'Drive6728010827-UNSIGNED0',
      content: expect.stringContaining('\r,,,UNSIGNED COPY,'),
    });
  });
});

describe('the event list', () => {
  it('includes only the last status change before the period', () => {
    const events = [20, 12].map((daysAgo) =>
      buildDutyRecord({ startAt: TEST_START_MS - daysAgo * DAY_MS }),
    );

    expect(readSegment(events, EVENT_LIST).map((row) => row[5])).toEqual(['122726']);
  });

  it('omits events after the end of the range', () => {
    const range = { from: '2027-01-01', to: '2027-01-07' };

    expect(readSegment([buildDutyRecord()], EVENT_LIST, range)).toEqual([]);
  });

  it('keeps an edited record with record status 2', () => {
    const original = buildDutyRecord();
    const edit = buildDutyRecord({ editedFrom: original.id, startAt: TEST_START_MS - HOUR_MS });

    expect(readSegment([original, edit], EVENT_LIST).map((row) => row[1])).toEqual(['2', '1']);
  });

  it.each([
    { name: 'start', codes: '3,1', expected: ['0', '0.0', '41.5', '-94.3'] },
    { name: 'intermediate log', codes: '2,2', expected: ['', '', '41.5', '-93.4'] },
    { name: 'end', codes: '3,0', expected: ['60', '1.5', '41.49', '-93.16'] },
  ])('writes the $name of personal conveyance as $expected', ({ codes, expected }) => {
    const rows = readSegment(recordPersonalConveyance(), EVENT_LIST);

    const row = rows.find((fields) => fields.slice(3, 5).join() === codes);

    expect(row?.slice(7, 11)).toEqual(expected);
  });

  it('keeps the records of two phones that have the same sequence ID', () => {
    const events = ['old-phone', 'new-phone'].map((deviceId, index) =>
      buildDutyRecord({ deviceId, sequenceId: 7, startAt: TEST_START_MS - (2 - index) * HOUR_MS }),
    );

    expect(readSegment(events, EVENT_LIST).map((row) => row[0])).toEqual(['0007', '0007']);
  });

  it('refers a proposed edit to its author in the user list', () => {
    const proposedBy = { firstName: 'Fleet', lastName: 'Office', eldUsername: 'office' };
    const events = [buildDutyRecord({ origin: 'fleet', proposedBy, eldUsername: 'office' })];

    const userOrderNumber = readSegment(events, EVENT_LIST)[0]?.[13];

    expect(readSegment(events, 'User List:')).toContainEqual([
      userOrderNumber,
      'S',
      'Office',
      'Fleet',
    ]);
  });

  it('gives a record without a vehicle the vehicle before it', () => {
    const otherVehicle = { ...TEST_VEHICLE, id: 'other', unitNumber: '305' };
    const events = [TEST_VEHICLE, null, otherVehicle].map((vehicle, index) =>
      buildDutyRecord({ vehicle, startAt: TEST_START_MS - (3 - index) * HOUR_MS }),
    );

    expect(readSegment(events, EVENT_LIST).map((row) => row[12])).toEqual(['1', '2', '2']);
  });
});

describe('the other segments', () => {
  it('annotates a typed location', () => {
    const record = buildDutyRecord({ locationSource: 'manual', locationText: 'Joliet, IL' });

    expect(readSegment([record], ANNOTATIONS)[0]?.slice(1)).toEqual([
      'testdriver',
      '',
      '010827',
      '141200',
      'Joliet; IL',
    ]);
  });

  it('annotates adverse driving conditions', () => {
    const declaration = buildLogEvent({ type: 'adverseConditions', isActive: true, note: 'Snow' });

    expect(readSegment([buildDutyRecord(), declaration], ANNOTATIONS)[0]?.[2]).toBe(
      'Adverse: Snow',
    );
  });

  it('numbers the certifications of one day up to 9', () => {
    const events = Array.from({ length: 10 }, () => buildCertification('2027-01-07'));

    const eventCodes = readSegment(events, CERTIFICATIONS).map((row) => row[1]);

    expect(eventCodes.join('')).toBe('9987654321');
  });

  it('includes a later certification of a day in the range', () => {
    const range = { from: '2027-01-01', to: '2027-01-02' };
    const events = [buildCertification('2027-01-02'), buildCertification('2027-01-03')];

    expect(readSegment(events, CERTIFICATIONS, range).map((row) => row[4])).toEqual(['010227']);
  });

  it("lists another driver's malfunction and the driver's own once each", () => {
    const events = [
      buildLogEvent({ type: 'malfunction', code: 'E', isActive: true, driverId: 'other' }),
      buildLogEvent({ type: 'malfunction', code: 'T', isActive: true }),
    ];

    const rows = readSegment(events, 'Malfunctions and Data Diagnostic Events:');

    expect(rows.map((row) => row[2])).toEqual(['T', 'E']);
  });
});
