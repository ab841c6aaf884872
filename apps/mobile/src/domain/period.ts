/** A span of time in epoch milliseconds. */
export interface Period {
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

export function containsInstant({ startMs, endMs }: Period, instantMs: number): boolean {
  return startMs <= instantMs && instantMs < endMs;
}
