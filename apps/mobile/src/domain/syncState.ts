export type SyncState = 'pending' | 'synced' | 'rejected';
