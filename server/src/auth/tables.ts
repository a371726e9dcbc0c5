import { bigserial, index, integer, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';
import { users } from '../records/tables';

/** A row for each code asked for in the last hour. Keyed digests only: it names nobody. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    pairDigest: bytes().notNull(),
    addressDigest: bytes().notNull(),
    codeDigest: bytes().notNull(),
    askedAt: instant().notNull(),
    tries: smallint().notNull().default(0),
  },
  (code) => [index().on(code.pairDigest, code.id), index().on(code.addressDigest)],
);

/** One sign-in on one device. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    devicePublicKey: bytes().notNull(),
    deviceName: text(),
    pushToken: text().unique('sessions_push_token_unique'),
    /** Counts refreshes. A refresh token is a signed session id and generation. */
    generation: integer().notNull().default(0),
    signedInAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (session) => [index().on(session.userId)],
);
