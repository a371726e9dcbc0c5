import { afterAll } from 'vitest';
import { RECORD_TABLE } from '../../roster/columns';
import { describeFault } from '../faults';
import { readTable, type TableFile } from '../table';
import { scratchFolder, workbook } from './files';

/** Reads files of records with no database. */
export function tableReaders() {
  const folder = scratchFolder();
  afterAll(folder.remove);

  async function readPath(path: string, options: Partial<TableFile> = {}) {
    const notes: string[] = [];
    const rows = [];
    const file = { path, encoding: 'utf-8', maxRows: 100_000, notes, ...options };
    for await (const batch of readTable(RECORD_TABLE, file)) rows.push(...batch);
    return {
      notes,
      good: rows
        .filter(({ faults }) => !faults.length)
        .map(({ row, values }) => ({ row, ...values })),
      faults: rows.flatMap(({ row, faults }) =>
        faults.map((each) => describeFault(`${row}`, each)),
      ),
    };
  }

  return {
    folder,
    readPath,
    read: (content: string | Buffer, options?: Partial<TableFile>) =>
      readPath(folder.write('table.csv', content), options),
    readSheets: (...content: Parameters<typeof workbook>) =>
      readPath(folder.write('table.XLSX', workbook(...content))),
  };
}
