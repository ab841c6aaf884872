import { millisecondsInDay } from 'date-fns/constants';

// Appendix A 4.6.1.7 asks for a check every 7 days. A daily one keeps a dead zone from failing it.
const CHECK_INTERVAL_MS = millisecondsInDay;
const MAX_UNCONFIRMED_MS = 7 * millisecondsInDay;
const MAX_FAILING_MS = 3 * millisecondsInDay;

/** The self-check of the connection over which logs go to an officer. */
export interface TransferCheck {
  /** The last successful check, or the first attempt. */
  confirmedAtMs: number | null;
  /** The first and the latest failed check after 7 days without a successful one. */
  failures: { firstAtMs: number; lastAtMs: number } | null;
}

export function isTransferCheckDue({ confirmedAtMs }: TransferCheck, nowMs: number): boolean {
  return confirmedAtMs === null || nowMs - confirmedAtMs >= CHECK_INTERVAL_MS;
}

export function applyTransferResult(
  check: TransferCheck,
  isSuccess: boolean,
  nowMs: number,
): TransferCheck {
  if (isSuccess || check.confirmedAtMs === null) return { confirmedAtMs: nowMs, failures: null };
  if (nowMs - check.confirmedAtMs < MAX_UNCONFIRMED_MS) return check;
  return { ...check, failures: { firstAtMs: check.failures?.firstAtMs ?? nowMs, lastAtMs: nowMs } };
}

export function hasTransferMalfunction({ failures }: TransferCheck): boolean {
  return failures !== null && failures.lastAtMs - failures.firstAtMs >= MAX_FAILING_MS;
}
