import { minuteOf, readCode } from '@companion/core/pass/code';
import { readCredential } from '@companion/core/pass/credential';
import { judgeCode, type Judgement } from '@companion/core/pass/judge';
import { nobleVerify } from '@companion/core/pass/nobleSignatures';
import type { Trust } from '@companion/core/pass/trust';
import { askServerVerdict } from '@/lib/api/checkpoint';
import { latestSeenTime, loadClock, now } from '@/lib/services/clock';
import { loadTrust } from '@/lib/services/trust';
import type { Check } from '@/lib/stores/checkpoint';

const NO_TRUST: Trust = { issuedAt: 0, keys: [], withdrawn: new Uint8Array() };

export type Standing = Judgement['verdict'] | 'cannotCheck';

/** What the guard is told. A fault of this phone must never read as the holder's forgery. */
export function standingOf({ verdict, reason }: Judgement): Standing {
  return reason === 'unknownKey' || reason === 'clockWrong' ? 'cannotCheck' : verdict;
}

/** Where the comparison of the face stands. Null when the verdict makes it pointless. */
export function photoStateOf({
  verdict,
  claims,
  photo,
}: Check): 'compareFace' | 'photoNotChecked' | 'noPhoto' | null {
  if (verdict !== 'valid') return null;
  if (photo) return 'compareFace';
  return claims?.photoHash ? 'photoNotChecked' : 'noPhoto';
}

/** Never touches the network. */
export async function judgeOnPhone(code: string): Promise<Check> {
  await loadClock();
  const trust = (await loadTrust()) ?? NO_TRUST;
  const at = now();
  // The mark is one more time that the clock cannot truly be before.
  const issuedAt = Math.max(trust.issuedAt, Math.floor(latestSeenTime().getTime() / 1000));
  const judgement = await judgeCode(code, { ...trust, issuedAt }, at, nobleVerify);
  // A stranger's QR may hold anything, and the server would say the same: it stays on the phone.
  const isSettled = judgement.reason === 'notOurs' || judgement.reason === 'malformed';
  return {
    ...judgement,
    source: isSettled ? 'phone' : 'asking',
    at,
    listIssuedAt: trust === NO_TRUST ? null : trust.issuedAt,
    photo: null,
  };
}

/** The server's word on a code that the phone has judged, as changes to that check. */
export async function judgeOnServer(
  code: string,
  onPhone: Judgement,
  signal: AbortSignal,
): Promise<Judgement & Pick<Check, 'source' | 'at'> & { photoUrl: string | null }> {
  const { verdict, reason, holder } = await askServerVerdict(code.trim(), signal);
  // The reply has just set the clock, and vouches for the code's own claims if it names a holder.
  const at = now();
  const { credential, minute } = readCode(code.trim());
  return {
    verdict,
    reason,
    claims: holder && readCredential(credential).claims,
    ageMinutes: holder && minuteOf(at) - minute,
    source: reason === onPhone.reason ? 'server' : 'corrected',
    at,
    photoUrl: holder?.photoUrl ?? null,
  };
}
