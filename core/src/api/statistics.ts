import { z } from 'zod';
import { cursorQuery, filter, isoDate } from './common';
import { requiredText } from './editing';

export const MAX_COUNT = 100_000_000;

/**
 * Both dates are included. With no `to`, the range ends on the latest date up to today that has a
 * figure; with no `from`, it is 30 days long. So the home screen asks with neither.
 */
export const statisticsQuery = cursorQuery.extend({
  from: filter(isoDate),
  to: filter(isoDate),
});

/**
 * `GET /statistics?from=&to=&cursor=`: a page of up to 1,000, oldest first. A day with no figure
 * has no item. It is also the input of `/editor/statistics`: 409 `statisticExists` for a second
 * figure of one date and category.
 */
export const hitStat = z.object({
  date: isoDate,
  /** See `statistics/categories.ts`. */
  category: requiredText(60),
  count: z.int().min(0).max(MAX_COUNT),
});
export type HitStat = z.infer<typeof hitStat>;

export const hitStatRow = hitStat.extend({ id: z.string() });
export type HitStatRow = z.infer<typeof hitStatRow>;
