import type { TestResult, TestSubmission } from '@companion/core/api/training';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Questionnaire } from '@/components/questions/Questionnaire';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useCourse, useSubmitTest } from '@/lib/hooks/content/useTraining';
import { feedback } from '@/lib/services/feedback';
import { CertificateCard } from './CertificateCard';

function Result({ result, passPercent }: { result: TestResult; passPercent: number }) {
  const { t } = useTranslation('training', { keyPrefix: 'test' });
  const { passed, score, correctCount, questionCount, certificate } = result;
  return (
    <>
      <EmptyState
        icon={passed ? 'check' : 'replay'}
        title={t(passed ? 'passed' : 'failed')}
        message={t('score', { score, correctCount, questionCount, passPercent })}
      />
      {passed && certificate && <CertificateCard certificate={certificate} />}
    </>
  );
}

export function TestScreen(): ReactElement {
  const { t } = useTranslation('training', { keyPrefix: 'test' });
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCourse(id);
  const attempt = useSubmitTest(id);
  const course = query.data;
  const header = { title: t('title'), backTo: `/training/${id}` } as const;

  if (!course) return <Page {...header} query={query} />;

  if (attempt.data) {
    const footer = attempt.data.passed ? (
      <Button label={t('toCourse')} onPress={() => router.dismissTo(header.backTo)} />
    ) : (
      <Button label={t('retake')} onPress={attempt.reset} />
    );
    return (
      <Page {...header} footer={footer}>
        <Result result={attempt.data} passPercent={course.passPercent} />
      </Page>
    );
  }

  return (
    <Questionnaire
      {...header}
      id={id}
      questions={course.questions}
      submitLabel={t('submit')}
      onSubmit={async (answers) => {
        // A test has only questions with options, so each answer is a list of them.
        const submission = { answers, questionCount: course.questions.length } as TestSubmission;
        const { passed } = await attempt.mutateAsync(submission);
        feedback.vibrate(passed ? 'success' : 'warning');
      }}
    >
      <Text role="heading" aria-level={2} variant="headline">
        {course.title}
      </Text>
      <Text tone="muted">{t('rules', { percent: course.passPercent })}</Text>
    </Questionnaire>
  );
}
