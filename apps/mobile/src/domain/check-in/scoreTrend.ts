import { getTrailingRange, listDates, type DateRange } from '../dateRange';
import type { IsoDate } from '../timeZone';

export const TREND_DAY_COUNT = 90;
export const COMPARISON_DAY_COUNT = 30;

export interface DailyScore {
  date: IsoDate;
  score: number;
  eventCount: number;
}

/** A day without data has a null `score`, which is distinct from a score of 0. */
export type TrendDay = DailyScore | { date: IsoDate; score: null };

export function hasScore(day: TrendDay): day is DailyScore {
  return day.score !== null;
}

export function getTrendRange(today: IsoDate): DateRange {
  return getTrailingRange(today, TREND_DAY_COUNT);
}

/** Returns one item for each day of the trend range, oldest first. */
export function buildScoreTrend(scores: DailyScore[], today: IsoDate): TrendDay[] {
  const scoresByDate = new Map(scores.map((score) => [score.date, score]));
  return listDates(getTrendRange(today)).map(
    (date) => scoresByDate.get(date) ?? { date, score: null },
  );
}

/** True when neither adjacent day has a score, so that no line segment reaches `index`. */
export function isIsolatedDay(days: TrendDay[], index: number): boolean {
  return [days[index - 1], days[index + 1]].every((day) => !day || !hasScore(day));
}

function getAverageScore(days: TrendDay[]): number | null {
  const scoredDays = days.filter(hasScore);
  if (scoredDays.length === 0) return null;
  return scoredDays.reduce((sum, { score }) => sum + score, 0) / scoredDays.length;
}

/**
 * The average of the last 30 days minus that of the 30 days before, in whole points.
 * Null when either period has no score.
 */
export function getScoreChange(days: TrendDay[]): number | null {
  const recent = getAverageScore(days.slice(-COMPARISON_DAY_COUNT));
  const previous = getAverageScore(days.slice(-2 * COMPARISON_DAY_COUNT, -COMPARISON_DAY_COUNT));
  return recent === null || previous === null ? null : Math.round(recent - previous);
}

/** The lower end of the score axis: a multiple of 20 below every score, and at most 60. */
export function getAxisMinimum(days: TrendDay[]): number {
  const lowestScore = Math.min(...days.filter(hasScore).map(({ score }) => score));
  return Math.max(0, Math.min(60, Math.floor((lowestScore - 1) / 20) * 20));
}

export function formatScore(score: number): string {
  return String(Math.round(score));
}
