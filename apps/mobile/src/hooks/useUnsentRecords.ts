import type { UseQueryResult } from '@tanstack/react-query';

import { hasPostponedEntries, listUnsentGroups, type UnsentGroup } from '../db/repositories/outbox';
import { useDriver } from './useDriver';
import { useLocalQuery } from './useLocalQuery';
import { useRuntime } from './useRuntime';

interface UnsentRecords {
  groups: (UnsentGroup & { label: string })[];
  recordCount: number;
  hasRejections: boolean;
}

/** The signed-in driver's pending and rejected records. */
export function useUnsentRecords(): UseQueryResult<UnsentRecords> {
  const { outbox } = useRuntime();
  const driver = useDriver();
  return useLocalQuery(['unsentRecords'], async (database) => {
    const groups = await listUnsentGroups(database, driver);
    return {
      groups: groups.map((group) => ({ ...group, label: outbox.getLabel(group.kind) })),
      recordCount: groups.reduce((sum, group) => sum + group.recordCount, 0),
      hasRejections: groups.some((group) => group.state === 'rejected'),
    };
  });
}

/** Covers every driver who has used this phone, and identifies none. */
export function useHasPostponedRecords(): boolean {
  return useLocalQuery(['hasPostponedRecords'], hasPostponedEntries).data ?? false;
}
