import { hitStat, hitStatRow, type HitStat } from '@companion/core/api/statistics';
import { figureSlips } from '@companion/core/editing/slips';
import { desc, eq, sql } from 'drizzle-orm';
import type { Editable } from '../editing/editable';
import { ApiError, rootCause } from '../platform/errors';
import { readCursor, toPage } from '../platform/paging';
import { figureKey, keyOfFigure } from './figures';
import { hitStats, ONE_FIGURE_A_DAY } from './tables';

const PAGE_SIZE = 50;

export const editableStatistics: Editable<HitStat> = {
  name: 'statistics',
  table: hitStats,
  input: hitStat,
  slips: figureSlips,
  row: hitStatRow,

  async list(db, cursor) {
    const { date, category } = hitStats;
    const after = readCursor(cursor, figureKey);
    const rows = await db
      .select()
      .from(hitStats)
      .where(after ? sql`(${date}, ${category}) < (${after[0]}, ${after[1]})` : undefined)
      .orderBy(desc(date), desc(category))
      .limit(PAGE_SIZE + 1);
    return toPage(rows, PAGE_SIZE, keyOfFigure);
  },

  async read(db, id) {
    const [figure] = await db.select().from(hitStats).where(eq(hitStats.id, id));
    return figure;
  },

  async create(db, input, { id = crypto.randomUUID() }) {
    const figure = { ...input, id };
    await db.insert(hitStats).values(figure).catch(refuseSecondFigure);
    return figure;
  },

  async replace(db, id, input) {
    const [figure] = await db
      .update(hitStats)
      .set(input)
      .where(eq(hitStats.id, id))
      .returning()
      .catch(refuseSecondFigure);
    return figure;
  },
};

function refuseSecondFigure(error: unknown): never {
  if (rootCause(error).constraint !== ONE_FIGURE_A_DAY) throw error;
  throw new ApiError(409, 'statisticExists', {
    uk: 'Для цієї дати й категорії вже є запис. Змініть його',
    en: 'This date and category already have a figure. Edit that one',
  });
}
