import type { Finding } from '@companion/core/checkpoint/state';
import { minuteOf, readCode } from '@companion/core/pass/code';
import { readCredential } from '@companion/core/pass/credential';
import { judgeCode, type Authority } from '@companion/core/pass/judge';
import { nobleVerify } from '@companion/core/pass/nobleSignatures';
import { askServerVerdict } from '@/lib/api/checkpoint';
import { noteFailure } from '@/lib/device/failures';
import { latestSeenTime, now } from '@/lib/services/clock';
import { loadTrust } from '@/lib/services/trust';
import { loadClock } from '@/lib/stores/clock';

const NO_LIST: Authority = { issuedAt: 0, keys: [], findPass: () => 'unknown' };

async function judgeBy(trust: Authority, code: string, msSinceScan: number): Promise<Finding> {
  const judgedAt = now();
  // The mark is one more time that the clock cannot truly be before.
  const floor = Math.max(trust.issuedAt * 1000, latestSeenTime().getTime());
  const issuedAt = Math.floor((floor - msSinceScan) / 1000);
  const scannedAt = new Date(judgedAt.getTime() - msSinceScan);
  return { ...(await judgeCode(code, { ...trust, issuedAt }, scannedAt, nobleVerify)), judgedAt };
}

/** Never touches the network. A code is judged as at its scan, so a second look does not age it. */
export async function judgeOnPhone(code: string, msSinceScan: number): Promise<Finding> {
  try {
    await loadClock();
    return await judgeBy((await loadTrust()) ?? NO_LIST, code, msSinceScan);
  } catch (error) {
    // With a list that cannot be read, the phone cannot check, and the server still can.
    noteFailure(error);
    return judgeBy(NO_LIST, code, msSinceScan);
  }
}

export async function judgeOnServer(
  code: string,
): Promise<{ finding: Finding; photoUrl: string | null }> {
  const { verdict, reason, holder } = await askServerVerdict(code);
  // The reply has just set the clock, and vouches for the code's own claims if it names a holder.
  const judgedAt = now();
  const { credential, minute } = readCode(code);
  const claims = holder && {
    ...readCredential(credential).claims,
    fullName: holder.fullName,
    rankId: holder.rankId,
  };
  const ageMinutes = holder && minuteOf(judgedAt) - minute;
  return {
    finding: { verdict, reason, claims, ageMinutes, judgedAt },
    photoUrl: holder?.photoUrl ?? null,
  };
}
