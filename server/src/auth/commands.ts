import { eq, sql } from 'drizzle-orm';
import { lockRecord } from '../records/lockRecord';
import type { CommandLine, Operator } from '../platform/operator';
import { releasePasses, withdrawPasses } from '../documents/passes';
import { passes } from '../documents/tables';
import { recordAudit } from '../platform/audit';
import { endSessions } from './sessions';
import { sessions, signInCodes } from './tables';

export function addSignInCommands({ program, operate }: CommandLine): void {
  program
    .command('sign-out')
    .description('End a member’s sign-in on every device, and withdraw their passes')
    .argument('<service-number>')
    .action((serviceNumber: string) => operate((operator) => signOut(operator, serviceNumber)));

  program
    .command('after-restore')
    .description('End every sign-in but withdraw no pass; run it after restoring a dump')
    .action(() => operate(afterRestore));
}

async function signOut({ services, actor, out }: Operator, typedNumber: string): Promise<void> {
  const { ended, subject } = await services.db.transaction(async (tx) => {
    const { id, serviceNumber: subject } = await lockRecord(tx, typedNumber);
    const at = services.clock.now();
    const ended = await endSessions(tx, at, eq(sessions.userId, id));
    // Passes from before a restore have no sign-in.
    await withdrawPasses(tx, at, eq(passes.userId, id));
    await recordAudit(tx, { at, actor, action: 'sign-out', subject, details: { ended } });
    return { ended, subject };
  });
  out.write(`${subject}: sign-ins ended: ${ended}. Every pass is withdrawn.\n`);
}

/** A dump revives the sign-ins and codes that ended after it was made. */
async function afterRestore({ services, actor, out }: Operator): Promise<void> {
  const ended = await services.db.transaction(async (tx) => {
    const at = services.clock.now();
    await releasePasses(tx, at);
    const ended = await endSessions(tx, at, sql`true`);
    await tx.delete(signInCodes);
    await recordAudit(tx, { at, actor, action: 'after-restore', subject: '', details: { ended } });
    return ended;
  });
  out.write(`Sign-ins ended: ${ended}. No pass is withdrawn.\n`);
}
