import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useClock } from '@/lib/hooks/useClock';
import { TimeInUse } from './TimeInUse';

/** Shows only while the clock is behind a time that this phone has already seen. */
export function ClockWarning(): ReactElement | null {
  const { t } = useTranslation('verify');
  if (!useClock().isBehindMark) return null;
  return (
    <Banner
      variant="warning"
      icon="history"
      title={t('clock.behindTitle')}
      message={t('clock.behindMessage')}
    >
      <TimeInUse />
    </Banner>
  );
}
