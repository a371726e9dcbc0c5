import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { RUNNING_TIME } from '../documents/runningTime';
import { placeholders, reusable } from '../platform/database';
import { signInCodes } from './tables';

const OF_PAIR = eq(signInCodes.pairDigest, sql.placeholder('pairDigest'));
const IN_PERIOD = and(
  gt(signInCodes.askedAt, sql.placeholder('from')),
  lt(signInCodes.askedAt, sql.placeholder('to')),
);

export const lockKey = reusable((db) =>
  db
    .select({ locked: sql`true` })
    .from(sql`pg_advisory_xact_lock(${sql.placeholder('key')})`)
    .prepare('lock_key'),
);

/** Oldest first. */
export const codesOfPair = reusable((db) =>
  db
    .select()
    .from(signInCodes)
    .where(and(OF_PAIR, IN_PERIOD))
    .orderBy(signInCodes.id)
    .prepare('codes_of_pair'),
);

export const nthCodeOfAddress = reusable((db) =>
  db
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(and(eq(signInCodes.addressDigest, sql.placeholder('addressDigest')), IN_PERIOD))
    .offset(sql.placeholder('skip'))
    .limit(1)
    .prepare('nth_code_of_address'),
);

export const addCode = reusable((db) =>
  db
    .insert(signInCodes)
    .values({
      ...placeholders('pairDigest', 'addressDigest', 'codeDigest', 'askedAt'),
      agedFrom: RUNNING_TIME,
    })
    .prepare('add_code'),
);

export const dropCodesOfPair = reusable((db) =>
  db.delete(signInCodes).where(OF_PAIR).prepare('drop_codes_of_pair'),
);
