import type { CycleRule } from '../driver';
import type { DutyStatus, SpecialCategory } from '../eld/events';

/** The part of a duty record that the rules read. It lasts until the next one starts. */
export interface DutyStatusChange {
  status: DutyStatus;
  /** Epoch milliseconds. */
  startAt: number;
  specialCategory?: SpecialCategory | null;
  /** Claims the adverse driving conditions exception for the shift that holds the record. */
  hasAdverseConditions?: boolean;
}

/** All time before the first record counts as off duty. */
export interface DutyHistory {
  dutyRecords: readonly DutyStatusChange[];
  /** IANA time zone of the home terminal. */
  timezone: string;
  cycleRule: CycleRule;
}

export function isRestStatus(status: DutyStatus): boolean {
  return status === 'OFF' || status === 'SB';
}
