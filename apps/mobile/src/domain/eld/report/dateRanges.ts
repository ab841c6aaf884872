import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';

import { getTrailingRange, listDates, type DateRange } from '../../dateRange';
import type { IsoDate } from '../../timeZone';

const ROADSIDE_DAY_COUNT = 8;
const RETENTION_MONTH_COUNT = 6;

/** Today and the previous 7 days (appendix A, 4.9.1), oldest first. */
export function listRoadsideDates(today: IsoDate): IsoDate[] {
  return listDates(getRoadsideRange(today));
}

export function getRoadsideRange(today: IsoDate): DateRange {
  return getTrailingRange(today, ROADSIDE_DAY_COUNT);
}

/** The days of which a driver or an auditor can ask for a copy (appendix A, 4.9.2). */
export function getRetentionRange(today: IsoDate): DateRange {
  const firstDay = subMonths(parseISO(today), RETENTION_MONTH_COUNT);
  return { from: formatISO(firstDay, { representation: 'date' }), to: today };
}
