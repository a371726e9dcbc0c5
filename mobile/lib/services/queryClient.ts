import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { isRetryable } from '@/lib/api/errors';
import { useConnection } from '@/lib/stores/connection';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Always try: the system may say "offline" while our server is reachable.
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: Infinity,
      retry: (failures, error) =>
        failures < 1 && isRetryable(error) && useConnection.getState().online,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Shows what a write has changed at once, since the network may be gone before a refetch. */
export function showChange<Data>(
  queryKey: QueryKey,
  change: (shown?: Data) => Data | undefined,
): void {
  queryClient.setQueryData<Data>(queryKey, change);
  // A fetch under way may have been answered before the change, and would undo it.
  void queryClient.refetchQueries({ queryKey, exact: true, fetchStatus: 'fetching' });
}
