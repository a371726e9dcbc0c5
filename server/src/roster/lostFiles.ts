import { and, eq, sql } from 'drizzle-orm';
import { queryRows, type Queryable } from '../platform/database';
import { lostFiles } from './tables';

// A file imported again after a restore tells of old stops. The saved log has the passes that those
// ended, so any other pass that the restore lost came later, and is good.

/** Names the rows of `incoming` by the cells that can end a pass, however their file was saved. */
export async function digestOfIncoming(tx: Queryable): Promise<string> {
  const cells = sql`row(service_number, email, document_status, defender_id_valid_until)::text`;
  const [row] = await queryRows<{ digest: string | null }>(
    tx,
    sql`select sum(hashtextextended(${cells}, 0))::text as digest from incoming`,
  );
  return row?.digest ?? '';
}

export async function markFilesLost(tx: Queryable, digests: string[]): Promise<void> {
  for (const digest of digests) await tx.insert(lostFiles).values({ digest }).onConflictDoNothing();
}

/** True the first time that a lost file comes again. */
export async function takeAsRepeat(tx: Queryable, digest: string): Promise<boolean> {
  const awaited = and(eq(lostFiles.digest, digest), eq(lostFiles.repeated, false));
  const taken = await tx.update(lostFiles).set({ repeated: true }).where(awaited).returning();
  return taken.length > 0;
}
