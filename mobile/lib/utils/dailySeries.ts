import type { HitStat } from '@companion/core/api/statistics';
import { compareCategories } from '@companion/core/statistics/categories';
import type { IsoDate } from '@companion/core/time/kyiv';

export const CHART_DAYS = 30;

export interface DailySeries {
  from: IsoDate;
  /** The latest date that has a figure. */
  to: IsoDate;
  /** A count for each day from `from` to `to`; null is a day with no figure, which is not a zero. */
  categories: { category: string; counts: (number | null)[] }[];
}

// UTC is only the arithmetic here: its days are all 24 hours long.
const DAY_MS = 86_400_000;
const daysBefore = (date: IsoDate, days: number) =>
  new Date(Date.parse(date) - days * DAY_MS).toISOString().slice(0, 10);

/** Lays figures, oldest first, out by category over the 30 days that end with the last of them. */
export function seriesOf(figures: HitStat[]): DailySeries | null {
  const to = figures.at(-1)?.date;
  if (!to) return null;
  const days = Array.from({ length: CHART_DAYS }, (_, day) => daysBefore(to, CHART_DAYS - 1 - day));
  const counts = new Map(
    figures.map(({ date, category, count }) => [`${date} ${category}`, count]),
  );
  const categories = [...new Set(figures.map(({ category }) => category))].sort(compareCategories);
  return {
    from: daysBefore(to, CHART_DAYS - 1),
    to,
    categories: categories.map((category) => ({
      category,
      counts: days.map((date) => counts.get(`${date} ${category}`) ?? null),
    })),
  };
}
