import * as Keychain from 'expo-secure-store';
import { takingTurns } from '@/lib/utils/takingTurns';
import type { TextStore } from './types';

export const KEYCHAIN_OPTIONS: Keychain.SecureStoreOptions = {
  // Readable by the background sync while the phone is locked, and never restored to another phone.
  keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// The keychain cannot list its items, and a sign-out must find them all. So they share one.
const ITEM = 'vault.secure';

type Entries = Record<string, string>;

const turns = takingTurns();

async function readEntries(): Promise<Entries> {
  return JSON.parse((await Keychain.getItemAsync(ITEM, KEYCHAIN_OPTIONS)) ?? '{}');
}

function change(edit: (entries: Entries) => void): Promise<void> {
  return turns.take(ITEM, async () => {
    const entries = await readEntries();
    edit(entries);
    if (Object.keys(entries).length === 0) await Keychain.deleteItemAsync(ITEM, KEYCHAIN_OPTIONS);
    else await Keychain.setItemAsync(ITEM, JSON.stringify(entries), KEYCHAIN_OPTIONS);
  });
}

/** The Keychain or Keystore itself, for about 2 KB in all. */
export const secureStore: TextStore = {
  get: async (name) => (await readEntries())[name] ?? null,
  set: (name, text) => change((entries) => (entries[name] = text)),
  remove: (names) => change((entries) => names.forEach((name) => delete entries[name])),
  names: async () => Object.keys(await readEntries()),
};
