import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeInUse } from '@/components/clock/TimeInUse';
import { scanNext } from '@/lib/services/checkpoint/checkpoint';
import { photoStateOf } from '@/lib/services/checkpoint/judging';
import type { Check } from '@/lib/stores/checkpoint';
import { formatDateTime, formatTime } from '@/lib/utils/dates';
import { formatGap } from '@/lib/utils/formatGap';
import { HolderCard } from './HolderCard';
import { ListAge } from './ListAge';
import { NightNote, NightText } from './NightText';
import { NoticeBanner } from './NoticeBanner';
import { VerdictBlock } from './VerdictBlock';

const SOURCE_ICONS = {
  asking: 'cloud-sync',
  phone: 'smartphone',
  server: 'cloud-done',
  corrected: 'cloud-done',
} as const;

function adviceFor(check: Check, byServer: boolean, t: TFunction<'verify'>): string | null {
  const { reason, claims } = check;
  const age = check.ageMinutes ?? 0;
  switch (reason) {
    case null:
      return null;
    case 'staleCode':
      return t(age < 0 ? 'advice.staleEarly' : 'advice.staleOld', {
        gap: formatGap(Math.abs(age)),
      });
    case 'passExpired':
      return t('advice.passExpired', { time: formatDateTime((claims?.expiresAt ?? 0) * 1000) });
    case 'unknownKey':
      return t(byServer ? 'advice.unknownToServer' : 'advice.unknownKey');
    default:
      return t(`advice.${reason}`);
  }
}

/** The verdict, whose it is, what to do about it, and what it rests on. */
export function Result({ check }: { check: Check }): ReactElement {
  const { t } = useTranslation('verify');
  const { verdict, reason, claims, source, at } = check;
  const byServer = source === 'server' || source === 'corrected';
  const advice = adviceFor(check, byServer, t);
  const photoState = photoStateOf(check);
  const restsOnList = verdict === 'valid' || reason === 'withdrawn' || reason === 'unknownKey';
  const restsOnClock = verdict === 'expired' || reason === 'clockWrong';

  return (
    <>
      <VerdictBlock check={check} />
      <NoticeBanner />
      {claims && <HolderCard claims={claims} photo={verdict === 'valid' ? check.photo : null} />}
      {photoState && (
        <NightNote
          urgent={photoState !== 'compareFace'}
          icon={photoState === 'compareFace' ? 'face' : 'no-accounts'}
          text={t(`holder.${photoState}`)}
        />
      )}
      {advice ? <NightText>{advice}</NightText> : null}
      <NightNote
        icon={SOURCE_ICONS[source]}
        text={t(`source.${source}`, { time: formatTime(at) })}
      />
      {!byServer && restsOnList && <ListAge issuedAt={check.listIssuedAt} at={at} />}
      {!byServer && restsOnClock && <TimeInUse onBlack onReset={scanNext} />}
    </>
  );
}
