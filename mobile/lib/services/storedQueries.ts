// Each query has its own vault entry, written as soon as its data changes. TanStack's persister
// rewrites the whole cache on a timer, so tabs erase each other's and a background task ends first.
import {
  dehydrateQuery,
  hydrate,
  type DehydratedState,
  type Query,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { errorStatus } from '@/lib/api/errors';
import { queryClient } from './queryClient';
import type { Vault } from './storage/lease';

type StoredQuery = DehydratedState['queries'][number];

interface Owner {
  id: string;
  vault: Vault;
  signal: AbortSignal;
}

const PREFIX = 'query:';
// Android gives AsyncStorage 6 MB, and reading must never crowd out an unsent report.
const MAX_STORED_CHARACTERS = 400_000;

const cache = queryClient.getQueryCache();
let lastTask: Promise<unknown> = Promise.resolve();

/** What cannot be read or written now is simply fetched again later. */
function inTurn(task: () => Promise<void>): void {
  lastTask = Promise.allSettled([lastTask.then(task)]);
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
  return { ...stored, state: { ...stored.state, isInvalidated } };
}

/**
 * Restores and stores the queries marked `meta: { persist: true }`, and forgets all at sign-out.
 * Room goes first to those also marked `essential`, then to the newest.
 */
export function keepQueries({ id, vault, signal }: Owner): void {
  /** The entries that this tab knows of, oldest first. */
  const entries = new Map<string, { size: number; essential: boolean }>();
  const unwritten = new Set<Query>();
  const shared = new WeakSet<Query>();

  // Entry names are not encrypted, so they are salted with the sign-in's id, which is.
  const nameOf = ({ queryHash }: { queryHash: string }): string =>
    PREFIX + bytesToHex(sha256(utf8ToBytes(id + queryHash)));

  function count(stored: StoredQuery): void {
    const name = nameOf(stored);
    entries.delete(name);
    entries.set(name, { size: JSON.stringify(stored).length, essential: !!stored.meta?.essential });
  }

  function drop(name: string): Promise<void> {
    entries.delete(name);
    return vault.remove(name);
  }

  async function dropWhatDoesNotFit(): Promise<void> {
    const ranked = [...entries]
      .reverse()
      .sort(([, a], [, b]) => Number(b.essential) - Number(a.essential));
    let room = MAX_STORED_CHARACTERS;
    for (const [name, { size }] of ranked) {
      if (size > room) await drop(name);
      else room -= size;
    }
  }

  async function restore(): Promise<void> {
    const all = await vault.readAll<StoredQuery>(PREFIX);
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
    const fitting = batch.filter((stored) => entries.has(nameOf(stored)));
    await vault.writeAll(fitting.map((stored) => [nameOf(stored), stored]));
  }

  function store(query: Query): void {
    unwritten.add(query);
    inTurn(writeWaiting);
  }

  /** Takes what other tabs store, or a report that one has sent would vanish from the rest. */
  function share(query: Query): void {
    shared.add(query);
    const name = nameOf(query);
    const adopt = async (): Promise<void> => {
      const stored = await vault.read<StoredQuery>(name);
      // `hydrate` keeps newer data and reports no success, so nothing is written in answer.
      if (stored && !signal.aborted) hydrate(queryClient, { queries: [stored] });
    };
    const stop = vault.watch(name, () => inTurn(adopt));
    signal.addEventListener('abort', stop);
  }

  function follow(event: QueryCacheNotifyEvent): void {
    const { query } = event;
    if (!query.meta?.persist) return;
    if (query.meta.essential && !shared.has(query)) share(query);
    if (event.type !== 'updated') return;
    const { action } = event;
    if (action.type === 'success') store(query);
    if (action.type === 'error' && errorStatus(action.error) === 404) {
      inTurn(() => drop(nameOf(query)));
    }
  }

  inTurn(restore);
  cache
    .findAll({ predicate: ({ meta, state }) => !!meta?.persist && state.data !== undefined })
    .forEach(store);
  signal.addEventListener('abort', cache.subscribe(follow));
  signal.addEventListener('abort', () => queryClient.clear());
}
