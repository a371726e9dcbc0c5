import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

/**
 * A token that can only end the sign-in: the refresh token, with its secret last part replaced by
 * a digest of the whole. A phone can make it with no network, and keep it after erasing the rest.
 */
export function signOutTokenOf(refreshToken: string): string {
  const names = refreshToken.slice(0, refreshToken.lastIndexOf('.') + 1);
  return names + base64urlnopad.encode(sha256(utf8ToBytes(refreshToken)));
}
