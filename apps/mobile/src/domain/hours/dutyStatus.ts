import type { CycleRule } from '../driver';

/** In the row order of the federal graph grid. */
export const DUTY_STATUSES = ['OFF', 'SB', 'D', 'ON'] as const;

export type DutyStatus = (typeof DUTY_STATUSES)[number];

/** Personal conveyance, whose status is OFF, or yard move, whose status is ON. */
export type SpecialCategory = 'PC' | 'YM';

export const DUTY_STATUS_LABELS: Record<DutyStatus, string> = {
  OFF: 'Off Duty',
  SB: 'Sleeper',
  D: 'Driving',
  ON: 'On Duty',
};

export const SPECIAL_CATEGORY_LABELS: Record<SpecialCategory, string> = {
  PC: 'Personal conveyance',
  YM: 'Yard move',
};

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
