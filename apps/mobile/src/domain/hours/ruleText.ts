import type { HoursRule } from './limits';

export const VIOLATION_TITLES: Record<HoursRule, string> = {
  DRIVE_11: 'Drove past the driving limit',
  WINDOW_14: 'Drove past the duty window',
  BREAK_30: 'Drove without a 30-minute break',
  CYCLE: 'Drove past the cycle limit',
};
