import type { Report } from '@companion/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { fetchReportPdf } from '@/lib/api/reports';
import { useDownload } from '@/lib/hooks/reports/useDownload';

export function PdfButton({ report: { id } }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const name = `raport-${id.slice(0, 8)}.pdf`;
  const print = useDownload({ name, type: 'application/pdf' }, () => fetchReportPdf(id));
  return (
    <Button
      variant="outline"
      icon="picture-as-pdf"
      label={t(Platform.OS === 'web' ? 'pdf.download' : 'pdf.share')}
      busy={print.isPending}
      onPress={() => print.mutate()}
    />
  );
}
