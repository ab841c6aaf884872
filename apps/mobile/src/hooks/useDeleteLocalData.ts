import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useDriver } from './useDriver';
import { useRuntime } from './useRuntime';
import { SERVER_QUERY_SCOPE } from './useServerQuery';

export function useDeleteLocalData(): UseMutationResult<void, Error, void> {
  const { account } = useRuntime();
  const queryClient = useQueryClient();
  const driverId = useDriver().id;
  return useMutation({
    mutationFn() {
      // Otherwise the cache in memory would be saved again. Its refetches are not awaited.
      void queryClient.resetQueries({ queryKey: [SERVER_QUERY_SCOPE] });
      return account.deleteLocalData(driverId);
    },
  });
}
