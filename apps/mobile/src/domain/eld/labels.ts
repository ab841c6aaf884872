import type { DutyStatus, SpecialCategory } from './events';

export const DUTY_STATUS_LABELS: Record<DutyStatus, string> = {
  OFF: 'Off Duty',
  SB: 'Sleeper',
  ON: 'On Duty',
  D: 'Driving',
};

export const SPECIAL_CATEGORY_LABELS: Record<SpecialCategory, string> = {
  PC: 'Personal conveyance',
  YM: 'Yard move',
};

export function getStatusLabel(entry: {
  status: DutyStatus;
  specialCategory: SpecialCategory | null;
}): string {
  return entry.specialCategory
    ? SPECIAL_CATEGORY_LABELS[entry.specialCategory]
    : DUTY_STATUS_LABELS[entry.status];
}
