import type { Clock } from '../clock';

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
