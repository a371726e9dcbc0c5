import { ROLES } from '@companion/core/api/account';
import { LANGUAGES } from '@companion/core/people/language';
import type { PersonName } from '@companion/core/people/names';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, instant } from '../platform/columns';

export const units = pgTable('units', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  name: text().notNull(),
  corps: smallint(),
});

/** The full name, in the alphabet's order whatever the database's own locale. */
export function nameOrderOf(name: Record<keyof PersonName, SQLWrapper>): SQL<string> {
  const parts = sql`${name.lastName} || ' ' || ${name.firstName}`;
  return sql`((${parts} || coalesce(' ' || ${name.patronymic}, '')) collate "und-x-icu")`;
}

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
    index('users_roll')
      .on(user.unitId, nameOrderOf(user), user.id)
      .where(sql`${user.dischargedAt} is null`),
    index('users_roll_stopped')
      .on(user.unitId, nameOrderOf(user), user.id)
      .where(sql`${user.suspended} or ${user.frozen}`),
    index('users_roll_unaddressed')
      .on(user.unitId, nameOrderOf(user), user.id)
      .where(sql`${user.email} is null`),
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

/** Named as the columns of `users` are, but for the photo. */
export const REPLACEABLE_FIELDS = [
  'email',
  'last_name',
  'first_name',
  'patronymic',
  'rank_id',
  'position',
  'contract_end',
  'photo',
] as const;
export type ReplaceableField = (typeof REPLACEABLE_FIELDS)[number];

/**
 * What an import must not bring back: every address that a record had before, and whatever an
 * officer's change replaced. A record's present value is never here.
 */
export const replacedValues = pgTable(
  'replaced_values',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    field: text({ enum: REPLACEABLE_FIELDS }).notNull(),
    /** The column as text. A contract's end is `YYYY-MM-DD` or `open`; a photo, its hash in hex. */
    value: text().notNull(),
  },
  (replaced) => [primaryKey({ columns: [replaced.userId, replaced.field, replaced.value] })],
);
