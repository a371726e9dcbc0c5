import { equalBytes } from '@noble/curves/utils.js';
import type { VerifyReply } from '../api/documents';
import { minuteOf, proofMessage, readCode, type Presentation } from './code';
import { issuerMessage, readCredential, type Credential } from './credential';
import { cleanScan, kindOfScan } from './scannedText';
import { seriesOf, type PassIdentity } from './series';
import { isWithdrawn, type IssuerKey, type Trust } from './trust';
import {
  CLOCK_TOLERANCE_SECONDS,
  type Claims,
  type Reason,
  type Verdict,
  type Verify,
} from './types';

/** Only the server, which has every pass that it issued, can answer `unknown`. */
export type PassState = 'inForce' | 'withdrawn' | 'unknown';

/** What a verifier judges by, when it looks passes up and holds no whole list. */
export interface Authority {
  /** Unix seconds. A clock well before it is wrong. */
  issuedAt: number;
  keys: readonly IssuerKey[];
  /** Asked once for a code whose key is known. The answer counts only if the signatures hold. */
  findPass(pass: PassIdentity): PassState | Promise<PassState>;
}

export interface Judgement {
  verdict: Verdict;
  reason: Reason | null;
  /** Null when the holder is not to be shown. */
  claims: Claims | null;
  /** How many minutes before now the code was made; negative if after. Null with `claims`. */
  ageMinutes: number | null;
}

const MAX_AGE_MINUTES = 1;

/** Whether a code of that age is not of this minute, the last or the next. */
export function isStale(ageMinutes: number): boolean {
  return Math.abs(ageMinutes) > MAX_AGE_MINUTES;
}

function refusal(reason: Reason): Judgement {
  return { verdict: 'invalid', reason, claims: null, ageMinutes: null };
}

function parse(code: string): [Presentation, Credential] | null {
  try {
    const presentation = readCode(code);
    return [presentation, readCredential(presentation.credential)];
  } catch {
    return null;
  }
}

/** What a withdrawal list, held as sorted runs of ids, says of a pass. */
export function findInList(
  runs: readonly Pick<Trust, 'withdrawn'>[],
  pass: PassIdentity,
): PassState {
  const isListed = (id: Uint8Array): boolean => runs.some((run) => isWithdrawn(run, id));
  return isListed(pass.passId) || isListed(seriesOf(pass)) ? 'withdrawn' : 'inForce';
}

/** The one verdict that phones, the server and the command line all give. No text makes it throw. */
export async function judgeCode(
  code: string,
  trust: Trust | Authority,
  now: Date,
  verify: Verify,
): Promise<Judgement> {
  const text = cleanScan(code);
  if (kindOfScan(text) !== 'document') return refusal('notOurs');

  const parsed = parse(text);
  if (!parsed) return refusal('malformed');
  const [{ credential, minute, proof }, { keyId, claims, header, payload, signature }] = parsed;

  const issuerKey = trust.keys.find(({ id }) => equalBytes(id, keyId))?.publicKey;
  if (!issuerKey) return refusal('unknownKey');

  // All at once, so that a busy server waits once and not three times.
  const [isIssued, isProven, pass] = await Promise.all([
    verify(signature, issuerMessage(header, payload), issuerKey),
    verify(proof, proofMessage(credential, minute), claims.devicePublicKey),
    'findPass' in trust ? trust.findPass(claims) : findInList([trust], claims),
  ]);
  if (!isIssued || !isProven) return refusal('badSignature');

  const shown = { claims, ageMinutes: minuteOf(now) - minute };
  if (pass === 'withdrawn') return { verdict: 'invalid', reason: 'withdrawn', ...shown };

  const seconds = Math.floor(now.getTime() / 1000);
  const earliest = Math.max(trust.issuedAt, claims.issuedAt) - CLOCK_TOLERANCE_SECONDS;
  // Negated so that a time that is not a number fails too.
  if (!(seconds >= earliest)) return refusal('clockWrong');
  if (seconds >= claims.expiresAt || pass === 'unknown') {
    return { verdict: 'expired', reason: 'passExpired', ...shown };
  }
  if (isStale(shown.ageMinutes)) {
    return { verdict: 'expired', reason: 'staleCode', ...shown };
  }
  return { verdict: 'valid', reason: null, ...shown };
}

/** What a verifier is told. Only a valid code earns the photo. */
export function replyOf(
  { verdict, reason, claims }: Judgement,
  photoUrl: string | null,
): VerifyReply {
  const holder = claims && {
    kind: claims.kind,
    fullName: claims.fullName,
    rankId: claims.rankId,
    photoUrl: verdict === 'valid' ? photoUrl : null,
  };
  return { verdict, reason, holder };
}
