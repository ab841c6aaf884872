import { getDateOfDay } from '../logDays';
import type { IsoDate } from '../timeZone';
import type { HoursOfService } from './hoursOfService';

const RECAP_DAY_COUNT = 7;

interface RecapDay {
  /** The hours return at the start of this log day. */
  date: IsoDate;
  returningMs: number;
}

/** Lists the on-duty time that leaves the cycle on each of the next 7 log days. */
export function listRecapDays({ cycleDays }: HoursOfService): RecapDay[] {
  const { dayIndex, previousDaysMs, todayMs } = cycleDays;
  return [...previousDaysMs, todayMs]
    .slice(0, RECAP_DAY_COUNT)
    .map((returningMs, index) => ({ date: getDateOfDay(dayIndex + 1 + index), returningMs }));
}
