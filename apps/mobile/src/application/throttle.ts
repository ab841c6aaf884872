import type { Clock } from '../platform/clock';

/**
 * Returns a function that runs `task` unless it already started within `intervalMs`. It uses no
 * timer, so it also works in Android's background.
 */
export function throttleTask<Arguments extends unknown[]>(
  clock: Clock,
  intervalMs: number,
  task: (...args: Arguments) => Promise<void>,
): (...args: Arguments) => Promise<void> {
  let startedAtMs = -Infinity;
  return async (...args) => {
    if (Math.abs(clock.getNowMs() - startedAtMs) < intervalMs) return;
    startedAtMs = clock.getNowMs();
    await task(...args);
  };
}
