import { QueryClient } from '@tanstack/react-query';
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
