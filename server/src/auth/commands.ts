import { sql } from 'drizzle-orm';
import type { CommandLine, Operator } from '../platform/operator';
import { releasePasses } from '../documents/passes';
import { recordAudit } from '../platform/audit';
import { endSessions } from './sessions';
import { sessions, signInCodes } from './tables';

export function addSignInCommands({ program, operate }: CommandLine): void {
  program
    .command('after-restore')
    .description('End every sign-in but withdraw no pass; run it after restoring a dump')
    .action(() => operate(afterRestore));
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
