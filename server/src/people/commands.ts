import { DOCUMENT_STATUSES } from '@companion/core/api/documents';
import { fullNameOf } from '@companion/core/people/names';
import {
  flagsSetBy,
  missingDocument,
  type StatusChange,
} from '@companion/core/people/statusChange';
import { Option } from 'commander';
import { OperatorError } from '../platform/errors';
import type { CommandLine, Operator } from '../platform/operator';
import { lockRecord } from '../records/lockRecord';
import { describeStatus, setStatus, signOutEverywhere } from './stops';

interface StatusOptions extends StatusChange {
  reason: string;
  unfrozen?: true;
  reinstated?: true;
}

const REFUSALS = {
  discharged: 'is discharged, so the record counts as not found. --reinstated undoes that',
  noDocument: 'has no military document',
  noDefenderId: 'has no defender’s ID',
};

export function addPeopleCommands({ program, operate }: CommandLine): void {
  program
    .command('status')
    .description('Revoke, suspend or restore a member’s documents; freeze or discharge the member')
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
    .option('--frozen', 'missing or captured: stop both codes, end and refuse every sign-in')
    .addOption(new Option('--unfrozen', 'undo a freeze').conflicts('frozen'))
    .option('--discharged', 'stop both codes and end every sign-in')
    .addOption(new Option('--reinstated', 'undo a discharge').conflicts('discharged'))
    .action((serviceNumber: string, options: StatusOptions) =>
      operate((operator) => changeStatus(operator, serviceNumber, options)),
    );

  program
    .command('sign-out')
    .description('End a member’s sign-in on every device, and withdraw their passes')
    .argument('<service-number>')
    .option('--reason <text>', 'why, for the audit log')
    .action((serviceNumber: string, { reason }: { reason?: string }) =>
      operate((operator) => signOut(operator, serviceNumber, reason)),
    );
}

async function changeStatus(
  { services: { db, clock }, actor, out }: Operator,
  serviceNumber: string,
  { reason, unfrozen, reinstated, ...change }: StatusOptions,
): Promise<void> {
  if (!reason.trim()) throw new OperatorError('--reason must say why.');
  const flags = flagsSetBy({
    ...change,
    ...(unfrozen && { frozen: false }),
    ...(reinstated && { discharged: false }),
  });
  if (Object.keys(flags).length === 0) {
    throw new OperatorError(
      'Name the change: --document, --defender-id, --frozen or --discharged.',
    );
  }
  const summary = await db.transaction(async (tx) => {
    const before = await lockRecord(tx, serviceNumber);
    const gone = before.dischargedAt && flags.discharged === undefined;
    const refusal = gone ? 'discharged' : missingDocument(before, flags);
    if (refusal) throw new OperatorError(`${before.serviceNumber} ${REFUSALS[refusal]}.`);

    const at = clock.now();
    const after = await setStatus(tx, before, flags, { at, actor, reason });
    const [from, to] = [describeStatus(before, at), describeStatus(after, at)];
    return `${after.serviceNumber} ${fullNameOf(after)}\n  was: ${from}\n  now: ${to}\n`;
  });
  out.write(summary);
}

async function signOut(
  { services: { db, clock }, actor, out }: Operator,
  serviceNumber: string,
  reason: string | undefined,
): Promise<void> {
  const summary = await db.transaction(async (tx) => {
    const record = await lockRecord(tx, serviceNumber);
    const ended = await signOutEverywhere(tx, record, { at: clock.now(), actor, reason });
    return `${record.serviceNumber}: sign-ins ended: ${ended}. Every pass is withdrawn.\n`;
  });
  out.write(summary);
}
