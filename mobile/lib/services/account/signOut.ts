import type { TokenPair } from '@companion/core/api/account';
import { revokeSignIn } from '@/lib/api/account';
import { isRetryable, errorStatus } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { eraseSession, requireSession } from './session';

// In memory only: nothing that could sign in again may stay in storage.
const unreported = new Set<TokenPair>();

/** Tells the server of sign-outs made with no network, so that it withdraws their passes. */
export async function reportSignOuts(): Promise<void> {
  for (const tokens of [...unreported]) {
    try {
      await revokeSignIn(tokens);
    } catch (error) {
      if (isRetryable(error) && errorStatus(error) !== 401) throw error;
    }
    unreported.delete(tokens);
  }
}

/** Erases the member's data from this device, online or not. */
export async function signOut(): Promise<void> {
  const session = requireSession();
  await eraseSession();
  unreported.add(session.tokens);
  reportSignOuts().catch(noteFailure);
}
