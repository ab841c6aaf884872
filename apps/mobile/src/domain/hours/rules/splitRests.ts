import { SPLIT_MIN_REST_MS, SPLIT_MIN_SLEEPER_MS, SPLIT_MIN_TOTAL_MS } from '../limits';
import type { Rest } from './workPeriods';

/** The part of a rest that counts toward a split, and that the split excludes from the window. */
export interface SplitRest {
  endMs: number;
  durationMs: number;
  /** It is entirely SB and lasts at least 7 h. Every split needs one such rest. */
  isLong: boolean;
}

/**
 * Lists the ways in which `rest` can count toward a split, longest first. 49 CFR 395.1(g)(1)(ii)
 * does not say whether OFF time that adjoins the long rest belongs to it. In the stricter reading,
 * applied here, it does not, so a mixed rest counts in full only as the short rest.
 */
export function listSplitRests({ startMs, durationMs, longSleeper }: Rest): SplitRest[] {
  if (durationMs < SPLIT_MIN_REST_MS) return [];
  const wholeRest = { endMs: startMs + durationMs, durationMs, isLong: false };
  if (!longSleeper) return [wholeRest];

  const sleeperMs = longSleeper.endMs - longSleeper.startMs;
  const longRest = { endMs: longSleeper.endMs, durationMs: sleeperMs, isLong: true };
  return sleeperMs === durationMs ? [longRest] : [wholeRest, longRest];
}

/** Returns the minimum length of the second rest. It must be SB unless `firstRest` is long. */
export function getMinSecondRestMs(firstRest: SplitRest): number {
  return Math.max(
    SPLIT_MIN_TOTAL_MS - firstRest.durationMs,
    firstRest.isLong ? SPLIT_MIN_REST_MS : SPLIT_MIN_SLEEPER_MS,
  );
}

export function canPairRests(first: SplitRest, second: SplitRest): boolean {
  return (first.isLong || second.isLong) && second.durationMs >= getMinSecondRestMs(first);
}
