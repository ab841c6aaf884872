/**
 * The clock of the duty log and its timers: the phone's clock, corrected by its offset from the
 * recorder's. Appendix A 4.3.1.5 forbids a clock that a person can set.
 */
export interface LogClock {
  getNowMs(): number;
  convertPhoneTimeMs(phoneTimeMs: number): number;
  /** `offsetMs` is the phone's clock minus the recorder's. */
  setOffsetMs(offsetMs: number): void;
}

export function createLogClock(getPhoneNowMs: () => number): LogClock {
  let currentOffsetMs = 0;
  return {
    getNowMs: () => getPhoneNowMs() - currentOffsetMs,
    convertPhoneTimeMs: (phoneTimeMs) => phoneTimeMs - currentOffsetMs,
    setOffsetMs(offsetMs) {
      currentOffsetMs = offsetMs;
    },
  };
}
