import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { replacesUnseen, type ReportEntry } from '@/lib/services/reports/entries';
import type { Typing } from '@/lib/stores/reportTyping';
import { useWording } from '../wording';

interface FormNoticesProps {
  start: Typing;
  continued: ReportEntry;
  /** By then the member has answered the refusal or the comment. */
  confirming: boolean;
}

/** What the member should know of the report that this form will replace. */
export function FormNotices({
  start,
  continued: { report, outgoing },
  confirming,
}: FormNoticesProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const words = useWording();
  return (
    <>
      {!confirming && outgoing?.refusal && (
        <Banner
          variant="warning"
          title={t('common:notSent')}
          message={words.refusal(outgoing.refusal)}
        />
      )}
      {report && replacesUnseen(start, report) && (
        <Banner
          variant="warning"
          message={t(report.status === 'draft' ? 'draft.replaced' : 'kept.notAsReturned')}
        />
      )}
      {!confirming && report?.status === 'returned' && report.comment ? (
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
