import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { SqlSession } from '../db/database';
import { useRuntime } from './useRuntime';

export const LOCAL_QUERY_SCOPE = 'local';

/** Reads from SQLite, and again after every committed transaction. */
export function useLocalQuery<Data>(
  key: readonly unknown[],
  readData: (database: SqlSession) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData'>,
): UseQueryResult<Data> {
  const { database } = useRuntime().services;
  return useQuery({
    ...options,
    queryKey: [LOCAL_QUERY_SCOPE, ...key],
    queryFn: () => readData(database),
    gcTime: 0,
  });
}
