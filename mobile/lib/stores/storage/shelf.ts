import { SignedOutError, StorageError, type TextStore } from '@/lib/device/storage/types';
import { takingTurns } from '@/lib/utils/takingTurns';
import { fromText, keyed, toText, type Owner, type Stored } from './declare';

/**
 * Reads and writes declared values. Those of one value happen in the order asked. Rejects with
 * `StorageError`, or with `SignedOutError` once the sign-in that it belongs to is over.
 */
export interface Shelf<Of extends Owner> {
  read<Value>(stored: Stored<Value, Of>): Promise<Value | null>;
  write<Value>(stored: Stored<Value, Of>, value: NoInfer<Value>): Promise<void>;
  /** Reads, changes and writes as one step. Changing to null removes. */
  update<Value, Changed extends Value | null>(
    stored: Stored<Value, Of>,
    change: (value: Value | null) => Changed,
  ): Promise<Changed>;
  remove(stored: Stored<unknown, Of>): Promise<void>;
  /** The keys under which `keyed(family, key)` holds a value, in no order. */
  keysOf(family: Stored<unknown, Of>): Promise<string[]>;
}

export interface Place {
  store: TextStore;
  entry: string;
}

const turns = takingTurns();

/** Resolves once every read and write asked for so far has ended. */
export const shelvesIdle = turns.idle;

export async function asStorage<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof SignedOutError || cause instanceof StorageError) throw cause;
    throw new StorageError('The device storage failed', { cause });
  }
}

async function get<Value>(stored: Stored<Value>, { store, entry }: Place): Promise<Value | null> {
  const text = await store.get(entry);
  return text === null ? null : fromText(stored, text);
}

export function openShelf<Of extends Owner>(
  placeOf: (stored: Stored<unknown>) => Place,
  isOpen: () => boolean = () => true,
): Shelf<Of> {
  function inTurn<Result>(
    stored: Stored<unknown>,
    task: (place: Place) => Promise<Result>,
  ): Promise<Result> {
    const place = placeOf(stored);
    return turns.take(place.entry, async () => {
      if (!isOpen()) throw new SignedOutError();
      return asStorage(() => task(place));
    });
  }

  const shelf: Shelf<Owner> = {
    read: (stored) => inTurn(stored, (place) => get(stored, place)),
    write: (stored, value) =>
      asStorage(() => {
        // Taken now, since the caller may change its object while the write waits.
        const text = toText(stored, value);
        return inTurn(stored, ({ store, entry }) => store.set(entry, text));
      }),
    update: (stored, change) =>
      inTurn(stored, async (place) => {
        const value = change(await get(stored, place));
        if (value === null) await place.store.remove([place.entry]);
        else await place.store.set(place.entry, toText<unknown>(stored, value));
        return value;
      }),
    remove: (stored) => inTurn(stored, ({ store, entry }) => store.remove([entry])),
    async keysOf(family) {
      await turns.idle();
      return inTurn(keyed(family, ''), async ({ store, entry: prefix }) =>
        (await store.names())
          .filter((entry) => entry.startsWith(prefix))
          .map((entry) => entry.slice(prefix.length)),
      );
    },
  };
  return shelf;
}
