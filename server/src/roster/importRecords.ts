import { sql } from 'drizzle-orm';
import type { Importer } from '../imports/run';
import { moveOpenReports } from '../reports/unitChange';
import { dropBadRecords } from './checkRecords';
import { mergeRecords } from './mergeRecords';
import { unitsShortOfReviewers } from './reviewers';
import { stageRecords } from './stageRecords';

/** From this many new rows, later queries are planned on fresh statistics. */
const ANALYZE_ROWS = 10_000;

export const recordsImporter: Importer = {
  name: 'records',
  async apply(run, paths) {
    const { tx } = run;
    await tx.execute(sql`set local work_mem = '64MB'`);
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const notes: string[] = [];
    let heldBack: string[] = [];
    let signInsEnded = 0;

    for (const [index, path] of paths.entries()) {
      await stageRecords(run, path, notes);
      await dropBadRecords(run, path);
      // An earlier file is merged even so: the later ones are checked against it.
      if (index === paths.length - 1) run.stopIfRejected(notes);
      const merged = await mergeRecords(run, path);
      await tx.execute(sql`drop table incoming`);
      if (merged.added >= ANALYZE_ROWS) await tx.execute(sql`analyze users`);
      counts.added += merged.added;
      counts.changed += merged.changed;
      counts.unchanged += merged.unchanged;
      signInsEnded += merged.signInsEnded;
      heldBack = heldBack.concat(merged.heldBack);
    }

    notes.push(...(await unitsShortOfReviewers(tx)));
    // Last, because it locks reports that their reviewers may be deciding.
    if (counts.changed > 0) await moveOpenReports(tx, run.now);

    if (signInsEnded > 0) notes.push(`Sign-ins ended by a changed address: ${signInsEnded}.`);
    if (heldBack.length > 0) {
      notes.push(`Held back, since only \`status\` restores: ${heldBack.length}.`);
    }
    return { counts, notes: notes.concat(heldBack) };
  },
};
