import { Mutex } from 'async-mutex';

import type { Core } from '../core';
import { throttleTask } from '../throttle';

const POSTPONE_INTERVAL_MS = 10_000;
const NOTIFICATION = {
  id: 'drive-watchdog',
  title: 'Hazard alerts have stopped',
  body: 'Mileward is not getting your location. Open it when it is safe.',
  delayMs: 60_000,
};

/**
 * A notification that is kept about a minute ahead. When fixes stop, Android runs no JavaScript in
 * the background, so only the system can then tell the driver.
 */
interface Watchdog {
  postpone(): Promise<void>;
  cancel(): Promise<void>;
  hasStarted(): boolean;
  hasFired(): boolean;
}

export function createWatchdog({ services, voiceQueue }: Core): Watchdog {
  const { clock, notifications } = services;
  const mutex = new Mutex();
  let firesAtMs: number | null = null;
  const hasFired = (): boolean => firesAtMs !== null && clock.getNowMs() >= firesAtMs;

  function rescheduleNotification(): Promise<void> {
    // The first call can find a notification that fired after an earlier process died.
    const mayBeShown = firesAtMs === null || hasFired();
    firesAtMs = clock.getNowMs() + NOTIFICATION.delayMs;
    return mutex.runExclusive(async () => {
      if (mayBeShown) await notifications.cancel(NOTIFICATION.id);
      await notifications.schedule({
        ...NOTIFICATION,
        channel: voiceQueue.getNotificationChannel(),
      });
    });
  }

  return {
    hasStarted: () => firesAtMs !== null,
    hasFired,
    postpone: throttleTask(clock, POSTPONE_INTERVAL_MS, rescheduleNotification),
    cancel: () => mutex.runExclusive(() => notifications.cancel(NOTIFICATION.id)),
  };
}
