import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';

import type { Database } from '../db/database';
import { storedQueryCache } from '../db/repositories/account';
import { TOPICS } from '../sync/liveUpdates';
import { LOCAL_QUERY_SCOPE } from './useLocalQuery';
import { useRuntime } from './useRuntime';
import { buildServerQueryKey, SERVER_QUERY_SCOPE } from './useServerQuery';

type Props = Readonly<{
  /** Without a driver nothing is saved. */
  driverId: string | undefined;
  children: ReactNode;
}>;

function createQueryClient(reportError: (error: unknown) => void): QueryClient {
  // A settled mutation is removed at once, because its variables can hold a password. A `gcTime` of
  // 0 would do that too, but polls without pause while an unmounted screen's mutation is pending.
  const mutationCache: MutationCache = new MutationCache({
    onError: reportError,
    onSettled: (_data, _error, _variables, _context, mutation) => mutationCache.remove(mutation),
  });
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache,
    // With `always`, an offline call fails and is shown, where the default would pause it.
    defaultOptions: {
      queries: { networkMode: 'always', gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}

function createPersistOptions(
  database: Database,
  driverId: string | undefined,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: driverId
        ? {
            getItem: () => storedQueryCache.read(database, driverId),
            setItem: (_key, value) => storedQueryCache.write(database, driverId, value),
            removeItem: () => storedQueryCache.delete(database, driverId),
          }
        : null,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default keeps successful queries only, so one failed refetch would erase saved data.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === SERVER_QUERY_SCOPE && state.data !== undefined,
    },
  };
}

/** One driver's query cache. Mount it with `key={driverId}`, so that drivers share nothing. */
export function QueryProvider({ driverId, children }: Props): ReactNode {
  const { liveUpdates, reportError, services } = useRuntime();
  const [queryClient] = useState(() => createQueryClient(reportError));
  const [persistOptions] = useState(() => createPersistOptions(services.database, driverId));

  useEffect(() => {
    const unsubscribers = [
      services.database.onCommit(
        () => void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_SCOPE] }),
      ),
      ...TOPICS.map((topic) =>
        liveUpdates.subscribe(
          topic,
          () => void queryClient.invalidateQueries({ queryKey: buildServerQueryKey(topic) }),
        ),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [liveUpdates, queryClient, services]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
