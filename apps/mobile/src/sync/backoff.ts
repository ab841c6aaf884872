import { millisecondsInMinute } from 'date-fns/constants';

const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 5 * millisecondsInMinute;

/**
 * Exponential backoff after `failureCount` earlier failures. Jitter of up to half the delay keeps
 * phones from retrying simultaneously after an outage.
 */
export function getRetryDelayMs(failureCount: number, maxDelayMs = MAX_RETRY_DELAY_MS): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return Math.round(delayMs * (1 - Math.random() / 2));
}
