import type { SurveyQuestion } from '@companion/core/api/surveys';
import type { Answers } from '@companion/core/surveys/answers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import type { PageHeaderProps } from '@/components/ui/PageHeader';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { feedback } from '@/lib/services/feedback';
import { QuestionCard } from './QuestionCard';

interface QuestionnaireProps extends PageHeaderProps {
  questions: SurveyQuestion[];
  initialAnswers?: Answers;
  submitLabel: string;
  /** If it rejects, the reason is shown and the answers stay. */
  onSubmit: (answers: Answers) => Promise<unknown>;
  /** Shown above the questions. */
  children: ReactNode;
}

/** A page of questions: a survey or a course's test. */
export function Questionnaire({
  questions,
  initialAnswers = {},
  submitLabel,
  onSubmit,
  children,
  ...header
}: QuestionnaireProps): ReactElement {
  const { t } = useTranslation('surveys');
  const { control, handleSubmit, formState } = useForm<Answers>({ defaultValues: initialAnswers });
  const [failure, setFailure] = useState<string>();
  useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);

  const send = async (answers: Answers) => {
    setFailure(undefined);
    // An editor may have taken a question out since it was answered.
    const asked = Object.entries(answers).filter(([id]) =>
      questions.some((question) => question.id === id),
    );
    try {
      await onSubmit(Object.fromEntries(asked));
    } catch (error) {
      feedback.vibrate('error');
      setFailure(errorMessage(error));
    }
  };

  const unanswered = questions.flatMap(({ id }, index) =>
    formState.errors[id] ? [index + 1] : [],
  );
  const problem =
    unanswered.length > 0 ? t('unanswered', { numbers: unanswered.join(', ') }) : failure;

  return (
    <Page
      {...header}
      footer={
        <>
          {problem && (
            <Text role="alert" variant="caption" tone="danger">
              {problem}
            </Text>
          )}
          <Button
            label={submitLabel}
            busy={formState.isSubmitting}
            onPress={handleSubmit(send, () => feedback.vibrate('warning'))}
          />
        </>
      }
    >
      {children}
      {questions.map((question, index) => (
        <QuestionCard key={question.id} control={control} question={question} number={index + 1} />
      ))}
    </Page>
  );
}
