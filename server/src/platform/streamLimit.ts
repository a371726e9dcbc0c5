import { sql } from 'drizzle-orm';
import type { Caller } from './api';
import { batchWrites } from './batching';
import type { Database } from './database';
import { notification, type LiveEvent } from './events';

export const STREAMS_PER_SIGN_IN = 5;

const OPENED = 'streamOpened';
const CLOSED = 'streamClosed';

interface CountedStream {
  /** True for an event that is only for the count. */
  takes(event: LiveEvent): boolean;
  ended(): void;
}

/**
 * Streams tell each other of themselves through the database, so the limit holds among processes.
 * The oldest gives way: a phone that has lost its signal leaves dead streams behind.
 */
export function createStreamLimit(
  db: Database,
): (caller: Caller, close: () => void) => CountedStream {
  const announce = batchWrites<{ userId: string; event: LiveEvent }>(async (_key, news) => {
    await db.execute(sql`select ${notification(sql`"userId"`, sql`event`)}
      from json_to_recordset(${JSON.stringify(news)}::text::json) as news ("userId" text, event json)`);
    return [];
  });

  return ({ userId, sessionId }, close) => {
    const streamId = crypto.randomUUID();
    const tell = (type: string): void =>
      void announce('', { userId, event: { type, sessionId, streamId } }).catch(close);
    let newer: Set<unknown> | undefined;
    tell(OPENED);
    return {
      takes(event) {
        if (event.type !== OPENED && event.type !== CLOSED) return false;
        if (event.streamId === streamId) newer = new Set();
        else if (event.type === CLOSED) newer?.delete(event.streamId);
        else if (event.sessionId === sessionId) newer?.add(event.streamId);
        if (newer && newer.size >= STREAMS_PER_SIGN_IN) close();
        return true;
      },
      ended: () => tell(CLOSED),
    };
  };
}
