import { dottedDate, type IsoDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

export function OverlapWarning({
  contractEnd,
}: {
  contractEnd: IsoDate | null;
}): ReactElement | null {
  const { t } = useTranslation('reports');
  if (!contractEnd) return null;
  return (
    <Banner variant="warning" message={t('term.overlap', { date: dottedDate(contractEnd) })} />
  );
}
