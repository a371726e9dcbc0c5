import type { Overlap } from '@companion/core/reports/overlaps';
import { dottedDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';

export function OverlapWarning({ overlaps }: { overlaps: Overlap[] }): ReactElement | null {
  const { t } = useTranslation('reports');
  if (overlaps.length === 0) return null;

  function describe(overlap: Overlap): string {
    if (!overlap.end) return t('overlap.openEnded');
    const end = dottedDate(overlap.end);
    if (overlap.with === 'record') return t('overlap.record', { end });
    const { orderNumber, registerNumber } = overlap;
    const sources = [
      registerNumber && t('overlap.report', { number: registerNumber }),
      orderNumber ? t('overlap.order', { number: orderNumber }) : t('overlap.noOrder'),
    ];
    const source = sources.filter(Boolean).join(', ');
    return t('overlap.approved', { start: dottedDate(overlap.start), end, source });
  }

  return (
    <Banner
      variant="warning"
      title={t('overlap.title')}
      message={[...overlaps.map(describe), t('overlap.allowed')].join('\n')}
    />
  );
}
