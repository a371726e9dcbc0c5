import type { OfferInput } from '@companion/core/api/benefits';
import type { Saved } from '@companion/core/api/editing';
import { kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { fetchCodesFile } from '@/lib/api/console';
import { useEntryCount } from '@/lib/hooks/console/useEntries';
import { useDownload } from '@/lib/hooks/reports/useDownload';
import { now } from '@/lib/services/clock';

export function IssuedCodes({ offer }: { offer: Saved<OfferInput> }): ReactElement | null {
  const { t } = useTranslation('console', { keyPrefix: 'offers.codes' });
  const count = useEntryCount('offers', offer.id);
  const name = `kody-${offer.id.slice(0, 8)}-${kyivDate(now())}.csv`;
  const download = useDownload({ name, type: 'text/csv' }, () => fetchCodesFile(offer.id));
  // An offer that has become a link may have issued codes before.
  if (offer.codeMode === 'link' && !count) return null;
  return (
    <Card>
      <ListRow
        icon="confirmation-number"
        title={t('issued', { number: count ?? '…' })}
        subtitle={t('hint')}
      />
      <Button
        variant="outline"
        icon="file-download"
        label={t('download')}
        disabled={count === 0}
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
