import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ApiClient } from '../api/client';
import type { Topic } from '../sync/liveUpdates';
import { useDriver } from './useDriver';
import { useRuntime } from './useRuntime';

export const SERVER_QUERY_SCOPE = 'server';

/** A query with this key is saved for offline use, and refetched on a live update of `topic`. */
export function buildServerQueryKey(topic: Topic, key: readonly unknown[] = []): QueryKey {
  return [SERVER_QUERY_SCOPE, topic, ...key];
}

export function useApiClient(): ApiClient {
  const { session } = useRuntime();
  const driverId = useDriver().id;
  return useMemo(() => session.getApiClient(driverId), [session, driverId]);
}

/** After a failed refetch the result has both `error` and the saved `data`. */
export function useServerQuery<Data>(
  topic: Topic,
  key: readonly unknown[],
  fetchData: (api: ApiClient) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const api = useApiClient();
  return useQuery({
    ...options,
    queryKey: buildServerQueryKey(topic, key),
    queryFn: () => fetchData(api),
  });
}
