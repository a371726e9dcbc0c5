import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { decodeBase45, encodeBase45 } from './base45';
import { MAX_PORTRAIT_BYTES, PHOTO_HASH_BYTES, type Claims } from './types';

const PHOTO_PREFIX = 'SP1:';
const MAX_PHOTO_CODE_LENGTH = PHOTO_PREFIX.length + Math.ceil(MAX_PORTRAIT_BYTES * 1.5);

export function photoHashOf(portrait: Uint8Array): Uint8Array {
  return sha256(portrait).slice(0, PHOTO_HASH_BYTES);
}

/** The second QR, which carries the portrait itself to a verifier with no network. */
export function photoCodeOf(portrait: Uint8Array): string {
  if (portrait.length > MAX_PORTRAIT_BYTES) {
    throw new RangeError(`A portrait is at most ${MAX_PORTRAIT_BYTES} bytes`);
  }
  return PHOTO_PREFIX + encodeBase45(portrait);
}

/** Whether the text claims to be a photo code, sound or not. */
export function isPhotoCode(code: string): boolean {
  return code.trimStart().startsWith(PHOTO_PREFIX);
}

/** The portrait's bytes, or null. Show them only if `isPortraitOf` the pass just judged valid. */
export function readPhotoCode(code: string): Uint8Array | null {
  const text = code.trim();
  if (!isPhotoCode(text) || text.length > MAX_PHOTO_CODE_LENGTH) return null;
  const portrait = decodeBase45(text.slice(PHOTO_PREFIX.length));
  return portrait?.length ? portrait : null;
}

export function isPortraitOf({ photoHash }: Claims, portrait: Uint8Array): boolean {
  return photoHash !== null && equalBytes(photoHash, photoHashOf(portrait));
}
