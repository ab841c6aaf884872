import { getIsoDate, type IsoDate } from '../../domain/timeZone';
import { useDriver } from '../useDriver';
import { useNowMs } from '../useNowMs';

/** The current date in the driver's time zone. */
export function useToday(): IsoDate {
  return getIsoDate(useNowMs(60_000), useDriver().timezone);
}
