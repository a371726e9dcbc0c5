import type { ReactElement } from 'react';
import { useReportContext } from '@/lib/hooks/reports/useReportContext';
import { contentOf } from '@/lib/schemas/reportForm';
import type { ReportContent } from '@/lib/services/reports/entries';
import { ReportFields } from './ReportFields';

/** An unsent text only names its term or unit, so they are looked up among today's. */
export function DraftFields({ content }: { content: ReportContent }): ReactElement {
  const { context } = useReportContext(content.type, 'reading');
  return <ReportFields content={contentOf(content.type, content.payload, context)} />;
}
