import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { ReportEntry } from '@/lib/services/reports/entries';
import type { Typing } from '@/lib/stores/reportTyping';
import { useWording } from '../wording';

interface FormNoticesProps {
  start: Typing;
  continued: ReportEntry;
}

/** What the member should know of the report that this form will replace. */
export function FormNotices({
  start,
  continued: { report, outgoing },
}: FormNoticesProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const words = useWording();
  return (
    <>
      {outgoing?.refusal && (
        <Banner
          variant="warning"
          title={t('common:notSent')}
          message={words.refusal(outgoing.refusal)}
        />
      )}
      {report?.status === 'draft' && report.version !== start.draftVersion && (
        <Banner variant="warning" message={t('draft.replaced')} />
      )}
      {report?.status === 'returned' && report.comment ? (
        <Banner
          variant="warning"
          icon="undo"
          title={t('reviewerComment')}
          message={report.comment}
        />
      ) : null}
    </>
  );
}
