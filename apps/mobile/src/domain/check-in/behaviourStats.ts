import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { DateRange } from '../dateRange';
import type { IsoDate } from '../timeZone';

export interface BehaviourTotal {
  behaviour: string;
  count: number;
  totalDurationSec: number;
}

export interface WeeklyCount {
  /** A Sunday. */
  windowStart: IsoDate;
  count: number;
}

/** `stats` has no item for a week without events. */
export interface BehaviourStats extends DateRange {
  stats: (BehaviourTotal & WeeklyCount)[];
}

export function getBehaviourTotal({ stats }: BehaviourStats, behaviour: string): BehaviourTotal {
  const weeks = stats.filter((stat) => stat.behaviour === behaviour);
  return {
    behaviour,
    count: weeks.reduce((sum, week) => sum + week.count, 0),
    totalDurationSec: weeks.reduce((sum, week) => sum + week.totalDurationSec, 0),
  };
}

/** The most frequent behaviour comes first. */
export function listBehaviourTotals(behaviourStats: BehaviourStats): BehaviourTotal[] {
  const behaviours = new Set(behaviourStats.stats.map(({ behaviour }) => behaviour));
  return [...behaviours]
    .map((behaviour) => getBehaviourTotal(behaviourStats, behaviour))
    .sort((first, second) => second.count - first.count);
}

/** Returns every week that overlaps the range, oldest first, including those without events. */
export function listWeeklyCounts(
  { from, to, stats }: BehaviourStats,
  behaviour: string,
): WeeklyCount[] {
  return eachWeekOfInterval({ start: parseISO(from), end: parseISO(to) }).map((sunday) => {
    const windowStart = formatISO(sunday, { representation: 'date' });
    const week = stats.find(
      (stat) => stat.behaviour === behaviour && stat.windowStart === windowStart,
    );
    return { windowStart, count: week?.count ?? 0 };
  });
}
