import type { Report } from '@companion/core/api/reports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import { errorMessage } from '@/lib/api/errors';
import { fetchReportPdf } from '@/lib/api/reports';
import { feedback } from '@/lib/services/feedback';
import { shareFile } from '@/lib/device/sharing/shareFile';

export function PdfButton({ report: { id } }: { report: Report }): ReactElement {
  const { t } = useTranslation('reports');
  const onError = (error: unknown) => feedback.error(errorMessage(error));
  const print = useMutation({
    async mutationFn() {
      const bytes = new Uint8Array(await fetchReportPdf(id));
      // Not awaited: iOS never answers if an app is picked in the sheet and then cancelled.
      shareFile({ name: `raport-${id.slice(0, 8)}.pdf`, type: 'application/pdf', bytes }).catch(
        onError,
      );
    },
    onError,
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
