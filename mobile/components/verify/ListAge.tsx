import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateTime } from '@/lib/utils/dates';
import { formatGap } from '@/lib/utils/formatGap';
import { NightNote } from './NightText';

const OLD_MINUTES = 24 * 60;

interface ListAgeProps {
  /** Unix seconds; null when this phone has no list. */
  issuedAt: number | null;
  at: Date;
}

/** How long a withdrawal could have gone unnoticed by this phone. */
export function ListAge({ issuedAt, at }: ListAgeProps): ReactElement {
  const { t } = useTranslation('verify');
  if (issuedAt === null) return <NightNote urgent icon="cloud-off" text={t('list.none')} />;

  const minutes = Math.trunc((at.getTime() / 1000 - issuedAt) / 60);
  const isOld = minutes >= OLD_MINUTES;
  const words = () => {
    if (minutes < 0) return t('list.dated', { time: formatDateTime(issuedAt * 1000) });
    if (minutes === 0) return t('list.fresh');
    return t(isOld ? 'list.old' : 'list.age', { gap: formatGap(minutes) });
  };
  return <NightNote urgent={isOld} icon="update" text={words()} />;
}
