import { DOCUMENT_STATUSES, type DocumentStatus } from '@companion/core/api/documents';
import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { fullNameOf } from '@companion/core/people/names';
import { Option } from 'commander';
import { eq, inArray, sql } from 'drizzle-orm';
import { endSessions } from '../auth/sessions';
import { sessions } from '../auth/tables';
import { lockRecord, type ServiceRecord } from '../records/lockRecord';
import type { CommandLine, Operator } from '../platform/operator';
import { recordAudit } from '../platform/audit';
import { OperatorError } from '../platform/errors';
import { users } from '../records/tables';
import { withdrawPasses } from '../documents/passes';
import { defenderIdStatusOf, documentStatusOf } from '../documents/standing';
import { passes } from '../documents/tables';

interface StatusOptions {
  reason: string;
  document?: DocumentStatus;
  defenderId?: 'valid' | 'revoked';
  liftSuspension?: true;
  discharged?: true;
  reinstated?: true;
}

export function addStatusCommand({ program, operate }: CommandLine): void {
  program
    .command('status')
    .description('Revoke, suspend or restore a member’s documents, or discharge the member')
    .argument('<service-number>')
    .requiredOption('--reason <text>', 'why, for the audit log')
    .addOption(
      new Option(
        '--document <status>',
        '"suspended" stops both codes; "valid" ends a suspension',
      ).choices(DOCUMENT_STATUSES),
    )
    .addOption(new Option('--defender-id <status>').choices(['valid', 'revoked']))
    .addOption(
      new Option('--lift-suspension', 'end a suspension, but keep a revocation').conflicts(
        'document',
      ),
    )
    .option('--discharged', 'stop both codes and end every sign-in')
    .addOption(new Option('--reinstated', 'undo a discharge').conflicts('discharged'))
    .action((serviceNumber: string, options: StatusOptions) =>
      operate((operator) => changeStatus(operator, serviceNumber, options)),
    );
}

async function changeStatus(
  { services: { db, clock }, actor, out }: Operator,
  serviceNumber: string,
  { reason, ...wanted }: StatusOptions,
): Promise<void> {
  if (!reason.trim()) throw new OperatorError('--reason must say why.');
  if (Object.keys(wanted).length === 0) {
    throw new OperatorError('Name the change: --document, --defender-id or --discharged.');
  }
  const summary = await db.transaction(async (tx) => {
    const before = await lockRecord(tx, serviceNumber);
    const now = clock.now();
    const changes = changesFor(before, wanted, now);
    const after = { ...before, ...changes };
    await tx.update(users).set(changes).where(eq(users.id, before.id));

    if (after.dischargedAt) await endSessions(tx, now, eq(sessions.userId, after.id));
    const revoked = { document: after.documentRevoked, defenderId: after.defenderIdRevoked };
    const stopped = DOCUMENT_KINDS.filter(
      (kind) => after.dischargedAt || after.suspended || revoked[kind],
    );
    const own = eq(passes.userId, after.id);
    await withdrawPasses(tx, now, sql`${own} and ${inArray(passes.kind, stopped)}`);

    const [from, to] = [describe(before, now), describe(after, now)];
    const subject = after.serviceNumber;
    const details = { reason, from, to };
    await recordAudit(tx, { at: now, actor, action: 'status', subject, details });
    return `${subject} ${fullNameOf(after)}\n  was: ${from}\n  now: ${to}\n`;
  });
  out.write(summary);
}

function changesFor(
  record: ServiceRecord,
  wanted: Omit<StatusOptions, 'reason'>,
  now: Date,
): Partial<ServiceRecord> {
  const { document, defenderId, liftSuspension, discharged, reinstated } = wanted;
  const refuse = (cause: string): OperatorError =>
    new OperatorError(`${record.serviceNumber} ${cause}.`);
  if (record.dischargedAt && !discharged && !reinstated) {
    throw refuse('is discharged, so the record counts as not found. --reinstated undoes that');
  }
  if (document === 'revoked' && !record.documentIssuedAt) throw refuse('has no military document');
  if (defenderId && !record.defenderIdNumber) throw refuse('has no defender’s ID');
  return {
    ...(document === 'valid' && { suspended: false, documentRevoked: false }),
    ...(document === 'suspended' && { suspended: true }),
    ...(document === 'revoked' && { documentRevoked: true }),
    ...(defenderId && { defenderIdRevoked: defenderId === 'revoked' }),
    ...(liftSuspension && { suspended: false }),
    ...(discharged && { dischargedAt: record.dischargedAt ?? now }),
    ...(reinstated && { dischargedAt: null }),
  };
}

function describe(record: ServiceRecord, now: Date): string {
  const service = record.suspended ? 'suspended' : 'serving';
  return [
    record.dischargedAt ? 'discharged' : service,
    `document ${documentStatusOf(record) ?? 'none'}`,
    `defender’s ID ${defenderIdStatusOf(record, now) ?? 'none'}`,
  ].join(', ');
}
