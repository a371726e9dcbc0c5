import { sealedStore } from '@/lib/device/storage/sealedStore';
import { tabs } from './tabs';
import { SignedOutError, StorageError } from '@/lib/device/storage/types';

/** Encrypted JSON by name. Rejects with `StorageError`, or `SignedOutError` once its sign-in is over. */
export interface Vault {
  read<Value>(name: string): Promise<Value | null>;
  /** The entries whose names start with `prefix`, in no order. */
  readAll<Value>(prefix: string): Promise<Value[]>;
  write(name: string, value: unknown): Promise<void>;
  /** Takes about as long as one write. A failure may leave some of the entries written. */
  writeAll(entries: [name: string, value: unknown][]): Promise<void>;
  /** Reads, changes and writes as one step, so that two tabs never lose each other's change. */
  update<Value>(name: string, change: (stored: Value | null) => Value): Promise<Value>;
  remove(name: string): Promise<void>;
  /** Calls back when another tab has changed the entry. Returns the way to stop. */
  watch(name: string, listener: () => void): () => void;
}

// The store is leased to one sign-in at a time, whose id is in this entry. Every access checks
// it, so late work from an earlier sign-in, in any tab, can neither read nor write.
const LEASE = 'lease';
const outlivesLease = (name: string) => name.startsWith('outbox:');

async function asStorage<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof SignedOutError || cause instanceof StorageError) throw cause;
    throw new StorageError('The device storage failed', { cause });
  }
}

function changing<Result>(names: string[], task: () => Promise<Result>): Promise<Result> {
  return tabs
    .exclusively('vault', task)
    .finally(() => names.forEach((name) => tabs.announce(name)));
}

async function sweep(): Promise<void> {
  const names = await sealedStore.names();
  if (!names.some(outlivesLease)) return sealedStore.destroy();
  await sealedStore.remove([LEASE]);
  await sealedStore.remove(names.filter((name) => !outlivesLease(name)));
}

export function vaultOf(leaseId: string): Vault {
  const checkLease = async () => {
    if ((await sealedStore.get(LEASE)) !== leaseId) throw new SignedOutError();
  };
  const leased = (task: () => Promise<void>) => asStorage(() => checkLease().then(task));
  const put = (texts: [name: string, text: string][]) =>
    leased(async () => {
      const writes = texts.map(([name, text]) => sealedStore.set(name, text));
      // Even if one fails, none may still be under way when a sign-out gets the lock.
      await Promise.allSettled(writes);
      await Promise.all(writes);
    });
  const writeAll: Vault['writeAll'] = (entries) => {
    const names = entries.map(([name]) => name);
    const texts = entries.map(([name, value]): [string, string] => [name, JSON.stringify(value)]);
    return changing(names, () => put(texts));
  };
  const readEach = <Value>(names: string[]) =>
    asStorage(async () => {
      const [texts] = await Promise.all([Promise.all(names.map(sealedStore.get)), checkLease()]);
      return texts.filter((text) => text !== null).map((text) => JSON.parse(text) as Value);
    });
  const read = async <Value>(name: string) => (await readEach<Value>([name]))[0] ?? null;

  return {
    read,
    async readAll(prefix) {
      const names = await asStorage(sealedStore.names);
      return readEach(names.filter((name) => name.startsWith(prefix)));
    },
    write: (name, value) => writeAll([[name, value]]),
    writeAll,
    update: <Value>(name: string, change: (stored: Value | null) => Value) =>
      changing([name], async () => {
        const value = change(await read<Value>(name));
        await put([[name, JSON.stringify(value)]]);
        return value;
      }),
    remove: (name) => changing([name], () => leased(() => sealedStore.remove([name]))),
    watch: tabs.listen,
  };
}

/**
 * The id of the sign-in that holds the store. With none, clears what is left over: the entries of
 * an interrupted sign-out or a restored backup, or a key that outlived an uninstall.
 */
export function findLease(): Promise<string | null> {
  return tabs.exclusively('vault', () =>
    asStorage(async () => {
      const leaseId = await sealedStore.get(LEASE);
      if (leaseId === null) await sweep();
      return leaseId;
    }),
  );
}

/** Hands the store to a new sign-in. The lease is written last, so a half-stored sign-in is none. */
export function beginLease(leaseId: string, entries: Record<string, unknown>): Promise<void> {
  return changing([LEASE], () =>
    asStorage(async () => {
      await sweep();
      for (const [name, value] of Object.entries(entries)) {
        await sealedStore.set(name, JSON.stringify(value));
      }
      await sealedStore.set(LEASE, leaseId);
    }),
  );
}

/** Wipes all but the unsent queues, unless another sign-in has taken the store since. */
export function endLease(leaseId: string): Promise<void> {
  return changing([LEASE], () =>
    asStorage(async () => {
      if ((await sealedStore.get(LEASE)) === leaseId) await sweep();
    }),
  );
}

export function eraseVault(): Promise<void> {
  return changing([LEASE], () => asStorage(sealedStore.destroy));
}

/** Calls back when another tab signs in or out. */
export function watchLease(listener: () => void): () => void {
  return tabs.listen(LEASE, listener);
}
