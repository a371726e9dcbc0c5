import type { Report } from '@companion/core/api/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { errorMessage } from '@/lib/api/errors';
import { fetchReportPdf } from '@/lib/api/reports';
import { feedback } from '@/lib/services/feedback';
import { savePdf } from '@/lib/services/reports/savePdf';

export function PdfButton({ report: { id } }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const print = useMutation({
    mutationFn: async () => savePdf(`raport-${id.slice(0, 8)}.pdf`, await fetchReportPdf(id)),
    onError: (error) => feedback.error(errorMessage(error)),
  });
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
