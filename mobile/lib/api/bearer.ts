import type { TokenPair } from '@companion/core/api/account';
import { SignedOutError } from '@/lib/device/storage/types';

/** All that requests need to know of a sign-in. */
export interface Bearer {
  /** Aborts when the sign-in ends, however it ends. */
  readonly signal: AbortSignal;
  tokens: TokenPair;
  /** Takes the tokens of a renewal. Never rejects. */
  keepTokens(tokens: TokenPair): Promise<void>;
  /** The server has refused this sign-in for good. Never rejects. */
  refused(): Promise<void>;
}

let current: Bearer | undefined;

/** Has requests made in this sign-in's name, until it ends. */
export function sendRequestsAs(bearer: Bearer): void {
  current = bearer;
}

export function requireBearer(): Bearer {
  if (!current || current.signal.aborted) throw new SignedOutError();
  return current;
}

/** For a public route that does more for a member, but must not wait. It may have expired. */
export function heldAccessToken(): string | null {
  return current && !current.signal.aborted ? current.tokens.accessToken : null;
}
