import { setTimeout as pause } from 'node:timers/promises';
import { STATUS_CHANGED } from '@companion/core/reports/notices';
import { and, eq, gt, inArray, isNotNull, lte, or, sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { sessions } from '../documents/tables';
import { loggable } from '../platform/errors';
import type { Services } from '../platform/services';
import { users } from '../records/tables';
import { pushOutbox, reports } from './tables';

const POLL_MS = 1000;
const BATCH_SIZE = 20;
const TIMEOUT_MS = 10_000;
/** How long a claimed push is left to its process. If that one dies, another then sends it. */
const LEASE_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 15 * 60_000;
/** About three days' worth. They are counted, so that a clock set ahead gives up on nothing. */
const MOST_ATTEMPTS = 300;

type Push = typeof pushOutbox.$inferSelect;
type RelayServices = Pick<Services, 'db' | 'clock' | 'settings'> & {
  log: Pick<FastifyBaseLogger, 'warn' | 'error'>;
};

/** Posts the outbox to PUSH_RELAY_URL, if one is set, until the returned function is called. */
export function startPushRelay(services: RelayServices): () => Promise<void> {
  const { pushRelayUrl } = services.settings;
  const stop = new AbortController();

  async function run(url: string): Promise<void> {
    while (!stop.signal.aborted) {
      const claimed = await deliverDuePushes(services, url).catch((error: unknown) => {
        services.log.error({ error: loggable(error) }, 'pushOutboxFailed');
        return 0;
      });
      // Stopping cuts the pause short, by rejecting it.
      if (claimed < BATCH_SIZE) await pause(POLL_MS, null, stop).catch(() => null);
    }
  }

  const running = pushRelayUrl ? run(pushRelayUrl) : undefined;
  return async () => {
    stop.abort();
    await running;
  };
}

/** Claims one batch and tries each push once. Any number of processes may do so at once. */
export async function deliverDuePushes(services: RelayServices, url: string): Promise<number> {
  const { db, clock } = services;
  const now = clock.now();
  // Only a clock that was ahead can have put an attempt later than this.
  const horizon = new Date(now.getTime() + 2 * LONGEST_RETRY_MS);
  const due = db.$with('due').as(
    db
      .select({ id: pushOutbox.id })
      .from(pushOutbox)
      .where(or(lte(pushOutbox.nextAttemptAt, now), gt(pushOutbox.nextAttemptAt, horizon)))
      .orderBy(pushOutbox.nextAttemptAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true }),
  );
  const claimed = await db
    .with(due)
    .update(pushOutbox)
    .set({
      attempts: sql`${pushOutbox.attempts} + 1`,
      nextAttemptAt: new Date(now.getTime() + LEASE_MS),
    })
    .where(inArray(pushOutbox.id, db.select().from(due)))
    .returning();
  await Promise.all(claimed.map((push) => deliver(services, url, push)));
  return claimed.length;
}

async function deliver({ db, clock, log }: RelayServices, url: string, push: Push): Promise<void> {
  // Read at each attempt, so that nothing goes to a phone that has since signed out or opted out.
  const devices = await db
    .select({ token: sessions.pushToken, service: sessions.pushService, language: users.language })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId))
    .innerJoin(sessions, eq(sessions.userId, users.id))
    .where(and(eq(reports.id, push.reportId), isNotNull(sessions.pushToken)));
  const message = devices[0] && {
    id: push.id,
    tokens: devices.map((device) => device.token),
    devices: devices.map(({ token, service }) => ({ token, service })),
    title: STATUS_CHANGED[devices[0].language],
    // The time is that of the timeline entry, by which the app knows not to announce it again.
    data: { reportId: push.reportId, at: push.createdAt.toISOString() },
  };
  const failure = message && (await post(url, message));

  const now = clock.now().getTime();
  const thisPush = eq(pushOutbox.id, push.id);
  if (!failure || push.attempts >= MOST_ATTEMPTS) {
    await db.delete(pushOutbox).where(thisPush);
  } else {
    const wait = Math.min(FIRST_RETRY_MS * 2 ** (push.attempts - 1), LONGEST_RETRY_MS);
    await db
      .update(pushOutbox)
      .set({ nextAttemptAt: new Date(now + wait) })
      .where(thisPush);
  }
  if (failure) log.warn({ failure, attempts: push.attempts }, 'pushRelayFailed');
}

/** Why the relay did not accept the message, or null if it did. */
async function post(url: string, message: { id: string }): Promise<string | null> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'idempotency-key': message.id },
      body: JSON.stringify(message),
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    return response.ok ? null : `HTTP ${response.status}`;
  } catch (error) {
    const { code, type } = loggable(error);
    return typeof code === 'string' ? code : type;
  }
}
