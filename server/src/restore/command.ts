import { max, sql } from 'drizzle-orm';
import { endSessions } from '../auth/sessions';
import { signInCodes } from '../auth/tables';
import { markPassesLost } from '../documents/lostPasses';
import { releasePasses } from '../documents/passes';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import type { CommandLine, Operator } from '../platform/operator';
import type { Services } from '../platform/services';
import { auditLog } from '../platform/tables';
import { needsNoReplay, reapply } from './reapply';
import { fingerprintOf, lostEntries, type SavedEntry } from './savedLog';
import { reappliedEntries } from './tables';
import { reapplyWithdrawals } from './withdrawals';

const ACTION = 'after-restore';

interface Replayed {
  /** How many entries of each action hold again. */
  reapplied: Record<string, number>;
  /** A line for each of the others. */
  left: string[];
}

export function addRestoreCommand({ program, operate }: CommandLine): void {
  program
    .command(ACTION)
    .description('Run it after restoring a dump: ends every sign-in, and keeps good passes good')
    .option('--audit <file>', 'also reapply what this saved audit log has and the database lacks')
    .action(({ audit }: { audit?: string }) =>
      operate((operator) => afterRestore(operator, audit)),
    );
}

/** A dump revives the sign-ins, codes, passes and keys that ended after it was made. */
async function afterRestore(operator: Operator, savedLog: string | undefined): Promise<void> {
  const { services, actor, out } = operator;
  const { ended, replayed } = await services.db.transaction(async (tx) => {
    const at = services.clock.now();
    const by = { actor, cause: ACTION };
    await releasePasses(tx, at);
    const ended = await endSessions(tx, at, sql`true`, by);
    await tx.delete(signInCodes);
    const replayed = await markPassesLost(tx, at, by, async () =>
      savedLog === undefined ? null : replayLog(tx, services, operator.resolvePath(savedLog)),
    );
    const details = { ended, reapplied: replayed?.reapplied, left: replayed?.left.length };
    await recordAudit(tx, { at, actor, action: ACTION, subject: '', details });
    return { ended, replayed };
  });
  out.write(
    `Sign-ins ended: ${ended}.${replayed ? summaryOf(replayed) : ' No pass is withdrawn.'}\n`,
  );
}

async function replayLog(tx: Queryable, services: Services, path: string): Promise<Replayed> {
  const [last] = await tx.select({ id: max(auditLog.id) }).from(auditLog);
  const replay = { tx, services, lastEntryId: last?.id ?? 0 };
  const reapplied: Replayed['reapplied'] = {};
  const left = new Map<SavedEntry, string>();
  const proposals = new Map<unknown, SavedEntry>();

  for await (const entries of lostEntries(tx, path)) {
    const withdrawals = new Set(await reapplyWithdrawals(tx, entries));
    const settled: SavedEntry[] = [];
    for (const entry of entries.filter((each) => !needsNoReplay(each))) {
      // A lost proposal that was decided is not to be made again: the decision stands for it.
      const proposal = proposals.get(entry.details.changeId);
      if (proposal && left.delete(proposal)) settled.push(proposal);
      if (entry.action === 'change-proposed') proposals.set(entry.details.changeId, entry);

      const obstacle = withdrawals.has(entry) ? null : await reapply(replay, entry);
      if (obstacle) {
        left.set(entry, describe(entry, obstacle));
      } else {
        settled.push(entry);
        reapplied[entry.action] = (reapplied[entry.action] ?? 0) + 1;
      }
    }
    const rows = settled.map((entry) => ({ fingerprint: fingerprintOf(entry) }));
    if (rows.length > 0) await tx.insert(reappliedEntries).values(rows).onConflictDoNothing();
  }
  return { reapplied, left: [...left.values()] };
}

function describe({ at, action, subject, details }: SavedEntry, obstacle: string): string {
  return `  ${at.toISOString()} ${action} ${subject}: ${obstacle}. ${JSON.stringify(details)}`;
}

function summaryOf({ reapplied, left }: Replayed): string {
  const counts = Object.entries(reapplied).map(([action, count]) => `${count} ${action}`);
  const lines = [`Reapplied: ${counts.join(', ') || 'nothing'}.`, `Not reapplied: ${left.length}.`];
  return ['', ...lines, ...left].join('\n');
}
