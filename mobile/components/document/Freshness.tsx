import { CREDENTIAL_LIFE_SECONDS } from '@companion/core/pass/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { Standing } from '@/lib/services/documents/standing';
import { useConnection } from '@/lib/stores/connection';
import { formatDateTime } from '@/lib/utils/dates';

interface FreshnessProps {
  syncedAt: string;
  standing: Standing;
}

/** When the server last confirmed the document, and how long its code lasts with no network. */
export function Freshness({ syncedAt, standing }: FreshnessProps): ReactElement {
  const { t } = useTranslation('document');
  const online = useConnection((connection) => connection.online);
  const verified = t('verifiedAt', { time: formatDateTime(syncedAt) });
  const icon = online ? 'cloud-done' : 'cloud-off';

  if (standing.state !== 'active') {
    return (
      <Card>
        <ListRow icon={icon} title={verified} />
      </Card>
    );
  }

  const minutesLeft = Math.floor(standing.msLeft / 60_000);
  const parts = { hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60 };
  const left = t(parts.hours > 0 ? 'hoursAndMinutes' : 'minutes', parts);
  const lasts = t(online ? 'worksOffline' : 'offlineLeft', { left });
  return (
    <>
      {standing.warning && (
        <Banner
          variant="warning"
          title={t(`warning.${standing.warning}.title`)}
          message={t(`warning.${standing.warning}.message`)}
        />
      )}
      <Card>
        <ListRow icon={icon} title={lasts} subtitle={verified} />
        <ProgressBar label={lasts} done={minutesLeft} total={CREDENTIAL_LIFE_SECONDS / 60} />
      </Card>
    </>
  );
}
