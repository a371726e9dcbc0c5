import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { DOCUMENT_KINDS, PASS_ID_BYTES, type Claims } from './types';

// A member's passes of one kind share a series. A list that holds the series withdraws them all,
// which is how a server ends passes whose ids it has lost.

type Binding = Pick<Claims, 'devicePublicKey' | 'kind'>;
export type PassIdentity = Binding & Pick<Claims, 'passId' | 'namedSeries'>;

/** Turns a series into that device's pass id, and back, so the series adds nothing to a code. */
export function maskByDevice(id: Uint8Array, { devicePublicKey, kind }: Binding): Uint8Array {
  // With one mask for both kinds, the public list would show which ids are one member's.
  const mask = sha256(devicePublicKey).subarray(DOCUMENT_KINDS.indexOf(kind) * PASS_ID_BYTES);
  return id.map((byte, index) => byte ^ (mask[index] ?? 0));
}

export function seriesOf(pass: PassIdentity): Uint8Array {
  return pass.namedSeries ?? maskByDevice(pass.passId, pass);
}

/** What a credential has to say for its pass to be of that series. */
export function seriesToName(series: Uint8Array | null, pass: PassIdentity): Claims['namedSeries'] {
  return series && !equalBytes(series, seriesOf(pass)) ? series : undefined;
}
