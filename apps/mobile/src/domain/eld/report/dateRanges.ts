import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { addDaysToIsoDate, type IsoDate } from '../../timeZone';

const ROADSIDE_DAY_COUNT = 8;
const RETENTION_MONTH_COUNT = 6;

/** Both ends are included. */
export interface DateRange {
  fromDate: IsoDate;
  toDate: IsoDate;
}

/** Today and the previous 7 days (appendix A, 4.9.1), oldest first. */
export function listRoadsideDates(today: IsoDate): IsoDate[] {
  const { fromDate } = getRoadsideRange(today);
  return Array.from({ length: ROADSIDE_DAY_COUNT }, (_, index) =>
    addDaysToIsoDate(fromDate, index),
  );
}

export function getRoadsideRange(today: IsoDate): DateRange {
  return { fromDate: addDaysToIsoDate(today, 1 - ROADSIDE_DAY_COUNT), toDate: today };
}

/** The days of which a driver or an auditor can ask for a copy (appendix A, 4.9.2). */
export function getRetentionRange(today: IsoDate): DateRange {
  const firstDay = subMonths(parseISO(today), RETENTION_MONTH_COUNT);
  return { fromDate: formatISO(firstDay, { representation: 'date' }), toDate: today };
}
