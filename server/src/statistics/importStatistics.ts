import { basename } from 'node:path';
import { figureSlips, SLIPS } from '@companion/core/editing/slips';
import { dailyFromTotals, type DailyCounts, type Totals } from '@companion/core/statistics/daily';
import { quoted, rowOf, type Fault } from '../imports/faults';
import { readJsonArray } from '../imports/json';
import type { Importer, ImportRun } from '../imports/run';
import { saveFigures } from './figures';
import { readTotals, type TotalsRow } from './readTotals';

const MAX_NOTES_OF_A_KIND = 100;
const MIN_FALLS_TO_JUDGE = 5;

/** Turns files of running totals into daily counts. The files are read as one series. */
export const statisticsImporter: Importer = {
  name: 'statistics',
  async apply(run, paths) {
    const totals: Totals = new Map();
    const ignored = new Set<string>();
    for (const path of paths) {
      const { rows, textColumns } = readTotals(await readJsonArray(path, run.encoding));
      for (const column of textColumns) ignored.add(column);
      addFile(run, path, rows, totals);
    }
    run.stopIfRejected();

    const daily = dailyFromTotals(totals);
    const { added, changed } = await saveFigures(run.tx, daily.figures);
    return {
      counts: { added, changed, unchanged: daily.figures.length - added - changed },
      notes: [...describe(daily), ...listed('Text columns, ignored', [...ignored].map(quoted))],
    };
  },
};

function addFile(run: ImportRun, path: string, rows: TotalsRow[], totals: Totals): void {
  const cause = whyNotTotals(rows);
  if (cause) return run.reject(basename(path), [{ cause }]);
  rows.forEach((row, index) => {
    const faults = [...row.faults, ...dateSlips(row, run.now), ...disagreements(row, totals)];
    if (faults.length > 0) run.reject(rowOf(path, index + 1), faults);
    else addRow(row, totals);
  });
}

function addRow({ date, totals: rowTotals }: TotalsRow, totals: Totals): void {
  for (const [category, total] of rowTotals) {
    totals.set(category, (totals.get(category) ?? new Map()).set(date, total));
  }
}

function dateSlips({ date }: TotalsRow, now: Date): Fault[] {
  const slips = date ? figureSlips({ date }, now) : [];
  return slips.map(({ code }) => ({ column: 'date', cause: `${date}. ${SLIPS[code].en}` }));
}

function disagreements({ date, totals: rowTotals }: TotalsRow, totals: Totals): Fault[] {
  return [...rowTotals].flatMap(([column, total]) => {
    const earlier = totals.get(column)?.get(date) ?? total;
    if (Object.is(earlier, total)) return [];
    return { column, cause: `an earlier row gives ${date} the total ${earlier}, not ${total}` };
  });
}

/**
 * A list of corrections or of daily counts has the same shape as one of totals, and would
 * overwrite good figures with nonsense. It shows itself by falling about as often as it rises.
 */
function whyNotTotals(rows: TotalsRow[]): string | null {
  const last = new Map<string, number>();
  let rises = 0;
  let falls = 0;
  for (const row of rows.toSorted((a, b) => (a.date < b.date ? -1 : 1))) {
    for (const [category, total] of row.totals) {
      const change = total - (last.get(category) ?? total);
      if (change > 0) rises += 1;
      if (change < 0) falls += 1;
      last.set(category, total);
    }
  }
  if (last.size === 0) return 'it has no column of numbers';
  if (falls < MIN_FALLS_TO_JUDGE || falls * 2 < rises) return null;
  return (
    `these are not running totals: they fall ${falls} times and rise ${rises}. ` +
    'Leave out a file of corrections or of daily counts'
  );
}

function describe({ baselines, corrections, gaps }: DailyCounts): string[] {
  return [
    ...listed(
      "First totals, which are no day's count",
      baselines.map(({ date, category, total }) => `${date} ${category}: ${total}`),
    ),
    ...listed(
      'Downward corrections, counted as 0',
      corrections.map(({ date, category, change }) => `${date} ${category}: ${change}`),
    ),
    ...listed(
      'Gaps, left with no figure',
      gaps.map(({ date, category, lastDate }) => `${date} ${category}: no total since ${lastDate}`),
    ),
  ];
}

function listed(heading: string, lines: string[]): string[] {
  if (lines.length === 0) return [];
  const shown = lines.toSorted().slice(0, MAX_NOTES_OF_A_KIND);
  if (shown.length < lines.length) shown.push(`and ${lines.length - shown.length} more`);
  return [`${heading} (${lines.length}):`, ...shown.map((line) => `  ${line}`)];
}
