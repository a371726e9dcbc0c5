import { and, isNull, sql } from 'drizzle-orm';
import type { Importer, ImportRun, ImportSummary } from '../imports/run';
import { users } from '../records/tables';
import { moveOpenReports } from '../reports/unitChange';
import { dropBadRecords } from './checkRecords';
import { mergeRecords, type Merged } from './mergeRecords';
import { unitsShortOfReviewers } from './reviewers';
import { stageRecords } from './stageRecords';
import { counted, listed, listedAsReplaced } from './summary';

/** From this many new rows, later queries are planned on fresh statistics. */
const ANALYZE_ROWS = 10_000;

export const recordsImporter: Importer = {
  name: 'records',
  async apply(run, paths) {
    const { tx } = run;
    await tx.execute(sql`set local work_mem = '64MB'`);
    const notes: string[] = [];
    const files: Merged[] = [];

    for (const [index, path] of paths.entries()) {
      const header = await stageRecords(run, path, notes);
      notes.push(...(await dropBadRecords(run, path, header)));
      // An earlier file is merged even so: the later ones are checked against it.
      if (index === paths.length - 1) run.stopIfRejected(notes);
      const merged = await mergeRecords(run, path);
      await tx.execute(sql`drop table incoming`);
      if (merged.added >= ANALYZE_ROWS) await tx.execute(sql`analyze users`);
      files.push(merged);
    }

    const summary = await summarise(run, files, notes);
    // Last, because it locks reports that their reviewers may be deciding.
    if (files.some(({ changed }) => changed > 0)) await moveOpenReports(tx, run.now);
    return summary;
  },
};

async function summarise(run: ImportRun, files: Merged[], notes: string[]): Promise<ImportSummary> {
  const total = (what: 'added' | 'changed' | 'unchanged' | 'signInsEnded'): number =>
    files.reduce((sum, file) => sum + file[what], 0);
  const statusesKept = files.flatMap((file) => file.statusesKept);
  const replaced = files.flatMap((file) => file.replaced);
  const unreachable = await run.tx.$count(
    users,
    and(isNull(users.email), isNull(users.dischargedAt)),
  );
  return {
    counts: {
      added: total('added'),
      changed: total('changed'),
      unchanged: total('unchanged'),
      ...(run.restoreReplaced && { restored: replaced.length }),
    },
    notes: [
      ...notes,
      ...counted('Records with no email address, which cannot sign in', unreachable),
      ...(await unitsShortOfReviewers(run.tx)),
      ...counted('Sign-ins ended by a changed address', total('signInsEnded')),
      ...listed('Held back, since no import undoes a status', statusesKept),
      ...listedAsReplaced(run, replaced),
    ],
  };
}
