import { countRecordsUntil } from '../hours/dayLog';
import { getDateOfDay, getDayIndex, getDayStartMs, type DayIndex } from '../logDays';
import { containsInstant, type Period } from '../period';
import type { IsoDate } from '../timeZone';
import { filterEvents, type LogEvent, type LogUser } from './events';
import { getTripDetails, type ResolvedLog } from './log';
import { listEntriesInPeriod } from './timeline';

// 49 CFR 395 subpart B, appendix A, 4.3.2.3.
export const CERTIFICATION_STATEMENT =
  'I hereby certify that my data entries and my record of duty status for this 24-hour period are true and correct.';

/** How many days before today a driver can still certify. */
export const CERTIFIABLE_DAY_COUNT = 30;

/** `changed` is a day whose records differ from those that the driver certified. */
export type CertificationStatus = 'uncertified' | 'certified' | 'changed';

export interface DayCertification extends Period {
  date: IsoDate;
  isToday: boolean;
  status: CertificationStatus;
  /** The instant of the latest signature, also if the day has changed since. */
  certifiedAt: number | null;
  /** What a certification covers: the status carried into the day, and the day's active entries. */
  recordIds: string[];
}

export type TripField = 'trailer' | 'shippingDocument';

function getCertificationStatus(
  recordIds: readonly string[],
  certifications: readonly LogEvent<'certification'>[],
): CertificationStatus {
  if (certifications.length === 0) return 'uncertified';
  const isCovered = certifications.some(
    (certification) =>
      certification.recordIds.length === recordIds.length &&
      recordIds.every((id) => certification.recordIds.includes(id)),
  );
  return isCovered ? 'certified' : 'changed';
}

/** Lists the certifiable days since the driver's first record, oldest first, ending with today. */
export function listCertificationDays(
  log: ResolvedLog,
  todayIndex: DayIndex,
  timezone: string,
): DayCertification[] {
  const [firstEntry] = log.timeline;
  if (!firstEntry) return [];
  const certifications = filterEvents(log.events, 'certification');
  const records = log.events.filter(
    ({ type, recordStatus }) =>
      recordStatus === 'active' && (type === 'status' || type === 'tripDetails'),
  );
  const firstIndex = Math.max(
    getDayIndex(firstEntry.startAt, timezone),
    todayIndex - CERTIFIABLE_DAY_COUNT,
  );

  const days: DayCertification[] = [];
  for (let dayIndex = firstIndex; dayIndex <= todayIndex; dayIndex += 1) {
    const date = getDateOfDay(dayIndex);
    const startMs = getDayStartMs(dayIndex, timezone);
    const endMs = getDayStartMs(dayIndex + 1, timezone);
    const carriedId = log.timeline[countRecordsUntil(log.timeline, startMs) - 1]?.record.id;
    const recordIds = records
      .filter(({ id, startAt }) => id === carriedId || containsInstant({ startMs, endMs }, startAt))
      .map(({ id }) => id);
    const dayCertifications = certifications.filter((certification) => certification.date === date);
    days.push({
      date,
      startMs,
      endMs,
      isToday: dayIndex === todayIndex,
      status: getCertificationStatus(recordIds, dayCertifications),
      certifiedAt: dayCertifications.at(-1)?.startAt ?? null,
      recordIds,
    });
  }
  return days;
}

/** The trip details in effect at any time of the day, as one entry per field. */
export function collectTripDetails(
  log: ResolvedLog,
  { startMs, endMs }: Period,
): { trailerNumbers: string[]; shippingDocuments: string[]; coDrivers: LogUser[] } {
  const trips = [
    getTripDetails(log, startMs),
    ...filterEvents(log.events, 'tripDetails').filter(
      ({ startAt }) => startMs < startAt && startAt < endMs,
    ),
  ];
  const coDrivers = trips.flatMap(({ coDriver }) => coDriver ?? []);
  return {
    trailerNumbers: [...new Set(trips.flatMap(({ trailerNumbers }) => trailerNumbers))],
    shippingDocuments: [
      ...new Set(trips.flatMap(({ shippingDocument }) => shippingDocument || [])),
    ],
    coDrivers: [...new Map(coDrivers.map((user) => [user.eldUsername, user])).values()],
  };
}

/** 49 CFR 395.8(d) asks for these fields. A day without driving needs neither. */
export function findMissingTripFields(log: ResolvedLog, day: DayCertification): TripField[] {
  const hasDriving = listEntriesInPeriod(log.timeline, day).some(({ status }) => status === 'D');
  if (!hasDriving) return [];
  const { trailerNumbers, shippingDocuments } = collectTripDetails(log, day);
  const missingFields: TripField[] = [];
  if (trailerNumbers.length === 0) missingFields.push('trailer');
  if (shippingDocuments.length === 0) missingFields.push('shippingDocument');
  return missingFields;
}
