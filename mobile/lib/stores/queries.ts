import type { DehydratedState } from '@tanstack/react-query';
import { z } from 'zod';
import { declareStored } from './storage/declare';

export type StoredQuery = DehydratedState['queries'][number];

// The parts that the app reads. The rest is TanStack's own.
const storedQuery: z.ZodType = z.looseObject({
  queryKey: z.array(z.unknown()),
  queryHash: z.string(),
  meta: z.record(z.string(), z.unknown()).optional(),
  state: z.looseObject({ data: z.unknown(), dataUpdatedAt: z.number() }),
});

/**
 * The query cache, keyed by query. Raise the version when a stored reply changes shape: without a
 * migration the old copies are dropped, and fetched again at the next signal.
 */
export const storedQueries = declareStored({
  name: 'query',
  owner: 'signIn',
  schema: storedQuery as z.ZodType<StoredQuery>,
  version: 2,
  migrations: {
    // Every phone held the list of other units. Now only the transfer form stores it.
    1: (old: StoredQuery) => (old.queryKey[1] === 'transferUnits' ? null : old),
  },
});
