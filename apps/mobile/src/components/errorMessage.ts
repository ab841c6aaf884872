import { ApiError, isDeactivationError, NetworkError } from '../api/errors';
import { IncompleteLogError } from '../domain/eld/report/logReport';

/** Tells the driver what went wrong and what to do next. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof NetworkError) {
    return error.isTimeout
      ? 'This is taking too long. Check your signal and try again.'
      : 'Can’t reach Mileward. Check your signal and try again.';
  }
  if (isDeactivationError(error)) return 'This account is turned off. Ask your fleet about it.';
  if (error instanceof ApiError) {
    if (error.status === 401) return 'Your sign-in has expired. Enter your password to continue.';
    if (error.status === 429) return 'Too many tries. Wait a minute and try again.';
    return 'Mileward is having trouble. Try again in a moment.';
  }
  if (error instanceof IncompleteLogError) {
    return 'This phone may not have all your records. Ask your fleet for the full log.';
  }
  return 'Something went wrong on this phone. Check that it has free storage and try again.';
}
