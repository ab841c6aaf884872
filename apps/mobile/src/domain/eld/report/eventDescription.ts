import { FAULT_NAMES } from '../../recorder/faults';
import { formatIsoDate } from '../../timeZone';
import type { RecordOrigin, RecordStatus } from '../events';
import { DUTY_STATUS_LABELS, SPECIAL_CATEGORY_LABELS } from '../labels';
import { formatSequenceId, isDutyEvent, type FederalEvent } from './federalCodes';

const RECORD_STATUS_LABELS: Record<RecordStatus, string> = {
  active: 'Active',
  changed: 'Inactive, changed',
  requested: 'Inactive, change requested',
  rejected: 'Inactive, change rejected',
};

const RECORD_ORIGIN_LABELS: Record<RecordOrigin, string> = {
  auto: 'Automatic',
  driver: 'By driver',
  fleet: 'By carrier',
  unidentified: 'Assumed from unidentified',
};

/** Empty for an unknown value. */
export function formatMiles(miles: number | null): string {
  return miles === null ? '' : `${Math.floor(miles).toLocaleString('en-US')} mi`;
}

/** Empty for an unknown value. */
export function formatEngineHours(hours: number | null): string {
  const options = { minimumFractionDigits: 1, maximumFractionDigits: 1 };
  return hours === null ? '' : `${hours.toLocaleString('en-US', options)} h`;
}

export function getEventTitle(event: FederalEvent): string {
  switch (event.type) {
    case 'status':
      return DUTY_STATUS_LABELS[event.status];
    case 'intermediate':
      return 'Intermediate log';
    case 'specialCategory':
      return event.specialCategory
        ? `${SPECIAL_CATEGORY_LABELS[event.specialCategory]} started`
        : 'PC or YM ended';
    case 'certification':
      return `${event.eventCode === 1 ? 'Certified' : 'Recertified'} ${formatIsoDate(event.date, 'MMM d')}`;
    case 'session':
      return event.action === 'login' ? 'Login' : 'Logout';
    case 'engine':
      return event.action === 'powerUp' ? 'Engine power-up' : 'Engine shut-down';
    case 'malfunction':
    case 'diagnostic': {
      const state = event.isActive ? 'logged' : 'cleared';
      return `${FAULT_NAMES[event.code]} ${event.type} (${event.code}) ${state}`;
    }
  }
}

/** The lines of an event row that an officer compares with the output file. */
export function listEventDetails(event: FederalEvent): string[] {
  // Appendix A, 4.8.1.3 shows the username as the origin of a login or logout.
  const origin = event.type === 'session' ? event.eldUsername : RECORD_ORIGIN_LABELS[event.origin];
  const sequence = `Seq ${formatSequenceId(event)}`;
  if (!isDutyEvent(event)) return [`${sequence} · ${origin}`];

  const sincePowerUp = [
    formatMiles(event.milesSincePowerUp),
    formatEngineHours(event.engineHoursSincePowerUp),
  ].filter(Boolean);
  const codes = `Type ${event.eventType}, code ${event.eventCode}`;
  return [
    sincePowerUp.length > 0 ? `${origin} · ${sincePowerUp.join(', ')} since power-up` : origin,
    `${sequence} · ${codes} · ${RECORD_STATUS_LABELS[event.recordStatus]}`,
  ];
}
