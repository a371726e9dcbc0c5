import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { isRetryable } from '@/lib/api/errors';
import { useConnection } from '@/lib/stores/connection';
import type { Vault } from './storage/lease';

// The cache is encrypted whole, on the JavaScript thread.
const MAX_STORED_CHARACTERS = 400_000;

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

const dehydrateOptions = {
  // Data stays worth storing when a later refetch has failed.
  shouldDehydrateQuery: (query: Query) =>
    query.meta?.persist === true && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

/** Room goes first to the queries marked `meta: { essential: true }`, then to the newest. */
function serializeWhatFits(client: PersistedClient): string {
  const ranked = [...client.clientState.queries].sort(
    (a, b) =>
      Number(!a.meta?.essential) - Number(!b.meta?.essential) ||
      b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = [];
  let room = MAX_STORED_CHARACTERS;
  for (const query of ranked) {
    // An error holds the request that failed, tokens included, and would come back as a bare object.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const stored = { ...query, state };
    const { length } = JSON.stringify(stored);
    if (length > room) continue;
    room -= length;
    queries.push(stored);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores and stores the queries marked `meta: { persist: true }`, and forgets all at sign-out. */
export async function persistQueries(vault: Vault, signal: AbortSignal): Promise<void> {
  signal.addEventListener('abort', () => queryClient.clear());
  const persister = createAsyncStoragePersister({
    key: 'queries',
    storage: {
      getItem: (name) => vault.read<string>(name).then((text) => (signal.aborted ? null : text)),
      setItem: vault.write,
      removeItem: vault.remove,
    },
    serialize: serializeWhatFits,
  });
  // A cache that cannot be read is fetched again.
  await Promise.allSettled([
    persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
  ]);
  if (signal.aborted) return;
  const stop = persistQueryClientSubscribe({ queryClient, persister, dehydrateOptions });
  signal.addEventListener('abort', stop);
}
