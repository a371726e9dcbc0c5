import { isPhotoFault, type CodeOutcome, type Outcome } from '@companion/core/checkpoint/outcome';
import { isStale } from '@companion/core/pass/judge';
import type { Reason } from '@companion/core/pass/types';
import type { TFunction } from 'i18next';
import { formatDateTime } from '@/lib/utils/dates';
import { formatGap } from '@/lib/utils/formatGap';

type Translate = TFunction<'verify'>;

export function isByServer({ source }: CodeOutcome): boolean {
  return source === 'server' || source === 'corrected';
}

/** If the code is of another minute too, its pass may only seem to have run out. */
function causeOf({ reason, ageMinutes }: CodeOutcome): Reason | null {
  return reason === 'passExpired' && isStale(ageMinutes ?? 0) ? 'staleCode' : reason;
}

export function detailOf(outcome: Outcome, t: Translate): string | null {
  if (isPhotoFault(outcome)) return null;
  const cause = causeOf(outcome);
  return cause ? t(`cause.${cause}`) : t(`holder.${outcome.claims?.kind ?? 'document'}`);
}

export function nextStepOf(outcome: Outcome): 'asking' | 'photoLoading' | 'photoCode' | null {
  if (isPhotoFault(outcome) || outcome.isFinal) return null;
  if (outcome.source === 'asking') return 'asking';
  return outcome.photo === 'loading' ? 'photoLoading' : 'photoCode';
}

export function adviceOf(outcome: Outcome, t: Translate): string | null {
  if (isPhotoFault(outcome)) return t(`advice.${outcome.heading}`);
  const cause = causeOf(outcome);
  switch (cause) {
    case null:
      return null;
    case 'staleCode': {
      const age = outcome.ageMinutes ?? 0;
      const gap = formatGap(Math.abs(age));
      // The server's clock is not in doubt.
      const doubted = isByServer(outcome) ? 'holder' : 'either';
      return t(`advice.${age < 0 ? 'early' : 'old'}.${doubted}`, { gap });
    }
    case 'passExpired': {
      const expiry = (outcome.claims?.expiresAt ?? 0) * 1000;
      // A server that was restored from a copy ends a pass that it does not know.
      if (expiry > outcome.judgedAt.getTime()) return t('advice.passUnknown');
      return t('advice.passExpired', { time: formatDateTime(expiry) });
    }
    case 'unknownKey':
      return t(isByServer(outcome) ? 'advice.unknownToServer' : 'advice.unknownKey');
    default:
      return t(`advice.${cause}`);
  }
}
