import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useClock } from '@/lib/hooks/useClock';
import { useTrust } from '@/lib/stores/trust';
import { formatDateTime } from '@/lib/utils/dates';
import { formatGap } from '@/lib/utils/formatGap';
import { NightNote } from './NightText';

const OLD_MINUTES = 24 * 60;

function Age({ completeAt }: { completeAt: number }): ReactElement {
  const { t } = useTranslation('handOver');
  // By the latest time seen, so that a clock turned back makes no list look fresh.
  const minutes = Math.trunc((useClock().latestSeen.getTime() / 1000 - completeAt) / 60);
  const isOld = minutes >= OLD_MINUTES;
  const words = () => {
    if (minutes < 0) return t('list.dated', { time: formatDateTime(completeAt * 1000) });
    if (minutes === 0) return t('list.fresh');
    return t(isOld ? 'list.old' : 'list.age', { gap: formatGap(minutes) });
  };
  return <NightNote urgent={isOld} icon="update" text={words()} />;
}

/** How long a withdrawal could have gone unnoticed by this phone. */
export function ListAge(): ReactElement | null {
  const { t } = useTranslation('handOver');
  const { trust, loaded, list, isFetching, isStored } = useTrust();
  if (!loaded) return null;

  const isArriving = isFetching && list.fetched.size > 0;
  return (
    <View testID="list-age">
      {trust && <Age completeAt={trust.completeAt} />}
      {!isStored && <NightNote urgent icon="disc-full" text={t('list.notStored')} />}
      {!trust && isStored && (
        <NightNote
          urgent
          icon={isArriving ? 'cloud-download' : 'cloud-off'}
          text={t(isArriving ? 'list.arriving' : 'list.none')}
        />
      )}
    </View>
  );
}
