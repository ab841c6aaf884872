import { millisecondsInDay } from 'date-fns/constants';

// Appendix A 4.6.1.7 asks for a check every 7 days. A daily one tolerates periods offline.
const CHECK_INTERVAL_MS = millisecondsInDay;
const MAX_UNCONFIRMED_MS = 7 * millisecondsInDay;
// The failure that sets the diagnostic, and the next three.
const MALFUNCTION_FAILURE_COUNT = 4;

/** The self-check of the connection over which logs go to an officer. */
export interface TransferCheck {
  /** The last successful check, or the first attempt. */
  confirmedAtMs: number | null;
  /** The failed checks after 7 days without a successful one, counted once in 24 hours. */
  failures: { count: number; countedAtMs: number } | null;
}

export function isTransferCheckDue({ confirmedAtMs }: TransferCheck, nowMs: number): boolean {
  return confirmedAtMs === null || nowMs - confirmedAtMs >= CHECK_INTERVAL_MS;
}

export function applyTransferResult(
  check: TransferCheck,
  isSuccess: boolean,
  nowMs: number,
): TransferCheck {
  const { confirmedAtMs, failures } = check;
  if (isSuccess || confirmedAtMs === null) return { confirmedAtMs: nowMs, failures: null };
  const countsFromMs = failures
    ? failures.countedAtMs + CHECK_INTERVAL_MS
    : confirmedAtMs + MAX_UNCONFIRMED_MS;
  if (nowMs < countsFromMs) return check;
  return { confirmedAtMs, failures: { count: (failures?.count ?? 0) + 1, countedAtMs: nowMs } };
}

export function hasTransferMalfunction({ failures }: TransferCheck): boolean {
  return failures !== null && failures.count >= MALFUNCTION_FAILURE_COUNT;
}
