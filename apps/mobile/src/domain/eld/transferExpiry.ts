import { millisecondsInHour } from 'date-fns/constants';

// The next officer must not take an earlier inspection's result for their own.
const TRANSFER_LIFETIME_MS = millisecondsInHour;

export function isTransferExpired(transfer: { startedAtMs: number }, nowMs: number): boolean {
  return nowMs - transfer.startedAtMs >= TRANSFER_LIFETIME_MS;
}
