import { sha256 } from '@noble/hashes/sha2.js';
import { DOCUMENT_KINDS, PASS_ID_BYTES, type Claims } from './types';

// A member's passes of one kind share a series. A list that holds the series withdraws them all,
// which is how a server ends passes whose ids it has lost. An id hides the series' root under a
// mask, so the series adds nothing to a code, and ids in the public list cannot be matched up.

type Binding = Pick<Claims, 'devicePublicKey' | 'kind'>;
export type PassIdentity = Binding & Pick<Claims, 'passId'>;

/** An id's last four bits choose its mask, so that one device can have several passes in turn. */
export const MASK_CHOICES = 16;
const LAST = PASS_ID_BYTES - 1;

/** Its own inverse, but for the last four bits: those become `ending`. */
function masked(id: Uint8Array, binding: Binding, choice: number, ending: number): Uint8Array {
  const { devicePublicKey, kind } = binding;
  const mask = sha256(Uint8Array.of(...devicePublicKey, DOCUMENT_KINDS.indexOf(kind), choice));
  return Uint8Array.from(id, (byte, index) => {
    const mixed = byte ^ (mask[index] ?? 0);
    return index === LAST ? mixed - (mixed % MASK_CHOICES) + ending : mixed;
  });
}

export function passIdFrom(root: Uint8Array, binding: Binding, choice: number): Uint8Array {
  return masked(root, binding, choice, choice);
}

export function seriesOf(pass: PassIdentity): Uint8Array {
  const root = masked(pass.passId, pass, (pass.passId[LAST] ?? 0) % MASK_CHOICES, 0);
  return sha256(root).slice(0, PASS_ID_BYTES);
}
