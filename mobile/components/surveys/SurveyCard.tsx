import type { Survey } from '@companion/core/api/surveys';
import { dottedDate } from '@companion/core/time/kyiv';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useUnsentAnswers } from '@/lib/hooks/content/useSurveys';
import { SURVEY_DAYS } from '@/lib/utils/surveyDays';

function AnswerState({ survey }: { survey: Survey }) {
  const { t } = useTranslation(['surveys', 'common']);
  const unsent = useUnsentAnswers().items.find(({ id }) => id === survey.id);
  if (unsent?.refusal)
    return <Pill variant="danger" icon="error-outline" label={t('common:notSent')} />;
  if (unsent) return <Pill variant="outline" icon="schedule" label={t('common:pendingSending')} />;
  if (survey.hasResults) return <Pill icon="bar-chart" label={t('hasResults')} />;
  return survey.answered ? <Pill icon="check" label={t('answered')} /> : null;
}

export function SurveyCard({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation('surveys');
  const when = t(survey.status === 'open' ? 'openUntil' : 'closedOn', {
    date: dottedDate(SURVEY_DAYS.closesAt.dayOf(survey.closesAt)),
  });
  return (
    <Card role="link" onPress={() => router.push(`/surveys/${survey.id}`)}>
      <ListRow
        icon="poll"
        title={survey.title}
        subtitle={`${t('questions', { count: survey.questions.length })} · ${when}`}
      />
      <AnswerState survey={survey} />
    </Card>
  );
}
