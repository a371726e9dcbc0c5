import { CODE_MODES, OFFER_CATEGORIES } from '@companion/core/benefits/offers';
import { boolean, date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../records/tables';

export const offers = pgTable(
  'offers',
  {
    id: uuid().primaryKey(),
    category: text({ enum: OFFER_CATEGORIES }).notNull(),
    partner: text().notNull(),
    title: text().notNull(),
    terms: text().notNull(),
    codeMode: text({ enum: CODE_MODES }).notNull(),
    link: text(),
    validUntil: date().notNull(),
    active: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (offer) => [index('offers_by_time').on(offer.createdAt, offer.id)],
);

export const offerUses = pgTable(
  'offer_uses',
  {
    offerId: uuid()
      .notNull()
      .references(() => offers.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    code: text().notNull(),
    at: instant().notNull(),
  },
  (use) => [
    primaryKey({ name: 'offer_uses_key', columns: [use.offerId, use.userId] }),
    unique('offer_codes_differ').on(use.offerId, use.code),
  ],
);
