import { bigserial, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from './columns';

/** One row: whether this database holds a demo or a real service. It never changes kind. */
export const installation = pgTable('installation', {
  onlyRow: boolean().primaryKey().default(true),
  kind: text({ enum: ['demo', 'service'] }).notNull(),
  /** Stands in for SECRET_KEY in a demo that was given none. */
  demoSecret: text(),
  seeded: boolean().notNull().default(false),
});

/** A trigger refuses every change but an insert. */
export const auditLog = pgTable(
  'audit_log',
  {
    id: bigserial({ mode: 'number' }).primaryKey(),
    at: instant().notNull(),
    actor: text().notNull(),
    action: text().notNull(),
    subject: text().notNull(),
    details: jsonb().$type<object>().notNull(),
  },
  (entry) => [index().on(entry.subject, entry.id)],
);

export const media = pgTable('media', {
  id: uuid().primaryKey().defaultRandom(),
  contentType: text().notNull(),
  content: bytes().notNull(),
});
