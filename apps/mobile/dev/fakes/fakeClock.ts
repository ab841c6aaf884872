import type { Clock } from '../../src/platform/clock';
import { createPersistentStore, type FakeStorage } from './environment';

export interface FakeClock extends Clock {
  /** Advances the clock by `durationMs`, and runs each timer at its due time. */
  advance(durationMs: number): void;
  /** Lets `durationMs` pass as on a suspended phone: overdue timers run once, at its end. */
  sleepFor(durationMs: number): void;
  /** Changes the time of day without time passing, as a driver can in the phone's settings. */
  shiftWallClock(shiftMs: number): void;
  /** Timers wait while `isSuspended` returns true. */
  suspendTimersWhile(isSuspended: () => boolean): void;
}

/** `getBaseMs` is `Date.now` in the preview, and a constant in tests. */
export function createFakeClock(storage: FakeStorage, getBaseMs: () => number): FakeClock {
  const store = createPersistentStore(storage, 'clock', { advancedMs: 0, wallShiftMs: 0 });
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let areTimersSuspended = (): boolean => false;

  const getMonotonicMs = (): number => getBaseMs() + store.getState().advancedMs;

  function advanceTo(targetMs: number): void {
    const stepMs = targetMs - getMonotonicMs();
    if (stepMs > 0) store.setState(({ advancedMs }) => ({ advancedMs: advancedMs + stepMs }));
  }

  return {
    getMonotonicMs,
    getNowMs: () => getMonotonicMs() + store.getState().wallShiftMs,

    startTimer(callback, delayMs) {
      const timer = { dueAtMs: getMonotonicMs() + Math.max(Math.ceil(delayMs), 1), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    advance(durationMs) {
      const targetMs = getMonotonicMs() + durationMs;
      while (!areTimersSuspended()) {
        const [timer] = [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);
        if (!timer || timer.dueAtMs > targetMs) break;
        timers.delete(timer);
        advanceTo(timer.dueAtMs);
        timer.callback();
      }
      advanceTo(targetMs);
    },

    sleepFor: (durationMs) => advanceTo(getMonotonicMs() + durationMs),

    shiftWallClock: (shiftMs) =>
      store.setState(({ wallShiftMs }) => ({ wallShiftMs: wallShiftMs + shiftMs })),

    suspendTimersWhile(isSuspended) {
      areTimersSuspended = isSuspended;
    },
  };
}
