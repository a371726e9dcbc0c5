import { basename } from 'node:path';
import { Writable } from 'node:stream';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import type { Operator } from '../platform/operator';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import { OperatorError } from '../platform/errors';
import type { Services } from '../platform/services';
import type { TableOptions } from './columns';
import { describeFault, type Fault } from './faults';

export interface ImportOptions extends TableOptions {
  dryRun?: boolean;
  skipBadRows?: boolean;
  encoding?: string;
  restoreReplaced?: boolean;
}

/** One import, inside its one transaction. */
export interface ImportRun {
  tx: Queryable;
  now: Date;
  actor: string;
  encoding: string;
  table: TableOptions;
  restoreReplaced: boolean;
  /** Prints a bad row's faults. Call it once a row, and leave that row out. */
  reject(place: string, faults: Fault[]): void;
  /** Ends an import that bad rows have already doomed, with any notes that may explain them. */
  stopIfRejected(notes?: string[]): void;
  progress(message: string): void;
}

export interface ImportSummary {
  /** Printed in order and audited, as in `{ added: 3, changed: 1, unchanged: 0 }`. */
  counts: Record<string, number>;
  /** Lines printed under the counts. */
  notes?: string[];
}

export interface Importer {
  /** The word after `import`. */
  name: string;
  apply(run: ImportRun, paths: string[]): Promise<ImportSummary>;
}

type Importing = Pick<Operator, 'out' | 'err' | 'actor'> & {
  services: Pick<Services, 'db' | 'clock'>;
};

/** Applies the files whole or not at all, audits the import and prints its summary. */
export async function runImport(
  { services, out, err, actor }: Importing,
  importer: Importer,
  paths: string[],
  options: ImportOptions = {},
): Promise<ImportSummary> {
  const { dryRun, skipBadRows, encoding = 'utf-8', restoreReplaced = false, ...table } = options;
  let summary: ImportSummary = { counts: {} };
  let rejected = 0;

  function reject(place: string, faults: Fault[]): void {
    rejected += 1;
    for (const fault of faults) err.write(`${describeFault(place, fault)}\n`);
  }

  function stopIfRejected(notes: string[] = []): void {
    if (rejected === 0 || skipBadRows) return;
    for (const note of notes) err.write(`${note}\n`);
    throw new OperatorError(
      `Nothing was imported: ${rejected} bad ${rejected === 1 ? 'row' : 'rows'}. ` +
        'Mend the file, or add --skip-bad-rows to take the rest.',
    );
  }

  const progress = (message: string): void => void err.write(`${message}\n`);

  try {
    await services.db.transaction(async (tx) => {
      // Imports of one kind take turns, so that each compares its rows with what the last one left.
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`import ${importer.name}`}))`);
      const now = services.clock.now();
      const settings = { encoding, table, restoreReplaced };
      const run = { tx, now, actor, ...settings, reject, stopIfRejected, progress };
      summary = await importer.apply(run, paths);
      stopIfRejected();
      if (rejected > 0) summary.counts.skipped = rejected;
      const details = { files: paths.map((path) => basename(path)), ...summary.counts };
      await recordAudit(tx, { at: now, actor, action: 'import', subject: importer.name, details });
      if (dryRun) tx.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }

  const counts = Object.entries(summary.counts).map(([what, count]) => `${count} ${what}`);
  const heading = dryRun
    ? `Dry run of ${importer.name}, nothing saved`
    : `Imported ${importer.name}`;
  out.write([`${heading}: ${counts.join(', ')}.`, ...(summary.notes ?? []), ''].join('\n'));
  return summary;
}

/** Imports the demo's own files, printing nothing but their faults. */
export async function seedFrom(
  services: Importing['services'],
  importer: Importer,
  paths: string[],
): Promise<void> {
  const out = new Writable({ write: (_chunk, _encoding, done) => done() });
  await runImport({ services, out, err: process.stderr, actor: 'demo' }, importer, paths);
}
