import type { Report } from '@companion/core/api/reports';
import { useTranslation } from 'react-i18next';
import { useWording } from '@/components/reports/wording';

/** Whose report this is and which: in full for a dialog, and in short for a toast. */
export function useReportNames(report: Report): { full: string; short: string } {
  const { t } = useTranslation('reports');
  const subject = useWording().field('termId', report) ?? t(`type.${report.type}`);
  const fullName = report.review?.member.fullName ?? '';
  return {
    full: `${fullName} · ${subject}`,
    short: `${fullName.split(' ')[0]}, ${report.registerNumber}`,
  };
}
