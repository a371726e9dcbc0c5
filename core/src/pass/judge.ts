import type { VerifyReply } from '../api/documents';
import { CODE_PREFIX, minuteOf, proofMessage, readCode, type Presentation } from './code';
import { issuerMessage, readCredential, type Credential } from './credential';
import { findKey, isWithdrawn, type Trust } from './trust';
import {
  CLOCK_TOLERANCE_SECONDS,
  type Claims,
  type Reason,
  type Verdict,
  type Verify,
} from './types';

export interface Judgement {
  verdict: Verdict;
  reason: Reason | null;
  /** Null when the holder is not to be shown. */
  claims: Claims | null;
  /** How many minutes before now the code was made; negative if after. Null with `claims`. */
  ageMinutes: number | null;
}

const MAX_AGE_MINUTES = 1;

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

/** The one verdict that phones, the server and the command line all give. No text makes it throw. */
export async function judgeCode(
  code: string,
  trust: Trust,
  now: Date,
  verify: Verify,
): Promise<Judgement> {
  const text = code.trim();
  if (!text.startsWith(CODE_PREFIX)) return refusal('notOurs');

  const parsed = parse(text);
  if (!parsed) return refusal('malformed');
  const [{ credential, minute, proof }, { keyId, claims, header, payload, signature }] = parsed;

  const issuerKey = findKey(trust, keyId);
  if (!issuerKey) return refusal('unknownKey');

  const isGenuine =
    (await verify(signature, issuerMessage(header, payload), issuerKey)) &&
    (await verify(proof, proofMessage(credential, minute), claims.devicePublicKey));
  if (!isGenuine) return refusal('badSignature');

  const shown = { claims, ageMinutes: minuteOf(now) - minute };
  if (isWithdrawn(trust, claims.passId))
    return { verdict: 'invalid', reason: 'withdrawn', ...shown };

  const seconds = Math.floor(now.getTime() / 1000);
  const earliest = Math.max(trust.issuedAt, claims.issuedAt) - CLOCK_TOLERANCE_SECONDS;
  // Negated so that a time that is not a number fails too.
  if (!(seconds >= earliest)) return refusal('clockWrong');
  if (seconds >= claims.expiresAt) return { verdict: 'expired', reason: 'passExpired', ...shown };
  if (Math.abs(shown.ageMinutes) > MAX_AGE_MINUTES) {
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
