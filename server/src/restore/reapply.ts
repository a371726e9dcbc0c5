import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import { activateKey, changeKeysIn, dropKey } from '../documents/issuerKeys';
import { tellsOfDroppedKey } from '../documents/keyCommands';
import { restoreWithdrawal, WITHDRAWAL_ACTION } from '../documents/passes';
import type { Act } from '../people/act';
import { setFields, setStatus, signOutEverywhere } from '../people/stops';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { auditLog } from '../platform/tables';
import type { ServiceRecord } from '../records/lockRecord';
import { users } from '../records/tables';
import { flagsIn } from './loggedStatus';
import type { SavedEntry } from './savedLog';

export interface Replay {
  tx: Queryable;
  services: Services;
  /** The audit log's last id before this replay began. */
  lastEntryId: number;
}

/** Null once the entry holds again; otherwise why it does not, for the operator. */
type Obstacle = string | null;
type Reapplier = (replay: Replay, entry: SavedEntry) => Promise<Obstacle>;

const UNREADABLE = 'its details cannot be read';

const grounds = z.object({ reason: z.string(), confirmedBy: z.string() }).partial().catch({});
const addressChange = z.object({ from: z.string().nullable(), to: z.string().nullable() });
const withdrawal = z.object({
  keepUntil: z.coerce.date(),
  passes: z.array(z.object({ id: z.base64url().length(8), kind: z.enum(DOCUMENT_KINDS) })).min(1),
});

async function lockSubject(tx: Queryable, entry: SavedEntry): Promise<ServiceRecord | undefined> {
  const ofSubject = eq(users.serviceNumber, entry.subject);
  return (await tx.select().from(users).where(ofSubject).for('no key update'))[0];
}

/** The change is logged again under its own time, author and reason, as the person's history. */
function ofPerson(
  apply: (replay: Replay, entry: SavedEntry, record: ServiceRecord, act: Act) => Promise<Obstacle>,
): Reapplier {
  return async (replay, entry) => {
    const record = await lockSubject(replay.tx, entry);
    if (!record) return 'the dump lacks this record: import it, then run this command again';
    const act = { at: entry.at, actor: entry.actor, ...grounds.parse(entry.details) };
    return apply(replay, entry, record, act);
  };
}

const reapplyStatus = ofPerson(async ({ tx, services, lastEntryId }, entry, record, act) => {
  const flags = flagsIn(entry.details);
  if (!flags) return UNREADABLE;
  const sinceRestore = await tx
    .select({ details: auditLog.details })
    .from(auditLog)
    .where(
      and(
        eq(auditLog.subject, entry.subject),
        eq(auditLog.action, entry.action),
        lte(auditLog.id, lastEntryId),
        gt(auditLog.at, entry.at),
        // An entry dated ahead by a wrong clock is in truth an earlier one.
        lte(auditLog.at, services.clock.now()),
      ),
    )
    .orderBy(auditLog.at, auditLog.id);
  const later = Object.assign({}, ...sinceRestore.map(({ details }) => flagsIn(details)));
  const standing = Object.entries(flags).filter(([flag]) => !(flag in later));
  if (standing.length > 0) await setStatus(tx, record, Object.fromEntries(standing), act);
  const isOverruled = Object.entries(flags).some(([flag, value]) => later[flag] === !value);
  return isOverruled ? 'a change made since the restore stands instead' : null;
});

const reapplySignOut = ofPerson(async ({ tx }, _entry, record, act) => {
  await signOutEverywhere(tx, record, act);
  return null;
});

/** Otherwise the dump would hand the account back to whoever holds the old mailbox. */
const reapplyAddress = ofPerson(async ({ tx }, { details }, record, act) => {
  const change = addressChange.safeParse(details).data;
  if (!change) return UNREADABLE;
  if (record.email === change.from) await setFields(tx, record, { email: change.to }, act);
  else if (record.email !== change.to) return 'the record has yet another address, which stands';
  return null;
});

const reapplyWithdrawal: Reapplier = async ({ tx }, entry) => {
  const details = withdrawal.safeParse(entry.details).data;
  if (!details) return UNREADABLE;
  const userId = (await lockSubject(tx, entry))?.id ?? null;
  for (const { id, kind } of details.passes) {
    const pass = { id: Buffer.from(id, 'base64url'), kind, userId };
    await restoreWithdrawal(tx, pass, details.keepUntil);
  }
  return null;
};

const reapplyActivation: Reapplier = ({ tx, services }, { subject: id }) =>
  changeKeysIn(tx, services, async (keys) => {
    if (!keys.some((key) => key.id === id)) return 'the dump lacks this key: its holders must sync';
    await activateKey(tx, services.clock.now(), id);
    return null;
  });

const reapplyRetirement: Reapplier = async ({ tx, services }, { subject: id, details }) => {
  if (tellsOfDroppedKey(details)) await changeKeysIn(tx, services, () => dropKey(tx, id));
  return null;
};

/** Keeps the entry in the log, from which a later restore may need it. */
function logged(reapplier: Reapplier): Reapplier {
  return async (replay, entry) => {
    const { at, actor, action, subject, details } = entry;
    const obstacle = await reapplier(replay, entry);
    if (!obstacle) await recordAudit(replay.tx, { at, actor, action, subject, details });
    return obstacle;
  };
}

const REAPPLIERS = new Map<string, Reapplier>([
  ['status', reapplyStatus],
  ['sign-out', reapplySignOut],
  ['email', reapplyAddress],
  [WITHDRAWAL_ACTION, logged(reapplyWithdrawal)],
  ['keys.activate', logged(reapplyActivation)],
  ['keys.retire', logged(reapplyRetirement)],
]);

export async function reapply(replay: Replay, entry: SavedEntry): Promise<Obstacle> {
  const reapplier = REAPPLIERS.get(entry.action);
  if (reapplier) return reapplier(replay, entry);
  return entry.action === 'import' ? 'import its files again' : 'it must be done again by hand';
}

/** What changed nothing, and the rows of an import that its own entry stands for. */
export function needsNoReplay({ action, details }: SavedEntry): boolean {
  if (REAPPLIERS.has(action)) return false;
  return action === 'after-restore' || action === 'person-opened' || 'row' in details;
}
