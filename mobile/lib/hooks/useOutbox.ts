import { useMemo } from 'react';
import { useOutboxView, type OutboxItem, type OutboxKind } from '@/lib/stores/outbox';

export interface Outbox<Body, Shown = unknown> {
  /** Oldest first. One with a `refusal` is "Not sent"; the others are "Pending sending". */
  items: OutboxItem<Body, Shown>[];
  /** False until the outbox has been read from the vault. */
  loaded: boolean;
  /** Why pending items are still here, in the user's language. */
  delay: string | null;
}

/** The unsent writes of one kind. Add and take out with `addToOutbox` and `takeFromOutbox`. */
export function useOutbox<Body, Shown = unknown>(kind: OutboxKind): Outbox<Body, Shown> {
  const { userId, items, delay } = useOutboxView();
  const ofKind = useMemo(() => items.filter((item) => item.kind === kind), [items, kind]);
  return { items: ofKind as OutboxItem<Body, Shown>[], loaded: userId !== null, delay };
}
