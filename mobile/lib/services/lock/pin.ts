import { hasDuties, mayHavePassed, PIN_TRIES } from '@companion/core/account/lock';
import { SIGN_IN_CODE_MINUTES, type User } from '@companion/core/api/account';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { getRandomValues } from 'expo-crypto';
import { askBiometrics } from '@/lib/device/biometrics';
import { noteFailure } from '@/lib/device/failures';
import { SignedOutError } from '@/lib/device/storage/types';
import { requireSession, type Session } from '@/lib/services/account/session';
import { forceSignOut } from '@/lib/services/account/signOut';
import { storedPin, thisMoment, useLock, type LockState, type PinRecord } from '@/lib/stores/lock';
import { useSession } from '@/lib/stores/session';
import { takingTurns } from '@/lib/utils/takingTurns';

const turns = takingTurns();

async function inTurn<Result>(task: (session: Session) => Promise<Result>): Promise<Result> {
  const session = requireSession();
  return turns.take(storedPin.name, () => task(session));
}

// A fast hash on purpose. The digest lies beside the vault's key, so whoever can read it needs no
// PIN, and no hash that a phone can afford at a checkpoint holds out against a million guesses.
const digestOf = (pin: string, salt: string) => bytesToHex(sha256(utf8ToBytes(salt + pin)));

function checkSignedIn({ signal }: Session): void {
  if (signal.aborted) throw new SignedOutError();
}

function show(session: Session, pin: PinRecord | null): void {
  checkSignedIn(session);
  useLock.setState({ pin });
}

async function amend(session: Session, change: Partial<PinRecord>): Promise<void> {
  show(session, await session.vault.update(storedPin, (pin) => pin && { ...pin, ...change }));
}

async function letIn(session: Session): Promise<void> {
  await amend(session, { wrongTries: 0 }).catch(noteFailure);
  checkSignedIn(session);
  useLock.setState({ locked: false });
}

/** A code shows who holds the phone only for a while. */
export function forgetStaleCode(): void {
  const { codeAcceptedAt } = useLock.getState();
  if (codeAcceptedAt && mayHavePassed(SIGN_IN_CODE_MINUTES, codeAcceptedAt, thisMoment())) {
    useLock.setState({ codeAcceptedAt: null });
  }
}

/** Otherwise whoever finds an officer's phone with no PIN could set one, and open the queue. */
export function needsMailedCode(user: User, { pin, codeAcceptedAt }: LockState): boolean {
  return !pin && !codeAcceptedAt && hasDuties(user);
}

/** Sets or changes the PIN. False, with nothing set, if a mailed code is needed first. */
export function choosePin(pin: string, { fromDemo = false } = {}): Promise<boolean> {
  return inTurn(async (session) => {
    forgetStaleCode();
    const { user } = useSession.getState();
    if (!user || needsMailedCode(user, useLock.getState())) return false;
    const salt = bytesToHex(getRandomValues(new Uint8Array(16)));
    const record = await session.vault.update(storedPin, (before) => ({
      salt,
      digest: digestOf(pin, salt),
      wrongTries: 0,
      biometrics: before?.biometrics ?? false,
      fromDemo,
    }));
    show(session, record);
    return true;
  });
}

/** The only judge of a PIN. A right one unlocks, and the last wrong one erases the sign-in. */
export function tryPin(pin: string): Promise<boolean> {
  return inTurn(async (session) => {
    // Stored first, so that neither killing the app nor filling its storage gives a free try.
    const record = await session.vault.update(
      storedPin,
      (before) => before && { ...before, wrongTries: before.wrongTries + 1 },
    );
    if (record && record.wrongTries <= PIN_TRIES && digestOf(pin, record.salt) === record.digest) {
      await letIn(session);
      return true;
    }
    if (record && record.wrongTries < PIN_TRIES) show(session, record);
    else await forceSignOut(session);
    return false;
  });
}

export const forgetPin = (): Promise<void> => inTurn(forceSignOut);

/** Finishes an erasure that the app was killed before. Never rejects. */
export async function eraseIfOutOfTries(): Promise<void> {
  if ((useLock.getState().pin?.wrongTries ?? 0) >= PIN_TRIES) await forgetPin().catch(noteFailure);
}

export async function tryBiometrics(): Promise<void> {
  if (useLock.getState().pin?.biometrics && (await askBiometrics())) await inTurn(letIn);
}

export async function allowBiometrics(biometrics: boolean): Promise<void> {
  if (biometrics && !(await askBiometrics())) return;
  await inTurn((session) => amend(session, { biometrics }));
}
