import type { CodeRequest, TokenPair } from '@companion/core/api/account';
import { noblePublicKey } from '@companion/core/pass/nobleSignatures';
import { base64urlnopad } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import { fetchUserOf, redeemCode, requestCode } from '@/lib/api/account';
import { describeDevice } from '@/lib/device/deviceName';
import { startSession } from './session';

export interface SignInAttempt extends CodeRequest {
  startedAt: number;
  /** Signs in with the mailed code. May be called again after any failure. */
  finish(code: string): Promise<void>;
}

/** Has a code mailed, and makes this sign-in's own device key. */
export async function beginSignIn(request: CodeRequest): Promise<SignInAttempt> {
  await requestCode(request);
  const deviceSeed = getRandomValues(new Uint8Array(32));
  // A code works once, so its tokens are kept in case a later step fails and is tried again.
  let tokens: TokenPair | undefined;

  return {
    ...request,
    startedAt: Date.now(),
    async finish(code) {
      tokens ??= await redeemCode({
        ...request,
        code,
        devicePublicKey: base64urlnopad.encode(noblePublicKey(deviceSeed)),
        deviceName: describeDevice(),
      });
      await startSession({ user: await fetchUserOf(tokens), tokens, deviceSeed });
    },
  };
}
