import { isoDate, type Page } from '@companion/core/api/common';
import { hitStat, type HitStat } from '@companion/core/api/statistics';
import type { IsoDate } from '@companion/core/time/kyiv';
import { and, sql } from 'drizzle-orm';
import { z } from 'zod';
import { queryRows, type Queryable } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { hitStats } from './tables';

const PAGE_SIZE = 1000;
const DEFAULT_DAYS = 30;

const { date, category, count } = hitStats;

export const figureKey = z.tuple([isoDate, hitStat.shape.category]);
export const keyOfFigure = (figure: HitStat): string[] => [figure.date, figure.category];

export async function listFigures(
  db: Queryable,
  { from, to, cursor }: { from?: IsoDate; to?: IsoDate; cursor?: string },
  today: IsoDate,
): Promise<Page<HitStat>> {
  const last = to
    ? sql`${to}::date`
    : sql`(select max(${date}) from ${hitStats} where ${date} <= ${today})`;
  const first = from ?? sql`${last} - ${DEFAULT_DAYS - 1}::int`;
  const after = readCursor(cursor, figureKey);
  const rows = await db
    .select({ date, category, count })
    .from(hitStats)
    .where(
      and(
        sql`${date} between ${first} and ${last}`,
        after ? sql`(${date}, ${category}) > (${after[0]}, ${after[1]})` : undefined,
      ),
    )
    .orderBy(date, category)
    .limit(PAGE_SIZE + 1);
  return toPage(rows, PAGE_SIZE, keyOfFigure);
}

export interface FiguresSaved {
  added: number;
  changed: number;
}

/** Adds the figures, replacing any of the same date and category. No two may share those. */
export async function saveFigures(db: Queryable, figures: HitStat[]): Promise<FiguresSaved> {
  const [saved] = await queryRows<FiguresSaved>(
    db,
    sql`
      with written as (
        insert into ${hitStats} as stored (date, category, count)
        select date, category, count
        from json_populate_recordset(null::${hitStats}, ${JSON.stringify(figures)}::json)
        on conflict (date, category) do update set count = excluded.count
        where stored.count <> excluded.count
        returning xmax = 0 as added
      )
      select count(*) filter (where added)::int as added,
        count(*) filter (where not added)::int as changed
      from written`,
  );
  return saved as FiguresSaved;
}
