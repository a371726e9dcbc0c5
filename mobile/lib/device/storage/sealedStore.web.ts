import { clear, createStore, delMany, get, getMany, keys, setMany } from 'idb-keyval';
import { whileRunning } from '../instance.web';
import { NewerFormatError, StorageError, VAULT_FORMAT, type SealedStore } from './types';

// IndexedDB, since it can hold a key that scripts cannot export.
const database = createStore('vault', 'entries');
const HEADER_NAME = '#header';

interface Header {
  format: number;
  key: CryptoKey;
}

interface Sealed {
  iv: Uint8Array<ArrayBuffer>;
  data: ArrayBuffer;
}

const encode = (text: string) => new TextEncoder().encode(text);

async function createHeader(): Promise<Header> {
  const usages: KeyUsage[] = ['encrypt', 'decrypt'];
  const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, usages);
  return { format: VAULT_FORMAT, key };
}

export const sealedStore: SealedStore = {
  async get(name) {
    // Said at the start, or the member would learn it only after spending a sign-in code.
    if (!isSecureContext) throw new StorageError('A page served over plain HTTP cannot encrypt');
    const found = await getMany([HEADER_NAME, name], database);
    const [header, sealed] = found as [Header | undefined, Sealed | undefined];
    if (!header) return null;
    if (header.format > VAULT_FORMAT) throw new NewerFormatError(`Vault format ${header.format}`);
    if (!sealed) return null;
    const algorithm = { name: 'AES-GCM', iv: sealed.iv, additionalData: encode(name) };
    return crypto.subtle.decrypt(algorithm, header.key, sealed.data).then(
      (bytes) => new TextDecoder().decode(bytes),
      () => null,
    );
  },

  async set(name, text) {
    const header = (await get<Header>(HEADER_NAME, database)) ?? (await createHeader());
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const algorithm = { name: 'AES-GCM', iv, additionalData: encode(name) };
    const data = await crypto.subtle.encrypt(algorithm, header.key, encode(text));
    const entries: [string, Header | Sealed][] = [
      [HEADER_NAME, header],
      [name, { iv, data }],
    ];
    await whileRunning(() => setMany(entries, database));
  },

  remove: (names) => whileRunning(() => delMany(names, database)),
  names: async () => (await keys<string>(database)).filter((name) => name !== HEADER_NAME),
  destroy: () => whileRunning(() => clear(database)),
};
