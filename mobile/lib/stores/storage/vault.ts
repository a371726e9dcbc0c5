// The vault is leased to one sign-in at a time. Every access names its lease, so late work of an
// earlier sign-in can neither read nor write.
import { sealedStore } from '@/lib/device/storage/sealedStore';
import { secureStore } from '@/lib/device/storage/secureStore';
import { takingTurns } from '@/lib/utils/takingTurns';
import type { Stored } from './declare';
import { asStorage, openShelf, shelvesIdle, type Place, type Shelf } from './shelf';

/** The encrypted values of one sign-in and its member. */
export type Vault = Shelf<'signIn' | 'member'>;

const LEASE = 'lease';
// As first released, a member's entries are named after their outbox: `outbox:<id>[:<name>]`.
const OUTBOX = 'outbox';
const VISITOR = 'visitor:';

const turns = takingTurns();
let leasedTo: string | null = null;

function memberOf(entry: string): string | undefined {
  const [prefix, userId] = entry.split(':');
  return prefix === OUTBOX ? userId : undefined;
}

function placeForSignIn({ name, secure }: Stored<unknown>): Place {
  return { store: secure ? secureStore : sealedStore, entry: name };
}

function placeForMember({ name }: Stored<unknown>, userId: string): Place {
  return { store: sealedStore, entry: `${OUTBOX}:${userId}${name === OUTBOX ? '' : `:${name}`}` };
}

/** The part of a vault that can be read before its member is known. */
export function signInShelf(leaseId: string): Shelf<'signIn'> {
  return openShelf(placeForSignIn, () => leasedTo === leaseId);
}

export function vaultOf(leaseId: string, userId: string): Vault {
  return openShelf(
    (stored) =>
      stored.owner === 'member' ? placeForMember(stored, userId) : placeForSignIn(stored),
    () => leasedTo === leaseId,
  );
}

function changingHands<Result>(task: () => Promise<Result>): Promise<Result> {
  return turns.take(LEASE, () => asStorage(task));
}

/** Uses the values that exist only while nobody is signed in, never amid a change of hands. */
export function asVisitor<Result>(
  task: (shelf: Shelf<'visitor'>) => Promise<Result>,
): Promise<Result> {
  const placeOf = ({ name }: Stored<unknown>) => ({ store: sealedStore, entry: VISITOR + name });
  return changingHands(() => task(openShelf(placeOf, () => leasedTo === null)));
}

const isMembers = (entry: string) => memberOf(entry) !== undefined;

/** Ends the lease, and erases all but the entries that `spares` accepts. */
async function sweep(spares: (entry: string) => boolean): Promise<void> {
  leasedTo = null;
  await shelvesIdle();
  const goes = (entry: string) => !spares(entry);
  const entries = await sealedStore.names();
  if (entries.every(goes)) {
    await sealedStore.destroy();
  } else {
    // If this is interrupted, the next start erases what is left of a sign-in, but not of a member.
    await sealedStore.remove(entries.filter(isMembers).filter(goes));
    await sealedStore.remove([LEASE]);
    await sealedStore.remove(entries.filter(goes));
  }
  await secureStore.remove((await secureStore.names()).filter(goes));
}

/**
 * The id of the sign-in that holds the vault. With none, clears what is left over: the entries of
 * an interrupted sign-out or a restored backup, or a key that outlived an uninstall.
 */
export function findLease(): Promise<string | null> {
  return changingHands(async () => {
    leasedTo = await sealedStore.get(LEASE);
    if (leasedTo === null) await sweep((entry) => isMembers(entry) || entry.startsWith(VISITOR));
    return leasedTo;
  });
}

/** Hands the vault to a new sign-in. The lease is written last, so a half-stored sign-in is none. */
export function beginLease(
  leaseId: string,
  fill: (shelf: Shelf<'signIn'>) => Promise<void>,
): Promise<void> {
  return changingHands(async () => {
    await sweep(isMembers);
    await fill(openShelf(placeForSignIn));
    await sealedStore.set(LEASE, leaseId);
  });
}

/** Erases a sign-in's values and keeps every member's, unless another has taken the vault since. */
export function endLease(leaseId: string): Promise<void> {
  return changingHands(async () => {
    if (leasedTo === leaseId) await sweep(isMembers);
  });
}

/** Erases the sign-in and that member's values; with no member named, everyone's. */
export function eraseVault(userId?: string): Promise<void> {
  return changingHands(async () => {
    const leaseId = leasedTo;
    try {
      await sweep((entry) => !!userId && isMembers(entry) && memberOf(entry) !== userId);
    } catch (error) {
      // The member is told, and stays signed in to try again.
      leasedTo = leaseId;
      throw error;
    }
  });
}
