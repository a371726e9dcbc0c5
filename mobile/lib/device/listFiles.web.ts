import type { ListFiles } from '@companion/core/trust/listFolder';
import { createStore, del, get, keys, set } from 'idb-keyval';

const database = createStore('withdrawals', 'files');
// Named like all else that holds nothing personal and outlasts a sign-out.
const PREFIX = 'device.withdrawals.';

export const listFiles: ListFiles = {
  names: async () => (await keys<string>(database)).map((key) => key.slice(PREFIX.length)),
  read: async (name) => (await get<Uint8Array>(PREFIX + name, database)) ?? new Uint8Array(),
  write: (name, bytes) => set(PREFIX + name, bytes, database),
  remove: (name) => del(PREFIX + name, database),
};
