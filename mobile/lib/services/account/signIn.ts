import {
  SIGN_IN_CODE_MINUTES,
  type CodeRequest,
  type TokenPair,
} from '@companion/core/api/account';
import { noblePublicKey } from '@companion/core/pass/nobleSignatures';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { fetchUserOf, redeemCode, requestCode } from '@/lib/api/account';
import { describeDevice } from '@/lib/device/deviceName';
import { noteFailure } from '@/lib/device/failures';
import { noteAcceptedCode } from '@/lib/stores/lock';
import { storedSignInAttempt } from '@/lib/stores/signInAttempt';
import { asVisitor } from '@/lib/stores/storage/vault';
import { startSession } from './session';

export interface SignInAttempt extends CodeRequest {
  startedAt: number;
  /** Signs in with a mailed code. May be called again after any failure. */
  finish(code: string): Promise<void>;
}

/** The key of the next sign-in. The server knows a repeat of a lost request by it. */
let nextSeed: Uint8Array | undefined;
/** Once tokens are used their request cannot be repeated, so they are kept in case a later step fails. */
const tokensByRequest = new Map<string, TokenPair>();

function attemptOf(pair: CodeRequest, startedAt: number, deviceSeed: Uint8Array): SignInAttempt {
  return {
    ...pair,
    startedAt,
    async finish(code) {
      const devicePublicKey = base64urlnopad.encode(noblePublicKey(deviceSeed));
      const key = JSON.stringify([pair.serviceNumber, pair.email, code, devicePublicKey]);
      const tokens =
        tokensByRequest.get(key) ??
        (await redeemCode({ ...pair, code, devicePublicKey, deviceName: describeDevice() }));
      tokensByRequest.set(key, tokens);
      const user = await fetchUserOf(tokens);
      noteAcceptedCode();
      await startSession({ user, tokens, deviceSeed });
      tokensByRequest.clear();
      nextSeed = undefined;
    },
  };
}

/** Waits for a code that is already in the mail, also through a restart of the app. */
export async function awaitCode(pair: CodeRequest): Promise<SignInAttempt> {
  const seed = (nextSeed ??= getRandomValues(new Uint8Array(32)));
  const stored = { ...pair, startedAt: Date.now(), deviceSeed: base64urlnopad.encode(seed) };
  await asVisitor((shelf) => shelf.write(storedSignInAttempt, stored)).catch(noteFailure);
  return attemptOf(pair, stored.startedAt, seed);
}

export async function beginSignIn(pair: CodeRequest): Promise<SignInAttempt> {
  await requestCode(pair);
  return awaitCode(pair);
}

/** The attempt that the app was closed in, while its code can still work. Never rejects. */
export async function resumeSignIn(): Promise<SignInAttempt | null> {
  const isRecent = (time: number) => Math.abs(Date.now() - time) < SIGN_IN_CODE_MINUTES * 60_000;
  const stored = await asVisitor((shelf) =>
    shelf.update(storedSignInAttempt, (last) => (last && isRecent(last.startedAt) ? last : null)),
  ).catch(noteFailure);
  if (!stored) return null;
  const { startedAt, deviceSeed, ...pair } = stored;
  nextSeed = base64urlnopad.decode(deviceSeed);
  return attemptOf(pair, startedAt, nextSeed);
}

export async function abandonSignIn(): Promise<void> {
  await asVisitor((shelf) => shelf.remove(storedSignInAttempt)).catch(noteFailure);
}
