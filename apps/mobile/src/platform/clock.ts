export interface Clock {
  /** Epoch milliseconds. The driver can set this clock forward or back. */
  getNowMs(): number;
  /** Milliseconds since an arbitrary origin. Cannot be set, but can pause while the phone sleeps. */
  getMonotonicMs(): number;
  /**
   * Returns a function that cancels the timer. In the background, Android runs timers only while
   * a location callback is pending, so a deadline must also be checked against a stored timestamp.
   */
  startTimer(callback: () => void, delayMs: number): () => void;
}
