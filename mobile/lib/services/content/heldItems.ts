import type { Stored } from '@/lib/stores/storage/declare';
import { requireSession } from '../account/session';
import { queryClient } from '../queryClient';

/** A stored list that, unlike the query cache, never gives way to newer replies. */
export interface HeldItems<Item> {
  query: { queryKey: string[]; queryFn(): Promise<Item[]>; staleTime: 'static' };
  /** Screens follow at once. Rejects if the change could not be stored. */
  change(edit: (items: Item[]) => Item[]): Promise<void>;
}

export function holdItems<Item>(stored: Stored<Item[], 'signIn'>): HeldItems<Item> {
  const queryKey = [stored.name];
  const written = new WeakSet<Item[]>();
  const query: HeldItems<Item>['query'] = {
    queryKey,
    staleTime: 'static',
    async queryFn() {
      const items = (await requireSession().vault.read(stored)) ?? [];
      written.add(items);
      return items;
    },
  };

  async function change(edit: (items: Item[]) => Item[]): Promise<void> {
    const { vault, signal } = requireSession();
    await queryClient.ensureQueryData(query);
    if (signal.aborted) return;
    queryClient.setQueryData<Item[]>(queryKey, (items = []) => edit(items));
    // The cache keeps the array that it had if nothing in it has changed.
    const items = queryClient.getQueryData<Item[]>(queryKey)!;
    if (written.has(items)) return;
    await vault.write(stored, items);
    written.add(items);
  }

  return { query, change };
}
