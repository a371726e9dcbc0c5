import { PUSH_SERVICES } from '@companion/core/api/account';
import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';
import { users } from '../records/tables';

/** One row: for how many seconds some server has been running. See `runningTime.ts`. */
export const runningTime = pgTable('running_time', {
  onlyRow: boolean().primaryKey().default(true),
  seconds: integer().notNull().default(0),
});

/** One sign-in on one device. Passes are bound to its key. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Which of the member's sign-ins this is. */
    number: integer().notNull().default(0),
    devicePublicKey: bytes().notNull(),
    deviceName: text(),
    pushToken: text().unique('sessions_push_token_unique'),
    pushService: text({ enum: PUSH_SERVICES }),
    /** Counts refreshes. A refresh token is a signed session id and generation. */
    generation: integer().notNull().default(0),
    /** A keyed digest of the request that opened it, by which a repeat of that request is known. */
    requestDigest: bytes(),
    /** When its code expires. Null once its tokens are used, which shows that the reply arrived. */
    repeatableUntil: instant(),
    signedInAt: instant().notNull(),
    lastUsedAt: instant().notNull(),
    /** The running time at `lastUsedAt`. */
    agedFrom: integer().notNull().default(0),
    /** The latest time that any clock has shown while serving it, be that clock ever so wrong. */
    latestClock: instant(),
  },
  (session) => [index().on(session.userId)],
);

/** A pass outlives its sign-in: its credentials stay in use offline, and can still be withdrawn. */
export const passes = pgTable(
  'passes',
  {
    id: bytes().primaryKey(),
    /** Null only for a withdrawal taken from a saved audit log, of someone whom the dump lacks. */
    userId: uuid().references(() => users.id),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    /** No new pass may have it as its id. A series that this database withdrew has itself. */
    series: bytes(),
    withdrawn: boolean().notNull().default(false),
    /** Set once no more credentials are issued for it: by then the last has expired. */
    keepUntil: instant(),
    /** The running time at which `keepUntil` was set. */
    agedFrom: integer().notNull().default(0),
  },
  (pass) => [
    uniqueIndex().on(pass.sessionId, pass.kind),
    index().on(pass.userId),
    index().on(pass.series),
    index('passes_withdrawn')
      .on(pass.id)
      .where(sql`${pass.withdrawn}`),
  ],
);

/** What is left of a dropped pass, should the clock that dropped it prove wrong. */
export const spentPasses = pgTable(
  'spent_passes',
  {
    id: bytes().primaryKey(),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    keepUntil: instant().notNull(),
  },
  (pass) => [index().on(pass.keepUntil)],
);

/** One row. See `series.ts` and `lostPasses.ts`. */
export const seriesState = pgTable('series_state', {
  onlyRow: boolean().primaryKey().default(true),
  /** Keeps a series from telling whose it is. Not from SECRET_KEY, which an import runs without. */
  secret: bytes()
    .notNull()
    .default(sql`uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid())`),
  /** By then every credential that the last restore lost has expired. */
  lostUntil: instant(),
  /** The running time at which `lostUntil` was set. */
  agedFrom: integer().notNull().default(0),
});

export const issuerKeys = pgTable(
  'issuer_keys',
  {
    /** base64url, as in the trust list. */
    id: text().primaryKey(),
    publicKey: bytes().notNull(),
    sealedSeed: bytes().notNull(),
    state: text({ enum: ['spare', 'active', 'retired'] }).notNull(),
    publishedAt: instant().notNull(),
    /** Of a retired key: by then its last credential has expired. */
    keepUntil: instant(),
    /** The running time at which `keepUntil` was set. */
    agedFrom: integer().notNull().default(0),
  },
  (key) => [
    uniqueIndex('issuer_keys_one_active')
      .on(key.state)
      .where(sql`${key.state} = 'active'`),
  ],
);

/** One row. Triggers renew `revision` when a transaction changes the keys or the withdrawals. */
export const trustState = pgTable('trust_state', {
  onlyRow: boolean().primaryKey().default(true),
  revision: uuid().notNull().defaultRandom(),
});
