import { encode } from 'cborg';
import { decodeBase45, encodeBase45 } from './base45';
import { asBytes, asTuple, asUnsigned, readCbor } from './cbor';
import { SIGNATURE_BYTES } from './types';

const CODE_PREFIX = 'SC1:';
export const MAX_CODE_LENGTH = 2000;

/** What a QR holds: the credential, and the phone's signature over it and the current minute. */
export interface Presentation {
  credential: Uint8Array;
  minute: number;
  proof: Uint8Array;
}

export function minuteOf(time: Date): number {
  return Math.floor(time.getTime() / 60_000);
}

/** The bytes that the holder's phone signs. */
export function proofMessage(credential: Uint8Array, minute: number): Uint8Array {
  return encode(['SC1', credential, minute]);
}

export function writeCode({ credential, minute, proof }: Presentation): string {
  return CODE_PREFIX + encodeBase45(encode([credential, minute, proof]));
}

/** Throws unless the text after the prefix has a code's structure. */
export function readCode(code: string): Presentation {
  if (code.length > MAX_CODE_LENGTH) throw new RangeError('Too long for a code');
  const bytes = asBytes(decodeBase45(code.slice(CODE_PREFIX.length)));
  const [credential, minute, proof] = asTuple(readCbor(bytes), 3);
  return {
    credential: asBytes(credential),
    minute: asUnsigned(minute),
    proof: asBytes(proof, SIGNATURE_BYTES),
  };
}
