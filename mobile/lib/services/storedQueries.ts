// Each query has its own vault entry, written as soon as its data changes. TanStack's persister
// rewrites the whole cache on a timer, and a background task ends before that.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  dehydrateQuery,
  hydrate,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { errorStatus } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { storedQueries, type StoredQuery } from '@/lib/stores/queries';
import { keyed } from '@/lib/stores/storage/declare';
import type { Vault } from '@/lib/stores/storage/vault';
import { queryClient } from './queryClient';

interface SignIn {
  id: string;
  vault: Vault;
  signal: AbortSignal;
}

// Android gives AsyncStorage 6 MB, and reading must never crowd out an unsent report.
const MAX_STORED_CHARACTERS = 400_000;

const cache = queryClient.getQueryCache();
let lastTask = Promise.resolve();
let restoring = lastTask;

/** What cannot be read or written now is simply fetched again later. */
function inTurn(task: () => Promise<void>): void {
  lastTask = lastTask.then(task).catch(noteFailure);
}

/** Resolves once what the last run stored is back in the cache, or could not be read. */
export function queriesRestored(): Promise<void> {
  return restoring;
}

/** Resolves once everything fetched so far is in storage. */
export async function queriesStored(): Promise<void> {
  await lastTask;
}

function toStored(query: Query): StoredQuery {
  const stored = dehydrateQuery(query);
  // An error holds the request that failed, tokens included, and would come back as a bare object.
  stored.state = { ...stored.state, status: 'success', error: null, fetchFailureReason: null };
  return stored;
}

/**
 * After a restart, a screen asks again for what it shows. The sync renews the essentials by their
 * age, which one dated ahead by a fast clock does not have.
 */
function toRestored(stored: StoredQuery): StoredQuery {
  const isInvalidated = !stored.meta?.essential || stored.state.dataUpdatedAt > Date.now();
  // With no signal a request fails sooner than storage is read, and its screen must still say so.
  const error = cache.get(stored.queryHash)?.state.error ?? null;
  const status = error ? 'error' : 'success';
  return { ...stored, state: { ...stored.state, isInvalidated, error, status } };
}

/**
 * Restores and stores the queries marked `meta: { persist: true }`, and forgets all at sign-out.
 * Room goes first to those also marked `essential`, then to the newest.
 */
export function keepQueries({ id, vault, signal }: SignIn): void {
  /** What is stored, oldest first. */
  const entries = new Map<string, { size: number; essential: boolean }>();
  const unwritten = new Set<Query>();

  // Keys are not encrypted, so they are salted with the sign-in's id, which is.
  const keyOf = ({ queryHash }: { queryHash: string }): string =>
    bytesToHex(sha256(utf8ToBytes(id + queryHash)));

  function count(stored: StoredQuery): void {
    const key = keyOf(stored);
    entries.delete(key);
    entries.set(key, { size: JSON.stringify(stored).length, essential: !!stored.meta?.essential });
  }

  function drop(key: string): Promise<void> {
    entries.delete(key);
    return vault.remove(keyed(storedQueries, key));
  }

  async function dropWhatDoesNotFit(): Promise<void> {
    const ranked = [...entries]
      .reverse()
      .sort(([, a], [, b]) => Number(b.essential) - Number(a.essential));
    let room = MAX_STORED_CHARACTERS;
    for (const [key, { size }] of ranked) {
      if (size > room) await drop(key);
      else room -= size;
    }
  }

  async function readOrDrop(key: string): Promise<StoredQuery[]> {
    const stored = await vault.read(keyed(storedQueries, key));
    if (!stored) await drop(key);
    return stored ? [stored] : [];
  }

  async function restore(): Promise<void> {
    const keys = await vault.keysOf(storedQueries);
    const all = (await Promise.all(keys.map(readOrDrop))).flat();
    if (signal.aborted) return;
    // What was fetched meanwhile is newer, whatever date a wrong clock gave the stored copy.
    const queries = all.filter(({ queryHash }) => cache.get(queryHash)?.state.data === undefined);
    hydrate(queryClient, { queries: queries.map(toRestored) });
    all.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt).forEach(count);
    await dropWhatDoesNotFit();
  }

  /** All at once: on a slow device, each step of a write waits behind the drawing of screens. */
  async function writeWaiting(): Promise<void> {
    if (unwritten.size === 0) return;
    const batch = [...unwritten].map(toStored);
    unwritten.clear();
    batch.forEach(count);
    await dropWhatDoesNotFit();
    const fitting = batch.filter((stored) => entries.has(keyOf(stored)));
    await Promise.all(
      fitting.map((stored) => vault.write(keyed(storedQueries, keyOf(stored)), stored)),
    );
  }

  function store(query: Query): void {
    unwritten.add(query);
    inTurn(writeWaiting);
  }

  function follow(event: QueryCacheNotifyEvent): void {
    const { query } = event;
    if (!query.meta?.persist || event.type !== 'updated') return;
    const { action } = event;
    // Restoring sets a whole state. What one reply tells of another query sets only its data.
    const amended = action.type === 'setState' && !('status' in action.state);
    const notFound = action.type === 'error' && errorStatus(action.error) === 404;
    if (notFound || (amended && query.state.data === undefined)) {
      unwritten.delete(query);
      inTurn(() => drop(keyOf(query)));
    } else if (amended || action.type === 'success') store(query);
  }

  inTurn(restore);
  restoring = lastTask;
  cache
    .findAll({ predicate: ({ meta, state }) => !!meta?.persist && state.data !== undefined })
    .forEach(store);
  signal.addEventListener('abort', cache.subscribe(follow));
  signal.addEventListener('abort', () => queryClient.clear());
}
