import { MIN_RESPONSES_FOR_RESULTS } from '@companion/core/surveys/lifecycle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Questionnaire } from '@/components/questions/Questionnaire';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import {
  submitAnswers,
  useSurvey,
  useUnsentAnswers,
  type ShownSurvey,
} from '@/lib/hooks/content/useSurveys';
import type { UnsentAnswers } from '@/lib/services/content/surveys';
import { feedback } from '@/lib/services/feedback';
import { useUser } from '@/lib/stores/session';
import { formatDateTime } from '@/lib/utils/dates';
import { RefusedAnswers } from './RefusedAnswers';
import { SurveyResultsView } from './SurveyResultsView';

interface OutcomeProps {
  survey: ShownSurvey;
  unsent: UnsentAnswers | undefined;
  /** The server has been heard since the survey closed, so `hasResults` can be believed. */
  isCurrent: boolean;
}

/** What there is to see when there is nothing to answer. */
function Outcome({ survey, unsent, isCurrent }: OutcomeProps) {
  const { t } = useTranslation(['surveys', 'common']);
  const seesResults = useUser().role === 'editor' || survey.resultsPublic;
  const time = formatDateTime(survey.closesAt);
  const isOpen = survey.status === 'open';

  if (unsent && !unsent.refusal) {
    const late = t(unsent.mayHaveArrived ? 'pendingUnsure' : 'pendingTooLate');
    return isOpen ? (
      <EmptyState
        icon="schedule"
        title={t('common:pendingSending')}
        message={t('pendingHint', { time })}
      />
    ) : (
      <EmptyState icon="lock-outline" title={t('closed')} message={late} />
    );
  }
  if (survey.hasResults) return <SurveyResultsView surveyId={survey.id} />;
  if (!isOpen) {
    const none = isCurrent
      ? t('tooFew', { minimum: MIN_RESPONSES_FOR_RESULTS })
      : t('resultsLater');
    const why = seesResults ? none : t('resultsPrivate');
    return <EmptyState icon="lock-outline" title={t('closed')} message={why} />;
  }
  const next = survey.resultsPublic ? t('resultsAfter', { time }) : t('resultsPrivate');
  const title = t(unsent ? 'answeredElsewhere' : 'thanks');
  return <EmptyState icon="check" title={title} message={`${t('onlyOnce')} ${next}`} />;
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
        id={id}
        title={t('title')}
        backTo="/surveys"
        questions={survey.questions}
        initialAnswers={unsent?.body.answers}
        submitLabel={t('submit')}
        onSubmit={async (answers) => {
          await submitAnswers(survey, answers);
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
      {survey && (
        <Outcome survey={survey} unsent={unsent} isCurrent={!query.error && !survey.hasLapsed} />
      )}
    </Page>
  );
}
