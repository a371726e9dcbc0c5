import { ROLES } from '@companion/core/api/account';
import { LANGUAGES } from '@companion/core/people/language';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';

export const units = pgTable('units', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  name: text().notNull(),
  corps: smallint(),
});

/** A member's service record. Both documents are issued from it. */
export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    serviceNumber: text().notNull().unique('users_service_number_unique'),
    /** With none, the member cannot sign in. */
    email: text(),
    lastName: text().notNull(),
    firstName: text().notNull(),
    patronymic: text(),
    birthDate: date().notNull(),
    rankId: smallint().notNull(),
    position: text(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    role: text({ enum: ROLES }).notNull().default('member'),
    language: text({ enum: LANGUAGES }).notNull().default('uk'),
    /** Of the person, not of one document: revoking the document must not free the defender's ID. */
    suspended: boolean().notNull().default(false),
    issuer: text(),
    /** Null when no military document is issued. */
    documentIssuedAt: instant(),
    documentRevoked: boolean().notNull().default(false),
    defenderIdNumber: text(),
    defenderIdValidUntil: date(),
    defenderIdRevoked: boolean().notNull().default(false),
    contractEnd: date(),
    /** A contract with no end date. `contractEnd` is then null. */
    contractOpenEnded: boolean().notNull().default(false),
    /** Missing or captured: cannot sign in, but stays on the unit's list. No import undoes it. */
    frozen: boolean().notNull().default(false),
    /** A discharged record counts as not found. */
    dischargedAt: instant(),
  },
  (user) => [
    index('users_reviewers')
      .on(user.unitId)
      .where(sql`${user.role} = 'reviewer'`),
  ],
);

export const photos = pgTable('photos', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  /** WebP, for screens. */
  image: bytes().notNull(),
  /** WebP of at most 900 bytes, for the photo code. */
  portrait: bytes().notNull(),
  /** `photoHashOf(portrait)`. */
  hash: bytes().notNull(),
});
