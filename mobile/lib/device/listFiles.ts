import type { ListFiles } from '@companion/core/trust/listFolder';
import { Directory, File, Paths } from 'expo-file-system';

// Not AsyncStorage, which on Android has 6 MB in all, nor the cache, which the system may empty.
const folder = (): Directory => new Directory(Paths.document, 'withdrawals');
const file = (name: string): File => new File(folder(), name);

export const listFiles: ListFiles = {
  async names() {
    const entries = folder().exists ? folder().list() : [];
    return entries.map(({ name }) => name);
  },
  read: async (name) => file(name).bytes(),
  async write(name, bytes) {
    folder().create({ idempotent: true });
    file(name).write(bytes);
  },
  async remove(name) {
    if (file(name).exists) file(name).delete();
  },
};
