import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { useCertificates } from '@/lib/hooks/content/useTraining';
import { itemsOf } from '@/lib/utils/paging';
import { CertificateCard } from './CertificateCard';

export function CertificatesScreen(): ReactElement {
  const { t } = useTranslation('training', { keyPrefix: 'certificates' });
  const certificates = useCertificates();
  return (
    <ListPage
      title={t('title')}
      backTo="/training"
      query={certificates}
      items={itemsOf(certificates.data)}
      keyOf={(certificate) => certificate.id}
      renderItem={(certificate) => <CertificateCard certificate={certificate} />}
      empty={<EmptyState icon="workspace-premium" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
