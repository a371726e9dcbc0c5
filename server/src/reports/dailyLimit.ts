import { SUBMISSIONS_A_DAY } from '@companion/core/reports/refusals';
import { and, desc, eq, gt, isNotNull, lte } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { refuse } from './refuse';
import { reportEvents } from './tables';

const DAY_MS = 86_400_000;

/** Refuses with 429 a member who has used up the last 24 hours' submissions. Lock their record first. */
export async function enforceDailyLimit(tx: Queryable, authorId: string, now: Date): Promise<void> {
  const { actorId, revision, at } = reportEvents;
  const dayAgo = new Date(now.getTime() - DAY_MS);
  const [oldest] = await tx
    .select({ at })
    .from(reportEvents)
    // What a wrong clock dated ahead must not block anyone.
    .where(and(eq(actorId, authorId), isNotNull(revision), gt(at, dayAgo), lte(at, now)))
    .orderBy(desc(at))
    .offset(SUBMISSIONS_A_DAY - 1)
    .limit(1);
  if (!oldest) return;
  const seconds = Math.ceil((oldest.at.getTime() - dayAgo.getTime()) / 1000);
  throw refuse(429, 'tooManySubmissions', { 'retry-after': String(seconds) });
}
