import { millisecondsToHours } from 'date-fns/millisecondsToHours';

import type { HoursRule } from '../limits';
import { getMinSecondRestMs, type SplitRest } from '../rules/splitRests';
import { formatSpokenDuration, roundUpToMinute } from './durationText';

export const TIMER_LABELS: Record<HoursRule, string> = {
  DRIVE_11: 'Drive left',
  WINDOW_14: 'Window left',
  BREAK_30: 'Break due in',
  CYCLE: 'Cycle left',
};

export const VIOLATION_TITLES: Record<HoursRule, string> = {
  DRIVE_11: 'Drove past the driving limit',
  WINDOW_14: 'Drove past the duty window',
  BREAK_30: 'Drove without a 30-minute break',
  CYCLE: 'Drove past the cycle limit',
};

const LIMIT_NOUNS = { DRIVE_11: 'limit', WINDOW_14: 'window', CYCLE: 'cycle' };

/** For example "11-hour limit", or "13-hour limit" in adverse driving conditions. */
export function getLimitName({ rule, limitMs }: { rule: HoursRule; limitMs: number }): string {
  return rule === 'BREAK_30'
    ? '30-minute break'
    : `${millisecondsToHours(limitMs)}-hour ${LIMIT_NOUNS[rule]}`;
}

/** For example "2 hours of rest" or "8 hours in the sleeper". */
export function describeSecondRest(firstRest: SplitRest): string {
  const durationText = formatSpokenDuration(roundUpToMinute(getMinSecondRestMs(firstRest)));
  return `${durationText} ${firstRest.isLong ? 'of rest' : 'in the sleeper'}`;
}
