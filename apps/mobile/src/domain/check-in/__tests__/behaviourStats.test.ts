import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { addDaysToIsoDate } from '../../timeZone';
import { getBehaviourTotal, listBehaviourTotals, listWeeklyCounts } from '../behaviourStats';
import { getTrendRange } from '../scoreTrend';

const STATS = {
  from: '2026-10-28',
  to: '2026-11-10',
  stats: [
    { behaviour: 'hard_braking', windowStart: '2026-11-01', count: 1, totalDurationSec: 8 },
    { behaviour: 'speeding', windowStart: '2026-10-25', count: 2, totalDurationSec: 30 },
    { behaviour: 'speeding', windowStart: '2026-11-08', count: 1, totalDurationSec: 15 },
  ],
};

it('sums the weeks of each behaviour, most frequent first', () => {
  expect(listBehaviourTotals(STATS)).toEqual([
    { behaviour: 'speeding', count: 3, totalDurationSec: 45 },
    { behaviour: 'hard_braking', count: 1, totalDurationSec: 8 },
  ]);
});

it('lists an empty week that starts on the day of a clock change', () => {
  expect(listWeeklyCounts(STATS, 'speeding')).toEqual([
    { windowStart: '2026-10-25', count: 2 },
    { windowStart: '2026-11-01', count: 0 },
    { windowStart: '2026-11-08', count: 1 },
  ]);
});

it('has weekly counts that sum to the total, whichever day the range ends on', () => {
  const dayOfYear = fc.integer({ min: 0, max: 364 });
  const eventDayIndexes = fc.array(fc.integer({ min: 0, max: 89 }));

  const property = fc.property(dayOfYear, eventDayIndexes, (todayIndex, dayIndexes) => {
    const range = getTrendRange(addDaysToIsoDate('2027-01-01', todayIndex));
    const dates = dayIndexes.map((dayIndex) => addDaysToIsoDate(range.from, dayIndex));
    const sundays = new Set(dates.map((date) => addDaysToIsoDate(date, -getDay(parseISO(date)))));
    const stats = [...sundays].map((windowStart) => ({
      behaviour: 'speeding',
      windowStart,
      count: 1,
      totalDurationSec: 1,
    }));

    const weeks = listWeeklyCounts({ ...range, stats }, 'speeding');

    const weeklySum = weeks.reduce((sum, { count }) => sum + count, 0);
    expect(weeklySum).toBe(getBehaviourTotal({ ...range, stats }, 'speeding').count);
  });

  fc.assert(property, { seed: 1 });
});
