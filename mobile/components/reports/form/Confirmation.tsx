import { REVIEW_DAYS } from '@companion/core/reports/dueDates';
import { PAYLOAD_SCHEMAS, type ReportPayload } from '@companion/core/reports/payloads';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { contentOf, overlapsFor } from '@/lib/schemas/reportForm';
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

  // As it will be sent, and not as it was typed.
  const typed = form.getValues();
  const payload: ReportPayload = PAYLOAD_SCHEMAS[type].safeParse(typed).data ?? typed;
  const content = contentOf(type, payload, context);

  return (
    <>
      <Text>{t('form.confirmLead', { count: REVIEW_DAYS[type] })}</Text>
      {!online && <Banner icon="cloud-off" message={t('form.offline')} />}
      {reviewers?.available === false && <Banner variant="warning" message={t('noReviewer')} />}
      <OverlapWarning overlaps={overlapsFor(content.contract, context)} />
      {payload.wishedUnitCode && !content.requestedUnit ? (
        <Banner
          variant="warning"
          message={t('form.unitUnchecked', { code: payload.wishedUnitCode })}
        />
      ) : null}
      <AuthorCard />
      <ReportFields content={content} />
    </>
  );
}
