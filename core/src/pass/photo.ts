import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { decodeBase45, encodeBase45 } from './base45';
import { cleanScan, kindOfScan } from './scannedText';
import { MAX_PORTRAIT_BYTES, PHOTO_HASH_BYTES, type Claims } from './types';

const PHOTO_PREFIX = 'SP1:';
const MAX_PHOTO_CODE_LENGTH = PHOTO_PREFIX.length + Math.ceil(MAX_PORTRAIT_BYTES * 1.5);
const RIFF = 'RIFF';
const RIFF_HEADER_BYTES = 8;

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

/** A WebP opens with "RIFF" and the length of the rest, which tells a bad read from another face. */
function hasLostBytes(portrait: Uint8Array): boolean {
  const opening = String.fromCharCode(...portrait.subarray(0, RIFF.length));
  if (!RIFF.startsWith(opening)) return false;
  const rest = portrait.length - RIFF_HEADER_BYTES;
  return rest < 0 || new DataView(portrait.buffer).getUint32(RIFF.length, true) > rest;
}

/** The portrait, or null if the code is damaged. Show it only if it `isPortraitOf` a valid pass. */
export function readPhotoCode(code: string): Uint8Array | null {
  const text = cleanScan(code);
  if (kindOfScan(text) !== 'photo' || text.length > MAX_PHOTO_CODE_LENGTH) return null;
  const portrait = decodeBase45(text.slice(PHOTO_PREFIX.length));
  return portrait && !hasLostBytes(portrait) ? portrait : null;
}

export function isPortraitOf({ photoHash }: Claims, portrait: Uint8Array): boolean {
  return photoHash !== null && equalBytes(photoHash, photoHashOf(portrait));
}
