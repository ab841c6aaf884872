import { listCertificationDays } from '../../domain/eld/certification';
import { draftClaim } from '../../domain/eld/changes/claims';
import { filterEvents, type DutyStatus } from '../../domain/eld/events';
import { copyEventFields, type EventDraft } from '../../domain/eld/newEvents';
import { getDayIndex } from '../../domain/logDays';
import { addDaysToIsoDate, getInstantMs, getIsoDate, type IsoDate } from '../../domain/timeZone';
import { HOUR_MS, TEST_START_MS } from '../time';
import { buildDriver } from './driver';
import { createLogRecorder, type LogRecorder } from './logRecorder';

const DRIVER = buildDriver();
const TODAY = getIsoDate(TEST_START_MS, DRIVER.timezone);

type Step = [hour: number, milesSincePreviousStep: number, draft: EventDraft];

const getHourMs = (date: IsoDate, hour: number): number =>
  getInstantMs(date, DRIVER.timezone) + hour * HOUR_MS;

function draftStatus(status: DutyStatus, note = ''): EventDraft & { type: 'status' } {
  return { type: 'status', status, note, origin: status === 'D' ? 'auto' : 'driver' };
}

function listShiftSteps(date: IsoDate): Step[] {
  const trip = { trailerNumbers: ['5310'], shippingDocument: `BOL ${date}`, coDriver: null };
  return [
    [5.9, 0, { type: 'session', action: 'login' }],
    [6, 0, { type: 'engine', action: 'powerUp' }],
    [6, 0, draftStatus('ON', 'Pre-trip inspection')],
    [6.1, 0, { type: 'tripDetails', ...trip }],
    [6.5, 0, draftStatus('D')],
    [7.5, 58, { type: 'intermediate' }],
    [8.5, 62, { type: 'intermediate' }],
    [9.5, 61, { type: 'intermediate' }],
    [10, 29, draftStatus('OFF', 'Fuel, lunch at the café')],
    [11, 0, draftStatus('D')],
    [12, 60, { type: 'intermediate' }],
    [13, 63, { type: 'intermediate' }],
    [13.5, 27, draftStatus('ON', 'Unloading')],
    [15, 0, draftStatus('OFF')],
    [15, 0, { type: 'engine', action: 'shutDown' }],
  ];
}

const PERSONAL_CONVEYANCE_STEPS: Step[] = [
  [17, 0, { type: 'engine', action: 'powerUp' }],
  [17.1, 0, { ...draftStatus('OFF', 'To the motel'), specialCategory: 'PC' }],
  [17.5, 9, draftStatus('OFF')],
  [17.6, 0, { type: 'engine', action: 'shutDown' }],
];

const MALFUNCTION_STEPS: Step[] = [
  [16, 0, { type: 'malfunction', code: 'T', isActive: true }],
  [16.5, 0, draftStatus('SB')],
  [17, 0, { type: 'malfunction', code: 'T', isActive: false }],
];

const UNIDENTIFIED_STEPS: Step[] = [
  [20, 0, { type: 'engine', action: 'powerUp' }],
  [20.1, 0, draftStatus('D')],
  [20.3, 4, { type: 'status', status: 'ON' }],
  [20.4, 0, { type: 'engine', action: 'shutDown' }],
];

function runSteps(
  recorder: LogRecorder,
  date: IsoDate,
  steps: Step[],
  record = recorder.record,
): void {
  for (const [hour, miles, draft] of steps) {
    if (getHourMs(date, hour) > TEST_START_MS) return;
    recorder.advanceTo(getHourMs(date, hour), miles);
    record(draft);
  }
}

function draftCertification(recorder: LogRecorder, date: IsoDate): EventDraft {
  const dayIndex = getDayIndex(getHourMs(date, 12), DRIVER.timezone);
  const day = listCertificationDays(recorder.getRecentLog(), dayIndex, DRIVER.timezone).at(-1);
  const recordIds = day?.recordIds ?? [];
  return { type: 'certification', origin: 'driver', date, recordIds, signature: null };
}

/** Moves the previous day's pre-trip inspection 15 minutes earlier, and certifies that day again. */
function editPreviousDay(recorder: LogRecorder, date: IsoDate): void {
  const previousDate = addDaysToIsoDate(date, -1);
  const original = filterEvents(recorder.events, 'status').find(
    ({ startAt }) => startAt === getHourMs(previousDate, 6),
  );
  if (!original) throw new Error(`No shift starts on ${previousDate}`);
  recorder.record({
    ...copyEventFields(original),
    ...draftStatus('ON', 'Started the inspection earlier'),
    startAt: getHourMs(previousDate, 5.75),
    editedFrom: original.id,
    isBackdated: true,
  });
  recorder.record(draftCertification(recorder, previousDate));
}

function claimLastDrive(recorder: LogRecorder): void {
  const { deviceLog, driverLog } = recorder.getSource();
  const recordId = deviceLog.drivingIntervals.at(-1)?.recordId ?? '';
  const answer = { recordId, isAccepted: true, note: 'Forgot to sign in' };
  draftClaim(answer, deviceLog, driverLog, recorder.generateId()).forEach(recorder.record);
}

/**
 * Simulates `dayCount` days of work that end at `TEST_START_MS`. The last 8 have an edit with a
 * recertification, personal conveyance, a malfunction, and two unidentified drives, one claimed.
 */
export function simulateLog(dayCount: number): LogRecorder {
  const recorder = createLogRecorder(DRIVER);
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = addDaysToIsoDate(TODAY, -daysAgo);
    runSteps(recorder, date, listShiftSteps(date));
    if (daysAgo === 6) runSteps(recorder, date, PERSONAL_CONVEYANCE_STEPS);
    if (daysAgo === 5) runSteps(recorder, date, MALFUNCTION_STEPS);
    if (daysAgo === 4) editPreviousDay(recorder, date);
    if (daysAgo === 2) claimLastDrive(recorder);
    runSteps(recorder, date, [
      [18, 0, draftCertification(recorder, date)],
      [18, 0, { type: 'session', action: 'logout' }],
    ]);
    if (daysAgo === 3 || daysAgo === 1) {
      runSteps(recorder, date, UNIDENTIFIED_STEPS, recorder.recordUnidentified);
    }
  }
  recorder.advanceTo(TEST_START_MS);
  return recorder;
}
