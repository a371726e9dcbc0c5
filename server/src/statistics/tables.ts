import { date, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

export const ONE_FIGURE_A_DAY = 'one_figure_a_day';

export const hitStats = pgTable(
  'hit_stats',
  {
    id: uuid().primaryKey().defaultRandom(),
    date: date().notNull(),
    category: text().notNull(),
    /** That day's alone, not a running total. */
    count: integer().notNull(),
  },
  (stat) => [unique(ONE_FIGURE_A_DAY).on(stat.date, stat.category)],
);
