import { kyivDate } from '@companion/core/time/kyiv';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { fetchQueueCsv } from '@/lib/api/reports';
import { useDownload } from '@/lib/hooks/reports/useDownload';
import { now } from '@/lib/services/clock';
import { useQueueFilters } from '@/lib/stores/queueFilters';

export function ExportButton(): ReactElement {
  const { t } = useTranslation('queue');
  const filters = useQueueFilters();
  const name = `raporty-${kyivDate(now())}.csv`;
  const download = useDownload({ name, type: 'text/csv' }, () => fetchQueueCsv(filters));
  return (
    <IconButton
      icon="file-download"
      label={t('export')}
      aria-busy={download.isPending}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
