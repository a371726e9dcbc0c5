import { isWaiting } from '@companion/core/reports/transitions';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderCard } from '@/components/reports/OrderCard';
import { PdfButton } from '@/components/reports/PdfButton';
import { ReportFields } from '@/components/reports/ReportFields';
import { StatusLine } from '@/components/reports/StatusLine';
import { StatusTrail } from '@/components/reports/StatusTrail';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Page } from '@/components/ui/Page';
import { useIsDesk } from '@/components/ui/TwoPanes';
import { errorStatus } from '@/lib/api/errors';
import { useNextReportId } from '@/lib/hooks/queue/useQueue';
import { useReviewedReport } from '@/lib/hooks/queue/useReview';
import { ChangesSinceReturn } from './ChangesSinceReturn';
import { ReviewActions, showNext } from './ReviewActions';
import { MemberCard, RuleChecks } from './ReviewSections';

export function ReviewScreen({ id, passing }: { id: string; passing: boolean }): ReactElement {
  const { t } = useTranslation(['queue', 'reports']);
  const query = useReviewedReport(id);
  const report = query.data;
  const nextId = useNextReportId(report ?? { id, dueOn: null, submittedAt: null });
  const leading = useIsDesk() ? 'none' : 'back';
  const frame = { title: t('reports:one'), backTo: '/queue', leading } as const;

  // It may have followed its member to another unit while it was open here.
  if (errorStatus(query.error) === 404) {
    return (
      <Page {...frame}>
        <EmptyState icon="search-off" title={t('reports:notFound')} message={t('goneHint')} />
      </Page>
    );
  }
  if (!report) return <Page {...frame} query={query} />;
  const { review } = report;
  if (!review) return <Redirect href={{ pathname: '/reports/[id]', params: { id } }} />;

  return (
    <Page
      {...frame}
      title={t(`reports:type.${report.type}`)}
      subtitle={query.error ? undefined : t('reports:numbered', { number: report.registerNumber })}
      query={query}
      actions={
        nextId &&
        isWaiting(report.status) && (
          <IconButton icon="skip-next" label={t('skip')} onPress={() => showNext(nextId)} />
        )
      }
      footer={<ReviewActions report={report} passing={passing} nextId={nextId} />}
    >
      <StatusLine stage={report.status} changedAt={report.updatedAt} report={report} />
      {report.order && <OrderCard order={report.order} />}
      <MemberCard review={review} />
      <ChangesSinceReturn revisions={review.revisions} />
      <RuleChecks review={review} />
      <ReportFields content={report} />
      <StatusTrail events={report.events} />
      <PdfButton report={report} />
    </Page>
  );
}
