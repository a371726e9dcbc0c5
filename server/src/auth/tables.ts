import {
  bigserial,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** The running time at `askedAt`. */
    agedFrom: integer().notNull().default(0),
    tries: smallint().notNull().default(0),
  },
  (code) => [index().on(code.pairDigest, code.id), index().on(code.addressDigest)],
);

/** Each member's latest sign-ins, ended ones too: for the daily limit, and to tell other devices. */
export const signInHistory = pgTable(
  'sign_in_history',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Counts this member's sign-ins, from 1. */
    number: integer().notNull(),
    sessionId: uuid().notNull(),
    deviceName: text(),
    signedInAt: instant().notNull(),
  },
  (entry) => [primaryKey({ columns: [entry.userId, entry.number] })],
);
