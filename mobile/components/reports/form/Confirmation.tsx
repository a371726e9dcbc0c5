import { REVIEW_DAYS } from '@companion/core/reports/dueDates';
import { PAYLOAD_SCHEMAS, type ReportPayload } from '@companion/core/reports/payloads';
import { assessTerm } from '@companion/core/reports/terms';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { contentOf } from '@/lib/schemas/reportForm';
import { reviewerAvailabilityQuery } from '@/lib/services/reports/ownReports';
import { useConnection } from '@/lib/stores/connection';
import { OverlapWarning } from '../OverlapWarning';
import { ReportFields } from '../ReportFields';
import { AuthorCard } from './AuthorCard';
import type { StepProps } from './stepProps';

export function Confirmation({ type, form, context }: StepProps): ReactElement {
  const { t } = useTranslation('reports');
  const online = useConnection((connection) => connection.online);
  const reviewers = useQuery(reviewerAvailabilityQuery).data;
  const { applicant, today } = context;

  // As it will be sent, and not as it was typed.
  const typed = form.getValues();
  const payload: ReportPayload = PAYLOAD_SCHEMAS[type].safeParse(typed).data ?? typed;
  const content = contentOf(type, payload, context);
  const term = content.contract?.term;
  const overlaps = term && assessTerm(term, applicant, today, payload.startDate).overlapsContract;

  return (
    <>
      <Text>{t('form.confirmLead', { count: REVIEW_DAYS[type] })}</Text>
      {!online && <Banner icon="cloud-off" message={t('form.offline')} />}
      {reviewers?.available === false && <Banner variant="warning" message={t('noReviewer')} />}
      {overlaps && <OverlapWarning contractEnd={applicant.contractEnd} />}
      <AuthorCard />
      <ReportFields content={content} />
    </>
  );
}
