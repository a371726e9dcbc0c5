import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { z } from 'zod';
import { restoreWithdrawals, WITHDRAWAL_ACTION } from '../documents/passes';
import type { Queryable } from '../platform/database';
import { auditLog } from '../platform/tables';
import type { SavedEntry } from './savedLog';

const withdrawal = z.object({
  keepUntil: z.coerce.date(),
  passes: z.array(z.object({ id: z.base64url().length(8), kind: z.enum(DOCUMENT_KINDS) })).min(1),
});

/** Most of a log is withdrawals, so those that can be read are reapplied together. Gives them. */
export async function reapplyWithdrawals(
  tx: Queryable,
  entries: SavedEntry[],
): Promise<SavedEntry[]> {
  const readable = entries.flatMap((entry) => {
    const details = entry.action === WITHDRAWAL_ACTION && withdrawal.safeParse(entry.details).data;
    return details ? [{ entry, ...details }] : [];
  });
  if (readable.length === 0) return [];

  await restoreWithdrawals(
    tx,
    readable.flatMap(({ entry: { subject: holder }, passes, keepUntil }) =>
      passes.map(({ id, kind }) => ({ id: Buffer.from(id, 'base64url'), kind, holder, keepUntil })),
    ),
  );
  // A later restore may need them from this database's log.
  await tx.insert(auditLog).values(readable.map(({ entry }) => ({ ...entry, id: undefined })));
  return readable.map(({ entry }) => entry);
}
