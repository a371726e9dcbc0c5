import type { TokenPair, User } from '@companion/core/api/account';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { openDocuments } from '@/lib/services/documents/storedDocuments';
import {
  beginLease,
  endLease,
  eraseVault,
  findLease,
  vaultOf,
  type Vault,
} from '@/lib/services/storage/lease';
import { NewerFormatError, SignedOutError } from '@/lib/device/storage/types';
import { keepQueries } from '@/lib/services/storedQueries';
import { useSession } from '@/lib/stores/session';
import { oneAtATime } from '@/lib/utils/oneAtATime';

export interface Credentials {
  user: User;
  tokens: TokenPair;
  /** The private half of this sign-in's device key. */
  deviceSeed: Uint8Array;
}

/** One sign-in on this device. */
export interface Session {
  readonly id: string;
  readonly userId: string;
  readonly deviceSeed: Uint8Array;
  readonly vault: Vault;
  /** Aborts when the sign-in ends, however it ends. */
  readonly signal: AbortSignal;
  tokens: TokenPair;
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
  controller.abort();
}

async function enter(id: string): Promise<void> {
  const vault = vaultOf(id);
  const controller = new AbortController();
  const { signal } = controller;
  try {
    const [user, tokens, seed] = await Promise.all([
      vault.read<User>('user'),
      vault.read<TokenPair>('tokens'),
      vault.read<string>('deviceSeed'),
      openDocuments({ vault, signal }),
    ]);
    if (!user || !tokens || !seed) {
      controller.abort();
      return await endLease(id);
    }
    const deviceSeed = base64urlnopad.decode(seed);
    active = { session: { id, userId: user.id, deviceSeed, vault, signal, tokens }, controller };
    useSession.setState({ user, endedByServer: false });
    keepQueries(active.session);
  } catch (error) {
    controller.abort();
    if (!(error instanceof SignedOutError)) throw error;
  }
}

/** Makes this copy of the app agree with storage about who is signed in. Never rejects. */
export const restoreSession = oneAtATime(async (): Promise<void> => {
  try {
    const id = await findLease();
    if (id !== active?.session.id) {
      leave();
      if (id !== null) await enter(id);
    }
    useSession.setState({ storage: 'open' });
  } catch (error) {
    if (active) return;
    useSession.setState({ storage: error instanceof NewerFormatError ? 'tooNew' : 'unreadable' });
  }
});

export async function startSession({ user, tokens, deviceSeed }: Credentials): Promise<void> {
  const id = base64urlnopad.encode(getRandomValues(new Uint8Array(16)));
  await beginLease(id, { user, tokens, deviceSeed: base64urlnopad.encode(deviceSeed) });
  await restoreSession();
}

/** The server refused this sign-in for good. Unsent items stay for the member's next one. */
export async function endRefusedSession(session: Session): Promise<void> {
  if (currentSession() === session) leave(true);
  await endLease(session.id);
}

/** Wipes first: if that fails the member is told, and is not left believing that the phone is clean. */
export async function eraseSession(): Promise<void> {
  await eraseVault();
  leave();
  await restoreSession();
}

export async function updateUser(session: Session, user: User): Promise<void> {
  if (session.signal.aborted) return;
  if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
  useSession.setState({ user });
  await session.vault.write('user', user);
}
