import { addDaysToIsoDate, type IsoDate } from './timeZone';

/** Both ends are inclusive. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

/** The range of `dayCount` days that ends on `lastDate`. */
export function getTrailingRange(lastDate: IsoDate, dayCount: number): DateRange {
  return { from: addDaysToIsoDate(lastDate, 1 - dayCount), to: lastDate };
}

export function containsDate({ from, to }: DateRange, date: IsoDate): boolean {
  return from <= date && date <= to;
}

/** Oldest first. */
export function listDates({ from, to }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  for (let date = from; date <= to; date = addDaysToIsoDate(date, 1)) dates.push(date);
  return dates;
}
