import { sql } from 'drizzle-orm';
import { quoted, rowOf } from '../imports/faults';
import type { Importer, ImportRun } from '../imports/run';
import type { TableRow } from '../imports/rows';
import { readTable } from '../imports/table';
import { UNIT_COLUMNS } from './columns';
import { unitsShortOfReviewers } from './reviewers';
import { units } from '../records/tables';

const MAX_UNIT_ROWS = 200_000;

type Unit = Omit<typeof units.$inferSelect, 'id'>;
type Counts = Record<'added' | 'changed' | 'unchanged', number>;

export const unitsImporter: Importer = {
  name: 'units',
  async apply(run, paths) {
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const notes: string[] = [];
    for (const path of paths) {
      const file = { ...run.table, path, encoding: run.encoding, maxRows: MAX_UNIT_ROWS, notes };
      const rows: TableRow<typeof UNIT_COLUMNS>[] = [];
      for await (const batch of readTable({ columns: UNIT_COLUMNS }, file)) rows.push(...batch);
      await mergeUnits(run, path, rows, counts);
    }
    run.stopIfRejected(notes);
    return { counts, notes: [...notes, ...(await unitsShortOfReviewers(run.tx))] };
  },
};

async function mergeUnits(
  run: ImportRun,
  path: string,
  rows: TableRow<typeof UNIT_COLUMNS>[],
  counts: Counts,
): Promise<void> {
  const stored = new Map((await run.tx.select().from(units)).map((unit) => [unit.code, unit]));
  const uses = new Map<string | undefined, number>();
  for (const { values } of rows) uses.set(values.code, (uses.get(values.code) ?? 0) + 1);

  const toWrite: Unit[] = [];
  for (const { row, values, faults } of rows) {
    const { code = '' } = values;
    const before = stored.get(code);
    const { name = before?.name, corps = before?.corps ?? null } = values;
    if (faults.length > 0) {
      run.reject(rowOf(path, row), faults);
    } else if (uses.get(code) !== 1) {
      const cause = `${quoted(code)} is in the file more than once`;
      run.reject(rowOf(path, row), [{ column: 'code', cause }]);
    } else if (name === undefined) {
      run.reject(rowOf(path, row), [{ column: 'name', cause: 'is needed for a new unit' }]);
    } else if (before?.name === name && before.corps === corps) {
      counts.unchanged += 1;
    } else {
      counts[before ? 'changed' : 'added'] += 1;
      toWrite.push({ code, name, corps });
    }
  }

  await run.tx.execute(sql`
    insert into units (code, name, corps)
    select code, name, corps
    from json_populate_recordset(null::units, ${JSON.stringify(toWrite)}::text::json)
    on conflict (code) do update set name = excluded.name, corps = excluded.corps`);
}
