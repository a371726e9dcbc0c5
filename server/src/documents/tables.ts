import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables';
import { bytes, instant } from '../platform/columns';
import { users } from '../records/tables';

/** A pass outlives its sign-in: its credentials stay in use offline, and can still be withdrawn. */
export const passes = pgTable(
  'passes',
  {
    id: bytes().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    withdrawn: boolean().notNull().default(false),
    /** Set once no more credentials are issued for it: by then the last has expired. */
    keepUntil: instant(),
  },
  (pass) => [
    uniqueIndex().on(pass.sessionId, pass.kind),
    index().on(pass.userId),
    index('passes_withdrawn')
      .on(pass.id)
      .where(sql`${pass.withdrawn}`),
  ],
);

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
