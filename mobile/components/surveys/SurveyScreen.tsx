import type { Survey } from '@companion/core/api/surveys';
import { MIN_RESPONSES_FOR_RESULTS } from '@companion/core/surveys/lifecycle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Questionnaire } from '@/components/questions/Questionnaire';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { submitAnswers, useSurvey, useUnsentAnswers } from '@/lib/hooks/content/useSurveys';
import { feedback } from '@/lib/services/feedback';
import { useUser } from '@/lib/stores/session';
import { formatDateTime } from '@/lib/utils/dates';
import { RefusedAnswers } from './RefusedAnswers';
import { SurveyResultsView } from './SurveyResultsView';

/** What there is to see when there is nothing to answer. */
function Outcome({ survey, pending }: { survey: Survey; pending: boolean }) {
  const { t } = useTranslation(['surveys', 'common']);
  const isEditor = useUser().role === 'editor';
  if (pending)
    return (
      <EmptyState icon="schedule" title={t('common:pendingSending')} message={t('pendingHint')} />
    );
  if (survey.hasResults) return <SurveyResultsView surveyId={survey.id} />;
  if (survey.status !== 'open') {
    const why =
      survey.resultsPublic || isEditor
        ? t('tooFew', { minimum: MIN_RESPONSES_FOR_RESULTS })
        : t('resultsPrivate');
    return <EmptyState icon="lock-outline" title={t('closed')} message={why} />;
  }
  const next = survey.resultsPublic
    ? t('resultsAfter', { time: formatDateTime(survey.closesAt) })
    : t('resultsPrivate');
  return <EmptyState icon="check" title={t('thanks')} message={`${t('onlyOnce')} ${next}`} />;
}

export function SurveyScreen(): ReactElement {
  const { t } = useTranslation('surveys');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSurvey(id);
  const unsent = useUnsentAnswers().items.find((item) => item.id === id);
  const pending = unsent !== undefined && !unsent.refusal;
  const survey = query.data;

  const heading = (
    <>
      <Text role="heading" aria-level={2} variant="headline">
        {survey?.title}
      </Text>
      {unsent?.refusal && <RefusedAnswers item={unsent} />}
    </>
  );

  if (survey?.status === 'open' && !survey.answered && !pending) {
    return (
      <Questionnaire
        title={t('title')}
        backTo="/surveys"
        questions={survey.questions}
        initialAnswers={unsent?.body.answers}
        submitLabel={t('submit')}
        onSubmit={async (answers) => {
          await submitAnswers(id, answers);
          feedback.vibrate('success');
        }}
      >
        {heading}
        <Banner icon="visibility-off" message={t('anonymous')} />
      </Questionnaire>
    );
  }
  return (
    <Page title={t('title')} backTo="/surveys" query={query}>
      {heading}
      {survey && <Outcome survey={survey} pending={pending} />}
    </Page>
  );
}
