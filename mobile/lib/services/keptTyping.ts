import type { UseQueryOptions } from '@tanstack/react-query';
import type { Stored } from '@/lib/stores/storage/declare';
import { requireSession } from './account/session';
import { queryClient } from './queryClient';

export interface TypingStore<Typed> {
  read(): Promise<Typed | null>;
  write(typed: Typed): Promise<void>;
  clear(): Promise<void>;
}

/** The unsaved text of one form, encrypted. Like the outbox, it outlasts a forced sign-out. */
export function typingStoreOf<Typed>(stored: Stored<Typed, 'member'>): TypingStore<Typed> {
  const { vault } = requireSession();
  const { queryKey } = typingQueryOf(stored);

  /** Screens follow at once, and go back to what is stored if the change could not be. */
  async function change(typed: Typed | null): Promise<void> {
    queryClient.setQueryData(queryKey, typed);
    try {
      await (typed ? vault.write(stored, typed) : vault.remove(stored));
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  }

  return { read: () => vault.read(stored), write: change, clear: () => change(null) };
}

export function typingQueryOf<Typed>(
  stored: Stored<Typed, 'member'>,
): UseQueryOptions<Typed | null> {
  return {
    queryKey: ['typing', stored.name],
    queryFn: () => typingStoreOf(stored).read(),
    staleTime: Infinity,
  };
}
