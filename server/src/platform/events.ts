import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Connection } from './database';

const CHANNEL = 'member_events';

export interface LiveEvent {
  type: string;
  [field: string]: unknown;
}

export interface Subscriber {
  onEvent(event: LiveEvent): void;
  /** Events may have been missed. */
  onGap(): void;
}

export interface Events {
  subscribe(userId: string, subscriber: Subscriber): () => void;
}

/** An SQL expression that reaches the member on every server process, once it is committed. */
export function notification(userId: SQLWrapper, event: SQL): SQL {
  return sql`pg_notify(${CHANNEL}, json_build_object('userId', ${userId}, 'event', ${event})::text)`;
}

export async function openEvents(connection: Connection): Promise<Events> {
  const subscribers = new Map<string, Set<Subscriber>>();
  let listening = false;

  await connection.listen(CHANNEL, {
    onMessage(payload) {
      const { userId, event } = JSON.parse(payload) as { userId: string; event: LiveEvent };
      subscribers.get(userId)?.forEach((subscriber) => subscriber.onEvent(event));
    },
    onListening(isListening) {
      listening = isListening;
      if (!listening) subscribers.forEach((group) => group.forEach((each) => each.onGap()));
    },
  });

  return {
    subscribe(userId, subscriber) {
      const group = subscribers.get(userId) ?? new Set();
      subscribers.set(userId, group.add(subscriber));
      if (!listening) queueMicrotask(() => subscriber.onGap());
      return () => {
        if (group.delete(subscriber) && group.size === 0) subscribers.delete(userId);
      };
    },
  };
}
