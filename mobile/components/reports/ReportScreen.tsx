import { canMove } from '@companion/core/reports/transitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueuedNotice } from '@/components/outbox/QueuedNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useOwnReports } from '@/lib/hooks/reports/useOwnReports';
import { isEditable, type ReportEntry } from '@/lib/services/reports/entries';
import { takeBack } from '@/lib/services/reports/filing';
import { STANDING_LOOKS } from './appearance';
import { DraftFields } from './DraftFields';
import { PdfButton } from './PdfButton';
import { DeleteDraftButton, WithdrawButton } from './ReportActions';
import { ReportFields } from './ReportFields';
import { StatusLine } from './StatusLine';
import { StatusTrail } from './StatusTrail';
import { useWording } from './wording';

const showList = () => router.dismissTo('/reports');

function ReportBody({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const { standing, content, report, queued } = entry;
  return (
    <>
      {queued ? (
        <QueuedNotice
          item={queued}
          reason={queued.refusal ? words.refusal(queued.refusal) : undefined}
          takeBack={() => takeBack(entry)}
          onCancelled={showList}
        />
      ) : (
        <StatusLine {...entry} />
      )}
      {report?.comment ? (
        <Banner
          variant="warning"
          icon={STANDING_LOOKS[report.status].icon}
          title={t('reviewerComment')}
          message={report.comment}
        />
      ) : null}
      {report?.noReviewer && <Banner variant="warning" message={t('noReviewer')} />}
      {report && <StatusTrail events={report.events} />}
      {standing === 'draft' ? (
        <DraftFields content={content} />
      ) : (
        <ReportFields content={content} />
      )}
      {report && report.status !== 'draft' && !queued && <PdfButton report={report} />}
      {report && canMove(report.status, 'withdrawn', 'author') && (
        <WithdrawButton report={report} />
      )}
      {report && standing === 'draft' && <DeleteDraftButton report={report} />}
    </>
  );
}

export function ReportScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('reports');
  const query = useOwnReports();
  const entry = query.data?.find((other) => other.id === id);
  const type = entry?.content.type;

  return (
    <Page
      title={type ? t(`type.${type}`) : t('one')}
      backTo="/reports"
      query={query}
      footer={
        type &&
        isEditable(entry.standing) && (
          <Button
            icon="edit"
            label={t(entry.standing === 'draft' ? 'draft.continue' : 'editAndResubmit')}
            onPress={() => router.push({ pathname: '/reports/new/[type]', params: { type } })}
          />
        )
      }
    >
      {entry ? (
        <ReportBody entry={entry} />
      ) : (
        <EmptyState icon="search-off" title={t('notFound')}>
          <Button variant="outline" label={t('showAll')} onPress={showList} />
        </EmptyState>
      )}
    </Page>
  );
}
