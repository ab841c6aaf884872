export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Friday, January 8, 2027, 2:12 PM in the test driver's time zone. */
export const TEST_START_MS = Date.parse('2027-01-08T14:12:00-06:00');
