import { minuteOf, proofMessage, writeCode } from './code';
import type { Sign } from './types';

/** The phone's half of a pass: the text of this minute's QR. It needs no network. */
export async function presentCode(credential: Uint8Array, now: Date, sign: Sign): Promise<string> {
  const minute = minuteOf(now);
  return writeCode({ credential, minute, proof: await sign(proofMessage(credential, minute)) });
}
