import type { Clock } from './clock';

/** A timer with at most one pending callback. */
interface RestartableTimer {
  /** Cancels the pending callback, and schedules `callback` after `delayMs`. */
  restart(callback: () => void, delayMs: number): void;
  cancel(): void;
}

export function createRestartableTimer(clock: Clock): RestartableTimer {
  let cancelTimer: (() => void) | undefined;

  return {
    restart(callback, delayMs) {
      cancelTimer?.();
      cancelTimer = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelTimer?.(),
  };
}
