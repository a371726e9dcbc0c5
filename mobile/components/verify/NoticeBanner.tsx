import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useCheckpoint } from '@/lib/stores/checkpoint';

export function NoticeBanner(): ReactElement | null {
  const { t } = useTranslation('verify');
  const notice = useCheckpoint((checkpoint) => checkpoint.notice);
  if (!notice) return null;
  return (
    <Banner
      variant={notice === 'wrongPhoto' ? 'danger' : 'warning'}
      title={t(`notice.${notice}`)}
    />
  );
}
