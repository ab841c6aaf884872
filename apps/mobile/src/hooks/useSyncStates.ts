import { getUnsentStates } from '../db/repositories/outbox';
import type { SyncState } from '../domain/syncState';
import { useLocalQuery } from './useLocalQuery';

/** Returns a lookup of a record's sync state by ID. It is undefined until the outbox is read. */
export function useSyncStates(): (recordId: string) => SyncState | undefined {
  const { data: unsentStates } = useLocalQuery(['unsentStates'], getUnsentStates);
  return (recordId) => unsentStates && (unsentStates.get(recordId) ?? 'synced');
}
