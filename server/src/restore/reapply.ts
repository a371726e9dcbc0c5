import { and, eq, gt, lte } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import { z } from 'zod';
import { activateKey, changeKeysIn, dropKey } from '../documents/issuerKeys';
import { tellsOfDroppedKey } from '../documents/keyCommands';
import { ID_SHORTENED_ACTION, LOST_CHANGE_ACTION } from '../documents/lostPasses';
import { WITHDRAWAL_ACTION } from '../documents/passes';
import type { Act } from '../people/act';
import { setFields, setStatus, signOutEverywhere } from '../people/stops';
import { AWAITING, personChanges } from '../people/tables';
import { recordAudit } from '../platform/audit';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { auditLog } from '../platform/tables';
import { markReplaced, valuesOf } from '../records/amendRecord';
import type { ServiceRecord } from '../records/lockRecord';
import { REPLACEABLE_FIELDS, users } from '../records/tables';
import { REGISTER_ACTION, retireRegisterNumber } from '../reports/register';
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
const NO_RECORD = 'the dump lacks this record: import it, then run this command again';
const BY_HAND = 'it must be done again by hand';
const CHANGE_NOTHING = ['after-restore', 'person-opened', 'reports exported'];

const grounds = z
  .object({ reason: z.string(), confirmedBy: z.string(), changeId: z.uuid() })
  .partial()
  .catch({});
const fieldChange = z.object({
  field: z.enum(REPLACEABLE_FIELDS),
  from: z.string().nullable(),
  to: z.string().nullable(),
});

/** The change is logged again under its own time, author and reason, as the person's history. */
function ofPerson(
  apply: (replay: Replay, entry: SavedEntry, record: ServiceRecord, act: Act) => Promise<Obstacle>,
): Reapplier {
  return async (replay, entry) => {
    const ofSubject = eq(users.serviceNumber, entry.subject);
    const [record] = await replay.tx.select().from(users).where(ofSubject).for('no key update');
    if (!record) return NO_RECORD;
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

/** Otherwise the dump would give a rank back, or the account to whoever holds the old mailbox. */
const reapplyField = ofPerson(async ({ tx }, { action, details }, record, act) => {
  const change = fieldChange.safeParse({ field: action, ...details }).data;
  if (!change) return UNREADABLE;
  const { field, from, to } = change;
  if (field === 'photo') return BY_HAND;
  const present = (await valuesOf(tx, record.id))[field];
  if (present === from) {
    const value = field === 'rank_id' ? Number(to) : to;
    await setFields(tx, record, { [toCamelCase(field)]: value }, act);
    return null;
  }
  // Imports log only addresses, so any other `from` may be in a file that is yet to be imported.
  const replaced = field === 'email' || present === to ? [from, to] : [];
  for (const value of replaced) {
    if (value && value !== present) await markReplaced(tx, { userId: record.id, field, value });
  }
  return present === to ? null : 'the record has yet another value, which stands';
});

const awaitImport: Reapplier = (replay, entry) =>
  reapply(replay, { ...entry, action: LOST_CHANGE_ACTION });

const reapplyAddress: Reapplier = async (replay, entry) => {
  const obstacle = await reapplyField(replay, entry);
  if (obstacle === NO_RECORD) await awaitImport(replay, entry);
  return obstacle;
};

/** Otherwise a proposal that waits in the dump could be confirmed after all. */
function closeProposal(state: 'declined' | 'withdrawn'): Reapplier {
  return async ({ tx }, { details }) => {
    const { changeId, reason: comment } = grounds.parse(details);
    if (!changeId) return UNREADABLE;
    const waiting = and(eq(personChanges.id, changeId), AWAITING);
    await tx.update(personChanges).set({ state, comment }).where(waiting);
    return null;
  };
}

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

const reapplyRegisterNumber: Reapplier = ({ tx }, { details }) =>
  retireRegisterNumber(tx, String(details.registerNumber));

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
  [ID_SHORTENED_ACTION, awaitImport],
  [LOST_CHANGE_ACTION, logged(async () => null)],
  ['record', reapplyField],
  ['change-declined', logged(closeProposal('declined'))],
  ['change-withdrawn', logged(closeProposal('withdrawn'))],
  // `reapplyWithdrawals` has taken the others.
  [WITHDRAWAL_ACTION, async () => UNREADABLE],
  ['keys.activate', logged(reapplyActivation)],
  ['keys.retire', logged(reapplyRetirement)],
  [REGISTER_ACTION, logged(reapplyRegisterNumber)],
]);

export async function reapply(replay: Replay, entry: SavedEntry): Promise<Obstacle> {
  const reapplier = REAPPLIERS.get(entry.action);
  if (reapplier) return reapplier(replay, entry);
  return entry.action === 'import' ? 'import its files again' : BY_HAND;
}

/** What changed nothing, and the rows of an import that its own entry stands for. */
export function needsNoReplay({ action, details }: SavedEntry): boolean {
  if (REAPPLIERS.has(action)) return false;
  return CHANGE_NOTHING.includes(action) || 'row' in details;
}
