import type { HitStat } from '../api/statistics';
import type { IsoDate } from '../time/kyiv';

const DAY_MS = 86_400_000;

/** Running totals: by category, then by date. */
export type Totals = Map<string, Map<IsoDate, number>>;

export interface DailyCounts {
  figures: HitStat[];
  /** Each category's first total. It covers an unknown time, so it is no day's count. */
  baselines: { category: string; date: IsoDate; total: number }[];
  /** Totals that fell. Those days count as 0. */
  corrections: { category: string; date: IsoDate; change: number }[];
  /** Totals that follow a missing day. Nobody knows how to share out their rise: no figure. */
  gaps: { category: string; lastDate: IsoDate; date: IsoDate }[];
}

export function dailyFromTotals(totals: Totals): DailyCounts {
  const daily: DailyCounts = { figures: [], baselines: [], corrections: [], gaps: [] };
  for (const [category, byDate] of totals) {
    let last: { date: IsoDate; total: number } | undefined;
    for (const [date, total] of [...byDate].sort(([a], [b]) => (a < b ? -1 : 1))) {
      if (!last) {
        daily.baselines.push({ category, date, total });
      } else if (Date.parse(date) - Date.parse(last.date) > DAY_MS) {
        daily.gaps.push({ category, lastDate: last.date, date });
      } else {
        const change = total - last.total;
        if (change < 0) daily.corrections.push({ category, date, change });
        daily.figures.push({ date, category, count: Math.max(change, 0) });
      }
      last = { date, total };
    }
  }
  return daily;
}
