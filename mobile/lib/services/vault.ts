import { requireSession } from './account/session';
import type { Vault } from './storage/lease';
import { tabs } from './storage/tabs';

/**
 * The vault of whoever is signed in at the moment of the call. Work that spans several awaits
 * should take `requireSession().vault` once instead. Entries named `outbox:<userId>` survive a
 * forced sign-out; everything goes at a chosen one.
 */
export const vault: Vault = {
  read: async (name) => requireSession().vault.read(name),
  readAll: async (prefix) => requireSession().vault.readAll(prefix),
  write: async (name, value) => requireSession().vault.write(name, value),
  writeAll: async (entries) => requireSession().vault.writeAll(entries),
  update: async (name, change) => requireSession().vault.update(name, change),
  remove: async (name) => requireSession().vault.remove(name),
  watch: tabs.listen,
};
