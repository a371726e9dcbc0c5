import { useMemo } from 'react';
import { useOutboxView, type OutboxItem, type QueuedWrite } from '@/lib/stores/outbox';

export interface Outbox<Body, Shown = unknown> {
  /** Oldest first. One with a `refusal` is "Not sent"; the others are "Pending sending". */
  items: OutboxItem<Body, Shown>[];
  /** False until the queue has been read from the vault. */
  loaded: boolean;
  /** Why pending items are still here, in the user's language. */
  delay: string | null;
}

/** The queued writes of one kind. Add and take out with `enqueue` and `cancelQueued`. */
export function useOutbox<Body, Shown = unknown>(kind: QueuedWrite['kind']): Outbox<Body, Shown> {
  const { userId, items, delay } = useOutboxView();
  const ofKind = useMemo(() => items.filter((item) => item.kind === kind), [items, kind]);
  return { items: ofKind as OutboxItem<Body, Shown>[], loaded: userId !== null, delay };
}
