import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { CycleRule } from '../driver';

export type HoursRule = 'DRIVE_11' | 'WINDOW_14' | 'BREAK_30' | 'CYCLE';

// 49 CFR 395.3(a)
export const DRIVE_LIMIT_MS = hoursToMilliseconds(11);
export const WINDOW_LIMIT_MS = hoursToMilliseconds(14);
export const RESET_MS = hoursToMilliseconds(10);
export const DRIVING_BEFORE_BREAK_MS = hoursToMilliseconds(8);
export const BREAK_MS = minutesToMilliseconds(30);

// 49 CFR 395.3(b) and (c)
export const CYCLES: Record<CycleRule, { limitMs: number; dayCount: number }> = {
  '70/8': { limitMs: hoursToMilliseconds(70), dayCount: 8 },
  '60/7': { limitMs: hoursToMilliseconds(60), dayCount: 7 },
};
export const RESTART_MS = hoursToMilliseconds(34);

// 49 CFR 395.1(g)(1)(ii)
export const SPLIT_MIN_REST_MS = hoursToMilliseconds(2);
export const SPLIT_MIN_SLEEPER_MS = hoursToMilliseconds(7);
export const SPLIT_MIN_TOTAL_MS = hoursToMilliseconds(10);

// 49 CFR 395.1(b)(1)
export const ADVERSE_EXTENSION_MS = hoursToMilliseconds(2);
