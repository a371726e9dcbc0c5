import { isPhotoFault, type CodeOutcome, type Outcome } from '@companion/core/checkpoint/outcome';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeInUse } from '@/components/clock/TimeInUse';
import { useIsShortScreen } from '@/lib/hooks/verify/useIsShortScreen';
import { interruptCheck } from '@/lib/services/checkpoint/checkpoint';
import { formatTime } from '@/lib/utils/dates';
import { HolderCard } from './HolderCard';
import { ListAge } from './ListAge';
import { NightNote, NightText } from './NightText';
import { VerdictBlock } from './VerdictBlock';
import { adviceOf, isByServer } from './wording';

const SOURCE_ICONS = {
  asking: 'smartphone',
  phone: 'smartphone',
  server: 'cloud-queue',
  corrected: 'cloud-sync',
} as const;

function Holder({ outcome }: { outcome: CodeOutcome }): ReactElement | null {
  const { t } = useTranslation('verify');
  const { claims, photo, face } = outcome;
  return (
    claims && (
      <>
        <HolderCard claims={claims} photo={face} />
        {photo === 'shown' && <NightNote icon="face" text={t('holder.compareFace')} />}
        {photo === 'none' && <NightNote urgent icon="no-accounts" text={t('holder.noPhoto')} />}
      </>
    )
  );
}

function Grounds({ outcome }: { outcome: CodeOutcome }): ReactElement {
  const { t } = useTranslation('verify');
  const { verdict, reason, source, judgedAt } = outcome;
  const byPhone = !isByServer(outcome);
  const restsOnList = verdict === 'valid' || reason === 'unknownKey';
  const restsOnClock = verdict === 'expired' || reason === 'clockWrong';
  return (
    <>
      {byPhone && restsOnClock && <TimeInUse onBlack onReset={interruptCheck} />}
      {byPhone && restsOnList && <ListAge />}
      <NightNote
        icon={SOURCE_ICONS[source]}
        text={t(`source.${source}`, { time: formatTime(judgedAt) })}
      />
    </>
  );
}

/** The verdict, whose it is, what to do about it, and what it rests on. */
export function Result({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useTranslation('verify');
  const isShort = useIsShortScreen();
  const advice = adviceOf(outcome, t);
  return (
    <>
      <VerdictBlock outcome={outcome} />
      {!isPhotoFault(outcome) && <Holder outcome={outcome} />}
      {advice ? <NightText variant={isShort ? 'caption' : 'body'}>{advice}</NightText> : null}
      {!isPhotoFault(outcome) && <Grounds outcome={outcome} />}
    </>
  );
}
