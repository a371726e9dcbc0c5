import {
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { errorStatus, isRetryable, isUnreachable } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { useConnection } from '@/lib/stores/connection';

onlineManager.setEventListener((setOnline) => {
  setOnline(useConnection.getState().online);
  return useConnection.subscribe(({ online }) => setOnline(online));
});

/** A screen shows the server's refusal in its own words. Of a bug it can only say that it failed. */
function noteUnlessRefused(error: unknown): void {
  if (errorStatus(error) === null) noteFailure(error);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noteUnlessRefused }),
  mutationCache: new MutationCache({ onError: noteUnlessRefused }),
  defaultOptions: {
    queries: {
      // Always try: the system may say "offline" while our server is reachable.
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: Infinity,
      // Only these: on a line that drops one route, refetching the rest would reconnect without end.
      refetchOnReconnect: ({ state }) => isUnreachable(state.error) && 'always',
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
