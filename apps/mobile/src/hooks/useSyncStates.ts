import { getUnsentStates } from '../db/repositories/outbox';
import type { SyncState } from '../domain/syncState';
import { useLocalQuery } from './useLocalQuery';

/** Returns a lookup of a record's sync state by ID. Until the outbox is read, none is "synced". */
export function useSyncStates(): (recordId: string) => SyncState {
  const { data: unsentStates } = useLocalQuery(['unsentStates'], getUnsentStates);
  return (recordId) => (unsentStates ? (unsentStates.get(recordId) ?? 'synced') : 'pending');
}
