import type { SignInNotice } from '@companion/core/api/account';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import type { Caller } from '../platform/api';
import { placeholders, reusable, type Queryable } from '../platform/database';
import { tooManyRequests } from '../platform/errors';
import { notification } from '../platform/events';
import { signInHistory } from './tables';

const SIGN_INS_PER_DAY = 30;
const DAY_MS = 24 * 3600_000;

type Entry = typeof signInHistory.$inferSelect;

const historyOf = reusable((db) =>
  db
    .select({ number: signInHistory.number, signedInAt: signInHistory.signedInAt })
    .from(signInHistory)
    .where(eq(signInHistory.userId, sql.placeholder('userId')))
    .orderBy(desc(signInHistory.number))
    .prepare('history_of'),
);

const addAndAnnounce = reusable((db) =>
  db
    .insert(signInHistory)
    .values(placeholders('userId', 'number', 'sessionId', 'deviceName', 'signedInAt'))
    .returning({
      told: notification(signInHistory.userId, sql`${sql.placeholder('event')}::text::json`),
    })
    .prepare('add_to_history'),
);

function noticeOf({ number, sessionId, deviceName, signedInAt }: Entry): SignInNotice {
  return { number, deviceId: sessionId, deviceName, signedInAt: signedInAt.toISOString() };
}

/**
 * Counts a sign-in against the daily limit, tells the member's other devices, and gives its
 * number. One member's sign-ins must take turns.
 */
export async function recordSignIn(tx: Queryable, signIn: Omit<Entry, 'number'>): Promise<number> {
  const earlier = await historyOf(tx).execute({ userId: signIn.userId });
  // Those that a wrong clock dated far ahead must not lock the member out until then.
  const agesToday = earlier
    .map(({ signedInAt }) => signIn.signedInAt.getTime() - signedInAt.getTime())
    .filter((age) => Math.abs(age) < DAY_MS);
  if (agesToday.length >= SIGN_INS_PER_DAY) throw tooManyRequests(DAY_MS - Math.max(...agesToday));

  const entry = { ...signIn, number: (earlier[0]?.number ?? 0) + 1 };
  const event = JSON.stringify({ type: 'signIn', ...noticeOf(entry) });
  await addAndAnnounce(tx).execute({ ...entry, event });
  const tooOld = earlier[SIGN_INS_PER_DAY - 1];
  if (tooOld) {
    await tx
      .delete(signInHistory)
      .where(and(eq(signInHistory.userId, entry.userId), lte(signInHistory.number, tooOld.number)));
  }
  return entry.number;
}

/** The member's sign-ins since the caller's own, past the number that it has seen. Oldest first. */
export async function readNewSignIns(
  db: Queryable,
  caller: Caller,
  seenNumber = 0,
): Promise<SignInNotice[]> {
  const rows = await db
    .select({ entry: signInHistory })
    .from(sessions)
    .innerJoin(signInHistory, eq(signInHistory.userId, sessions.userId))
    .where(
      and(
        eq(sessions.id, caller.sessionId),
        gt(signInHistory.number, sql`greatest(${sessions.number}, ${seenNumber}::bigint)`),
      ),
    )
    .orderBy(signInHistory.number);
  return rows.map(({ entry }) => noticeOf(entry));
}
