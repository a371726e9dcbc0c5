import type { TokenPair, User } from '@companion/core/api/account';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { sendRequestsAs, type Bearer } from '@/lib/api/bearer';
import { noteFailure } from '@/lib/device/failures';
import { NewerFormatError, SignedOutError } from '@/lib/device/storage/types';
import { openDocuments } from '@/lib/services/documents/storedDocuments';
import { keepQueries } from '@/lib/services/storedQueries';
import { armLock, forgetLock, storedPin } from '@/lib/stores/lock';
import { useSession } from '@/lib/stores/session';
import { storedDeviceSeed, storedTokens, storedUser } from '@/lib/stores/signIn';
import {
  beginLease,
  endLease,
  eraseVault,
  findLease,
  signInShelf,
  vaultOf,
  type Vault,
} from '@/lib/stores/storage/vault';
import { oneAtATime } from '@/lib/utils/oneAtATime';

export interface Credentials {
  user: User;
  tokens: TokenPair;
  /** The private half of this sign-in's device key. */
  deviceSeed: Uint8Array;
}

/** One sign-in on this device. */
export interface Session extends Bearer {
  readonly id: string;
  readonly userId: string;
  readonly deviceSeed: Uint8Array;
  readonly vault: Vault;
}

let active: { session: Session; controller: AbortController } | null = null;

export function currentSession(): Session | null {
  return active?.session ?? null;
}

export function requireSession(): Session {
  if (!active) throw new SignedOutError();
  return active.session;
}

function leave(endedByServer = false): void {
  if (!active) return;
  const { controller } = active;
  active = null;
  useSession.setState({ user: null, endedByServer });
  forgetLock();
  controller.abort();
}

function sessionOf(id: string, credentials: Credentials, signal: AbortSignal): Session {
  const { user, tokens, deviceSeed } = credentials;
  const session: Session = {
    id,
    userId: user.id,
    deviceSeed,
    vault: vaultOf(id, user.id),
    signal,
    tokens,
    async keepTokens(fresh) {
      // Only a stored refresh token is ever spent. The server lets the last one be repeated, but
      // would take an older one, found after a restart, for stolen.
      session.tokens = { ...session.tokens, accessToken: fresh.accessToken };
      await session.vault
        .write(storedTokens, fresh)
        .then(() => (session.tokens = fresh), noteFailure);
    },
    refused: () => endRefusedSession(session).catch(noteFailure),
  };
  return session;
}

async function enter(id: string): Promise<void> {
  const shelf = signInShelf(id);
  const controller = new AbortController();
  const { signal } = controller;
  try {
    const [user, tokens, seed, pin] = await Promise.all([
      shelf.read(storedUser),
      shelf.read(storedTokens),
      shelf.read(storedDeviceSeed),
      shelf.read(storedPin),
      openDocuments({ vault: shelf, signal }),
    ]);
    if (!user || !tokens || !seed) {
      controller.abort();
      return await endLease(id);
    }
    const deviceSeed = base64urlnopad.decode(seed);
    const session = sessionOf(id, { user, tokens, deviceSeed }, signal);
    active = { session, controller };
    sendRequestsAs(session);
    armLock(pin);
    useSession.setState({ user, endedByServer: false });
    keepQueries(session);
  } catch (error) {
    controller.abort();
    if (!(error instanceof SignedOutError)) throw error;
  }
}

/** Enters the sign-in that storage holds, if none is active. Never rejects. */
export const restoreSession = oneAtATime(async (): Promise<void> => {
  if (active) return;
  try {
    const id = await findLease();
    if (id !== null) await enter(id);
    useSession.setState({ storage: 'open' });
  } catch (error) {
    noteFailure(error);
    useSession.setState({ storage: error instanceof NewerFormatError ? 'tooNew' : 'unreadable' });
  }
});

export async function startSession({ user, tokens, deviceSeed }: Credentials): Promise<void> {
  const id = base64urlnopad.encode(getRandomValues(new Uint8Array(16)));
  leave();
  await beginLease(id, async (shelf) => {
    await shelf.write(storedUser, user);
    await shelf.write(storedTokens, tokens);
    await shelf.write(storedDeviceSeed, base64urlnopad.encode(deviceSeed));
  });
  await restoreSession();
}

/** The server or the lock refused this sign-in for good. Its member's values wait for their next. */
export async function endRefusedSession(session: Session): Promise<void> {
  if (currentSession() === session) leave(true);
  await endLease(session.id);
}

/**
 * Erases the sign-in and its member's values, or the whole vault if it could not be opened.
 * It erases first: if that fails the member is told, and not left believing that the phone is clean.
 */
export async function eraseSession(session = currentSession()): Promise<void> {
  await eraseVault(session?.userId);
  leave();
  await restoreSession();
}

export async function updateUser(session: Session, user: User): Promise<void> {
  if (session.signal.aborted) return;
  if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
  useSession.setState({ user });
  await session.vault.write(storedUser, user);
}
