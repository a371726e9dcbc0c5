import type { CommandLine, Operator } from '../platform/operator';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import { OperatorError } from '../platform/errors';
import {
  activateKey,
  changeKeysIn,
  dropKey,
  listKeys,
  publishKey,
  type IssuerKey,
} from './issuerKeys';

const DAYS_PUBLISHED_BEFORE_SIGNING = 14;
const DAY_MS = 24 * 3600_000;
/** Saved audit logs are read by this word, so it must not change. */
const DROPPED = 'Dropped';

interface Change {
  id: string;
  summary: string;
}

export function addKeyCommands({ program, operate }: CommandLine): void {
  const keys = program.command('keys').description('Manage the keys that sign passes');

  keys
    .command('list')
    .description('List the keys in the trust list')
    .action(() => operate(printKeys));

  keys
    .command('add')
    .description('Publish a further spare key')
    .action(() =>
      operate((operator) =>
        applyChange(operator, 'keys.add', async (tx) => {
          const id = await publishKey(tx, operator.services);
          return { id, summary: `Published spare key ${id}.` };
        }),
      ),
    );

  keys
    .command('activate')
    .description('Sign with another key, and retire the present one')
    .argument('[id]', 'the key; the oldest spare if none is named')
    .option('--force', `even if published under ${DAYS_PUBLISHED_BEFORE_SIGNING} days ago`)
    .action((id: string | undefined, { force = false }) =>
      operate((operator) =>
        applyChange(operator, 'keys.activate', (tx, all) =>
          activate(tx, operator.services.clock.now(), findKey(all, id), force),
        ),
      ),
    );

  keys
    .command('retire')
    .description('Take a key out of use')
    .argument('<id>', 'the key')
    .option('--compromised', 'drop it from the trust list at once, with every pass that it signed')
    .action((id: string, { compromised = false }) =>
      operate((operator) =>
        applyChange(operator, 'keys.retire', (tx, all) =>
          retire(tx, findKey(all, id), compromised),
        ),
      ),
    );
}

function findKey(keys: IssuerKey[], id: string | undefined): IssuerKey {
  const found = keys.find((key) => (id === undefined ? key.state === 'spare' : key.id === id));
  if (!found) throw new OperatorError(`No key has the id ${id}. See "keys list".`);
  return found;
}

async function activate(tx: Queryable, now: Date, key: IssuerKey, force: boolean): Promise<Change> {
  const { id } = key;
  if (key.state === 'active') return { id, summary: `Key ${id} already signs.` };
  const days = Math.max(0, Math.floor((now.getTime() - key.publishedAt.getTime()) / DAY_MS));
  const early = days < DAYS_PUBLISHED_BEFORE_SIGNING;
  if (early && !force) {
    throw new OperatorError(
      `Key ${id} has been published for ${days} of the ${DAYS_PUBLISHED_BEFORE_SIGNING} days that ` +
        'offline verifiers need to learn it. Wait, or use --force.',
    );
  }
  await activateKey(tx, now, id);
  return { id, summary: `Key ${id} signs from now on${early ? ' (forced)' : ''}.` };
}

async function retire(tx: Queryable, key: IssuerKey, compromised: boolean): Promise<Change> {
  const { id, state } = key;
  if (compromised || state === 'spare') {
    await dropKey(tx, id);
    return { id, summary: `${DROPPED} ${compromised ? 'compromised' : 'unused'} key ${id}.` };
  }
  if (state === 'active') {
    throw new OperatorError(
      `Key ${id} signs the passes. Run "keys activate" first, or use --compromised.`,
    );
  }
  return { id, summary: `Key ${id} is retired, and trusted until its last credential expires.` };
}

/** Whether a `keys.retire` entry of the audit log took its key out of the trust list. */
export function tellsOfDroppedKey(details: { summary?: unknown }): boolean {
  return String(details.summary).startsWith(DROPPED);
}

async function applyChange(
  operator: Operator,
  action: string,
  change: (tx: Queryable, keys: IssuerKey[]) => Promise<Change>,
): Promise<void> {
  const { services, actor, out } = operator;
  const summary = await services.db.transaction(async (tx) => {
    const { id, ...details } = await changeKeysIn(tx, services, (keys) => change(tx, keys));
    await recordAudit(tx, { at: services.clock.now(), actor, action, subject: id, details });
    return details.summary;
  });
  out.write(`${summary}\n\n`);
  await printKeys(operator);
}

async function printKeys({ services, out }: Operator): Promise<void> {
  const keys = await listKeys(services.db);
  if (keys.length === 0) out.write('No keys yet: the server makes them at its first start.\n');
  for (const { id, state, publishedAt, keepUntil } of keys) {
    const until = keepUntil ? `  trusted until ${keepUntil.toISOString()}` : '';
    out.write(`${id}  ${state.padEnd(7)}  published ${publishedAt.toISOString()}${until}\n`);
  }
}
