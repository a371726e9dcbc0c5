import { awaitsOrder, may } from '@companion/core/reports/actions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsentNotice } from '@/components/outbox/UnsentNotice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { useOwnReports } from '@/lib/hooks/reports/useOwnReports';
import { isEditable, type ReportEntry } from '@/lib/services/reports/entries';
import { takeBack } from '@/lib/services/reports/filing';
import { STAGE_LOOKS } from './appearance';
import { DraftFields } from './DraftFields';
import { OrderCard } from './OrderCard';
import { PdfButton } from './PdfButton';
import { DeleteDraftButton, DiscardTypingButton, WithdrawButton } from './ReportActions';
import { ReportFields } from './ReportFields';
import { StatusLine } from './StatusLine';
import { StatusTrail } from './StatusTrail';
import { useWording } from './wording';

const showList = () => router.dismissTo('/reports');

function ReportBody({ entry }: { entry: ReportEntry }): ReactElement {
  const { t } = useTranslation('reports');
  const words = useWording();
  const { stage, content, report, outgoing } = entry;
  return (
    <>
      {outgoing ? (
        <UnsentNotice
          item={outgoing}
          reason={outgoing.refusal ? words.refusal(outgoing.refusal) : undefined}
          takeBack={() => takeBack(entry)}
          onCancelled={showList}
        />
      ) : (
        <StatusLine {...entry} />
      )}
      {entry.typed && (
        <Banner
          icon="smartphone"
          message={t(stage === 'kept' ? 'kept.hint' : 'kept.changesHint')}
        />
      )}
      {report?.order && <OrderCard order={report.order} />}
      {report && awaitsOrder(report) && <Banner message={t('order.follows')} />}
      {report?.comment ? (
        <Banner
          variant="warning"
          icon={STAGE_LOOKS[report.status].icon}
          title={t('reviewerComment')}
          message={report.comment}
        />
      ) : null}
      {report?.noReviewer && <Banner variant="warning" message={t('noReviewer')} />}
      {report && <StatusTrail events={report.events} />}
      {stage === 'draft' || stage === 'kept' ? (
        <DraftFields content={content} />
      ) : (
        <ReportFields content={content} />
      )}
      {report && may('author', 'print', report) && !outgoing && <PdfButton report={report} />}
      {report && stage !== 'pending' && may('author', 'withdraw', report) && (
        <WithdrawButton report={report} />
      )}
      {entry.typed && (
        <DiscardTypingButton entry={entry} onDone={stage === 'kept' ? showList : undefined} />
      )}
      {report && !outgoing && may('author', 'delete', report) && (
        <DeleteDraftButton report={report} />
      )}
    </>
  );
}

export function ReportScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('reports');
  const query = useOwnReports();
  const entry = query.data?.find((other) => other.id === id);
  const type = entry?.content.type;
  const number = entry?.report?.registerNumber;

  return (
    <Page
      title={type ? t(`type.${type}`) : t('one')}
      // Out of date, it keeps the usual "last updated".
      subtitle={number && !query.error ? t('numbered', { number }) : undefined}
      backTo="/reports"
      query={query}
      footer={
        type &&
        isEditable(entry) && (
          <Button
            icon="edit"
            label={t(
              ['draft', 'kept'].includes(entry.stage) ? 'draft.continue' : 'editAndResubmit',
            )}
            onPress={() =>
              router.push({ pathname: '/reports/new/[type]', params: { type, edit: id } })
            }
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
