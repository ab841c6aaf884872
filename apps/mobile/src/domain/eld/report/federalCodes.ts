// The codes of 49 CFR 395 subpart B, appendix A, tables 6 to 9.
import {
  filterEvents,
  type LogEvent,
  type RecordOrigin,
  type RecordStatus,
  type ResolvedEvent,
} from '../events';

export const RECORD_STATUS_CODES: Record<RecordStatus, number> = {
  active: 1,
  changed: 2,
  requested: 3,
  rejected: 4,
};

export const RECORD_ORIGIN_CODES: Record<RecordOrigin, number> = {
  auto: 1,
  driver: 2,
  fleet: 3,
  unidentified: 4,
};

const DUTY_STATUS_CODES = { OFF: 1, SB: 2, D: 3, ON: 4 };
const SPECIAL_CATEGORY_CODES = { cleared: 0, PC: 1, YM: 2 };
const MAX_CERTIFICATION_CODE = 9;

const EVENT_TYPE_CODES = {
  status: 1,
  intermediate: 2,
  specialCategory: 3,
  certification: 4,
  session: 5,
  engine: 6,
  malfunction: 7,
  diagnostic: 7,
};

type FederalType = keyof typeof EVENT_TYPE_CODES;

/** An event of one of the seven federal types, with its codes. */
export type FederalEvent<Type extends FederalType = FederalType> = ResolvedEvent<Type> & {
  eventType: number;
  eventCode: number;
};

function getEventCode(
  event: LogEvent<FederalType>,
  certifications: readonly LogEvent<'certification'>[],
): number {
  switch (event.type) {
    case 'status':
      return DUTY_STATUS_CODES[event.status];
    case 'intermediate':
      return event.isReducedPrecision ? 2 : 1;
    case 'specialCategory':
      return SPECIAL_CATEGORY_CODES[event.specialCategory ?? 'cleared'];
    case 'certification': {
      const index = certifications
        .filter(({ date }) => date === event.date)
        .findIndex(({ id }) => id === event.id);
      return Math.min(index + 1, MAX_CERTIFICATION_CODE);
    }
    case 'session':
      return event.action === 'login' ? 1 : 2;
    case 'engine':
      return (event.action === 'powerUp' ? 1 : 3) + Number(event.isReducedPrecision);
    case 'malfunction':
      return event.isActive ? 1 : 2;
    case 'diagnostic':
      return event.isActive ? 3 : 4;
  }
}

/** Keeps the order of `sortedEvents`, and drops the app's own types, such as trip details. */
export function listFederalEvents(sortedEvents: readonly ResolvedEvent[]): FederalEvent[] {
  const certifications = filterEvents(sortedEvents, 'certification');
  return sortedEvents
    .filter((event): event is ResolvedEvent<FederalType> => event.type in EVENT_TYPE_CODES)
    .map((event) => ({
      ...event,
      eventType: EVENT_TYPE_CODES[event.type],
      eventCode: getEventCode(event, certifications),
    }));
}

/** True for the types that make up the record of duty status: 1, 2 and 3. */
export function isDutyEvent({ eventType }: FederalEvent): boolean {
  return eventType <= EVENT_TYPE_CODES.specialCategory;
}

export function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

export function formatSequenceId({ sequenceId }: LogEvent): string {
  return formatHex(sequenceId, 4);
}
