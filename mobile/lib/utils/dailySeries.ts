import type { HitStat } from '@companion/core/api/statistics';
import { compareCategories } from '@companion/core/statistics/categories';
import { plusDays } from '@companion/core/reports/calendar';
import type { IsoDate } from '@companion/core/time/kyiv';

export const CHART_DAYS = 30;

export interface DailySeries {
  from: IsoDate;
  /** The latest date that has a figure. */
  to: IsoDate;
  /** A count for each day from `from` to `to`; null is a day with no figure, which is not a zero. */
  categories: { category: string; counts: (number | null)[] }[];
}

/** The place of the last day that has a figure. */
export function latestDayOf(counts: (number | null)[]): number {
  return counts.map((count) => count !== null).lastIndexOf(true);
}

/** Lays figures, oldest first, out by category over the 30 days that end with the last of them. */
export function seriesOf(figures: HitStat[]): DailySeries | null {
  const to = figures.at(-1)?.date;
  if (!to) return null;
  const from = plusDays(to, 1 - CHART_DAYS);
  const days = Array.from({ length: CHART_DAYS }, (_, day) => plusDays(from, day));
  const counts = new Map(
    figures.map(({ date, category, count }) => [`${date} ${category}`, count]),
  );
  const categories = [...new Set(figures.map(({ category }) => category))].sort(compareCategories);
  return {
    from,
    to,
    categories: categories.map((category) => ({
      category,
      counts: days.map((date) => counts.get(`${date} ${category}`) ?? null),
    })),
  };
}
