import type { ChangeState, Difference, PersonChange } from '@companion/core/api/people';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';
import { units, users } from '../records/tables';

/** By a record's id, values of its columns in `users`. */
export type Premises = Record<string, Record<string, unknown>>;

/** Every change that a reviewer has made or proposed. */
export const personChanges = pgTable(
  'person_changes',
  {
    /** Made by the caller, so that a repeat is known for what it is. */
    id: uuid().primaryKey(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    personId: uuid()
      .notNull()
      .references(() => users.id),
    proposerId: uuid()
      .notNull()
      .references(() => users.id),
    proposedAt: instant().notNull(),
    reason: text().notNull(),
    change: jsonb().$type<PersonChange>().notNull(),
    differences: jsonb().$type<Difference[]>().notNull(),
    /** A trigger lapses a proposal as soon as one of these stops being true. */
    premises: jsonb().$type<Premises>().notNull(),
    state: text().$type<ChangeState>().notNull(),
    /** Null for a stop that held at once. */
    deciderId: uuid().references(() => users.id),
    comment: text(),
  },
  (change) => [
    index().on(change.personId, change.proposedAt),
    index().on(change.proposerId, change.proposedAt),
    index('person_changes_awaiting')
      .on(change.unitId, change.proposedAt, change.id)
      .where(sql`${change.state} = 'awaiting'`),
  ],
);
export type ChangeRow = typeof personChanges.$inferSelect;

/** With a literal, so that a query can be matched to the partial index. */
export const AWAITING = sql`${personChanges.state} = 'awaiting'`;

/** A photo that a reviewer has uploaded to look at, and may then propose. */
export const uploadedPhotos = pgTable(
  'uploaded_photos',
  {
    id: uuid().primaryKey().defaultRandom(),
    personId: uuid()
      .notNull()
      .references(() => users.id),
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    image: bytes().notNull(),
    portrait: bytes().notNull(),
    hash: bytes().notNull(),
  },
  (photo) => [index().on(photo.uploaderId)],
);

/**
 * Triggers add a row for each person who joins a unit or changes their name. Past 100 of them, one
 * row with no person replaces the unit's rows. Writers never wait for one another, so a unit may
 * have several of those too: its revision is all of them.
 */
export const rollRevisions = pgTable(
  'roll_revisions',
  { unitId: uuid().notNull(), revision: uuid().notNull().defaultRandom(), personId: uuid() },
  (roll) => [primaryKey({ columns: [roll.unitId, roll.revision] })],
);
