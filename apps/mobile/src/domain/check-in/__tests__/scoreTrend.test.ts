import { addDaysToIsoDate } from '../../timeZone';
import { buildScoreTrend, getAxisMinimum, getScoreChange } from '../scoreTrend';

const TODAY = '2027-01-08';

function buildTrend(scoresByDaysAgo: Partial<Record<number, number>>) {
  const scores = Object.entries(scoresByDaysAgo).map(([daysAgo, score]) => ({
    date: addDaysToIsoDate(TODAY, -Number(daysAgo)),
    score: score!,
    eventCount: 0,
  }));
  return buildScoreTrend(scores, TODAY);
}

it.each([
  { change: 'fall', today: '2027-01-08', firstDate: '2026-10-11' },
  { change: 'spring', today: '2027-04-01', firstDate: '2027-01-02' },
])('has 90 distinct days across the $change clock change', ({ today, firstDate }) => {
  const dates = buildScoreTrend([], today).map(({ date }) => date);

  expect([dates[0], dates.at(-1), new Set(dates).size]).toEqual([firstDate, today, 90]);
});

it('distinguishes a score of 0 from a missing day', () => {
  const days = buildTrend({ 0: 0 });

  expect(days.slice(-2).map(({ score }) => score)).toEqual([null, 0]);
});

it('omits scores outside the range', () => {
  const days = buildTrend({ 90: 10, 89: 20, [-1]: 30 });

  expect(days.flatMap(({ score }) => score ?? [])).toEqual([20]);
});

it.each([
  { title: 'averages scored days only', scores: { 0: 90, 29: 80, 30: 80 }, expected: 5 },
  { title: 'counts a score of 0', scores: { 0: 0, 1: 100, 59: 80 }, expected: -30 },
  { title: 'is null without a previous score', scores: { 0: 90, 60: 80 }, expected: null },
  { title: 'is null without a recent score', scores: { 30: 80 }, expected: null },
])('the score change $title', ({ scores, expected }) => {
  expect(getScoreChange(buildTrend(scores))).toBe(expected);
});

it.each([
  [100, 60],
  [61, 60],
  [60, 40],
  [0, 0],
])('with a lowest score of %d the axis starts at %d', (score, expected) => {
  expect(getAxisMinimum(buildTrend({ 0: score }))).toBe(expected);
});
