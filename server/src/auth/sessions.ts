import type { TokenPair } from '@companion/core/api/account';
import { and, eq, inArray, lte, not, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { LATEST_CLOCK, releasePasses, withdrawPasses, type Withdrawer } from '../documents/passes';
import { hasRunFor, RUNNING_TIME } from '../documents/runningTime';
import { passes, sessions } from '../documents/tables';
import type { Caller } from '../platform/api';
import { queryRows, reusable, type Database, type Queryable } from '../platform/database';
import { ApiError } from '../platform/errors';
import { notification } from '../platform/events';
import type { Services } from '../platform/services';
import { users } from '../records/tables';
import { callerColumns } from './caller';
import type { Tokens } from './tokens';

const IDLE_LIFE_SECONDS = 90 * 24 * 3600;

function hasLapsed(now: Date | Placeholder): SQL {
  const idleSince = sql`${now}::timestamptz - make_interval(secs => ${IDLE_LIFE_SECONDS})`;
  const isIdle = lte(sessions.lastUsedAt, idleSince);
  return sql`(${isIdle} and ${hasRunFor(IDLE_LIFE_SECONDS, sessions.agedFrom)})`;
}

const NOW = sql.placeholder('now');
const THIS_SESSION = eq(sessions.id, sql.placeholder('sessionId'));
const USED_NOW = {
  lastUsedAt: sql`${NOW}`,
  agedFrom: RUNNING_TIME,
  latestClock: LATEST_CLOCK,
  repeatableUntil: null,
};

const markUse = reusable((db) =>
  db.update(sessions).set(USED_NOW).where(THIS_SESSION).prepare('mark_use'),
);

const moveToGeneration = reusable((db) => {
  const generation = sql`${sql.placeholder('generation')}::int`;
  return db
    .update(sessions)
    .set({ generation, ...USED_NOW })
    .from(users)
    .where(
      and(
        THIS_SESSION,
        eq(users.id, sessions.userId),
        sql`${sessions.generation} in (${generation} - 1, ${generation})`,
        not(hasLapsed(NOW)),
      ),
    )
    .returning(callerColumns)
    .prepare('move_to_generation');
});

/** The device has its tokens, so the request that signed it in can no longer be repeated. */
export async function markFirstUse(db: Queryable, now: Date, sessionId: string): Promise<void> {
  await markUse(db).execute({ sessionId, now });
}

/**
 * Trades a refresh token for the next tokens, or throws 401 `signInEnded`. The previous token gets
 * the same answer again, since its reply may have been lost.
 */
export async function renewSignIn(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  tokens: Tokens,
  refreshToken: string,
): Promise<{ tokens: TokenPair; caller: Caller }> {
  const presented = tokens.readRefresh(refreshToken);
  if (!presented) throw signInEnded();
  const next = { sessionId: presented.sessionId, generation: presented.generation + 1 };
  const [caller] = await moveToGeneration(db).execute({ ...next, now: clock.now() });
  if (!caller) throw signInEnded();
  return { tokens: tokens.issue(next), caller };
}

function signInEnded(): ApiError {
  return new ApiError(401, 'signInEnded', {
    uk: 'Вхід на цьому пристрої завершено. Увійдіть знову',
    en: 'This device has been signed out. Sign in again',
  });
}

/**
 * Ends the sign-ins that match a condition on `sessions`, withdraws their passes and closes their
 * event streams. Call it in a transaction. Gives how many it ended.
 */
export async function endSessions(
  tx: Queryable,
  now: Date,
  where: SQL,
  by: Withdrawer,
): Promise<number> {
  const matching = tx.select({ id: sessions.id }).from(sessions).where(where);
  // Locked first, so that no pass is created between the withdrawal and the deletion.
  await tx.execute(sql`select count(*) from (${matching} for update) as locked`);
  await withdrawPasses(tx, now, inArray(passes.sessionId, matching), by);
  const event = sql`json_build_object('type', 'signInEnded', 'sessionId', id)`;
  const [ended] = await queryRows<{ count: number }>(
    tx,
    sql`with ended as (delete from ${sessions} where ${where} returning id, user_id)
        select count(${notification(sql`user_id`, event)})::int as count from ended`,
  );
  return ended?.count ?? 0;
}

/** A member ends the one sign-in of theirs that matches. False if there is none. */
export async function endOwnSession(db: Database, now: Date, where: SQL): Promise<boolean> {
  const [own] = await db
    .select({ id: sessions.id, serviceNumber: users.serviceNumber })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(where);
  if (!own) return false;
  const by = { actor: own.serviceNumber, cause: 'sign-out' };
  await db.transaction((tx) => endSessions(tx, now, eq(sessions.id, own.id), by));
  return true;
}

export async function dropLapsedSessions(db: Queryable, now: Date): Promise<void> {
  await db.transaction(async (tx) => {
    const lapsed = tx
      .select({ id: sessions.id })
      .from(sessions)
      .where(hasLapsed(now))
      .for('update');
    await releasePasses(tx, now, inArray(passes.sessionId, lapsed));
    await tx.delete(sessions).where(hasLapsed(now));
  });
}
