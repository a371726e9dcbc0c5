import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { base64 } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import {
  readEntryFile,
  removeAllEntryFiles,
  removeEntryFiles,
  writeEntryFile,
} from './largeEntries';
import { KEYCHAIN_OPTIONS } from './secureStore';
import { NewerFormatError, VAULT_FORMAT, type SealedStore } from './types';

const KEY_NAME = 'vault.key';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so this doubles as the install marker.
const FORMAT_NAME = 'vault.format';
const ENTRY_PREFIX = 'vault.entry.';
const NONCE_BYTES = 24;
const LARGEST_ROW_BYTES = 64 * 1024;
// Base64 has no colon.
const FILE_MARK = 'file:';

let knownKey: Uint8Array | null = null;

async function findKey(): Promise<Uint8Array | null> {
  if (knownKey) return knownKey;
  const format = await AsyncStorage.getItem(FORMAT_NAME);
  if (format === null) return null;
  if (Number(format) > VAULT_FORMAT) throw new NewerFormatError(`Vault format ${format}`);
  const stored = await SecureStore.getItemAsync(KEY_NAME, KEYCHAIN_OPTIONS);
  knownKey = stored === null ? null : hexToBytes(stored);
  return knownKey;
}

async function createKey(): Promise<Uint8Array> {
  const key = getRandomValues(new Uint8Array(32));
  await SecureStore.setItemAsync(KEY_NAME, bytesToHex(key), KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(FORMAT_NAME, String(VAULT_FORMAT));
  knownKey = key;
  return key;
}

function unseal(key: Uint8Array, name: string, stored: string | Uint8Array): string | null {
  try {
    const sealed = typeof stored === 'string' ? base64.decode(stored) : stored;
    const cipher = xchacha20poly1305(key, sealed.subarray(0, NONCE_BYTES), utf8ToBytes(name));
    return new TextDecoder().decode(cipher.decrypt(sealed.subarray(NONCE_BYTES)));
  } catch {
    return null;
  }
}

export const sealedStore: SealedStore = {
  async get(name) {
    const [key, row] = await Promise.all([findKey(), AsyncStorage.getItem(ENTRY_PREFIX + name)]);
    const stored = row?.startsWith(FILE_MARK)
      ? await readEntryFile(row.slice(FILE_MARK.length))
      : row;
    return key && stored ? unseal(key, name, stored) : null;
  },

  async set(name, text) {
    const key = (await findKey()) ?? (await createKey());
    const nonce = getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = xchacha20poly1305(key, nonce, utf8ToBytes(name)).encrypt(utf8ToBytes(text));
    const bytes = concatBytes(nonce, sealed);
    const file = bytes.length > LARGEST_ROW_BYTES ? writeEntryFile(name, bytes) : undefined;
    await AsyncStorage.setItem(ENTRY_PREFIX + name, file ? FILE_MARK + file : base64.encode(bytes));
    removeEntryFiles([name], file);
  },

  async remove(names) {
    if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => ENTRY_PREFIX + name));
    removeEntryFiles(names);
  },

  async names() {
    return (await AsyncStorage.getAllKeys())
      .filter((name) => name.startsWith(ENTRY_PREFIX))
      .map((name) => name.slice(ENTRY_PREFIX.length));
  },

  async destroy() {
    await AsyncStorage.removeItem(FORMAT_NAME);
    knownKey = null;
    await SecureStore.deleteItemAsync(KEY_NAME, KEYCHAIN_OPTIONS);
    await sealedStore.remove(await sealedStore.names());
    removeAllEntryFiles();
  },
};
