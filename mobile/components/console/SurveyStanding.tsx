import type { Saved } from '@companion/core/api/editing';
import type { SurveyInput } from '@companion/core/api/surveys';
import { dottedDate } from '@companion/core/time/kyiv';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useEntryCount } from '@/lib/hooks/console/useEntries';
import { askToConfirm } from '@/lib/services/confirm';
import { i18n } from '@/lib/utils/i18n';
import { SURVEY_DAYS } from '@/lib/utils/surveyDays';
import { statusPill } from './statusPill';

export function datesAndResponses(
  { opensAt, closesAt }: Pick<SurveyInput, 'opensAt' | 'closesAt'>,
  responses: number | undefined,
): string {
  return i18n.t('console:surveys.summary', {
    first: dottedDate(SURVEY_DAYS.opensAt.dayOf(opensAt)),
    last: dottedDate(SURVEY_DAYS.closesAt.dayOf(closesAt)),
    responses: responses ?? '…',
  });
}

interface SurveyStandingProps {
  survey: Saved<SurveyInput>;
  stage: 'open' | 'closed';
  onClose: () => void;
}

/** How a survey that has opened stands, with the way to close it or to its results. */
export function SurveyStanding({ survey, stage, onClose }: SurveyStandingProps): ReactElement {
  const { t } = useTranslation('console', { keyPrefix: 'surveys' });
  const responses = useEntryCount('surveys', survey.id);

  async function confirmClosing(): Promise<void> {
    const question = { title: t('closeQuestion'), message: t('closeEffect') };
    if (await askToConfirm({ ...question, confirmLabel: t('close'), destructive: true })) onClose();
  }

  return (
    <Card>
      <Pill {...statusPill(stage)} />
      <Text>{datesAndResponses(survey, responses)}</Text>
      {stage === 'open' ? (
        <Button variant="dangerOutline" label={t('close')} onPress={confirmClosing} />
      ) : (
        <Button
          variant="outline"
          icon="bar-chart"
          label={t('results')}
          onPress={() => router.push(`/surveys/${survey.id}`)}
        />
      )}
    </Card>
  );
}
