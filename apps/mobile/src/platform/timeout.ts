import type { Clock } from './clock';

/** Settles as `promise` does, or resolves to null after `timeoutMs`. */
export function applyTimeout<T>(
  clock: Clock,
  timeoutMs: number,
  promise: Promise<T>,
): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(() => resolve(null), timeoutMs);
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
