import type { SurveyQuestion } from '@companion/core/api/surveys';
import type { Answers } from '@companion/core/surveys/answers';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TypingNotice } from '@/components/forms/TypingNotice';
import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import type { PageHeaderProps } from '@/components/ui/PageHeader';
import { Text } from '@/components/ui/Text';
import { errorMessage } from '@/lib/api/errors';
import { useEarlierTyping, useKeptTyping } from '@/lib/hooks/useKeptTyping';
import { feedback } from '@/lib/services/feedback';
import { typedAnswersOf } from '@/lib/stores/contentTyping';
import { QuestionCard } from './QuestionCard';

interface QuestionnaireProps extends PageHeaderProps {
  /** The survey's or the course's, under which answers are kept until they are sent. */
  id: string;
  questions: SurveyQuestion[];
  initialAnswers?: Answers;
  submitLabel: string;
  /** If it rejects, the reason is shown and the answers stay. */
  onSubmit: (answers: Answers) => Promise<unknown>;
  /** Shown above the questions. */
  children: ReactNode;
}

function AnswersForm({
  id,
  earlier,
  questions,
  initialAnswers = {},
  submitLabel,
  onSubmit,
  children,
  ...header
}: QuestionnaireProps & { earlier: Answers | null }): ReactElement {
  const { t } = useTranslation('surveys');
  const form = useForm<Answers>({ defaultValues: earlier ?? initialAnswers });
  const { control, handleSubmit, formState } = form;
  const [isEarlier] = useState(earlier !== null);
  const typing = useKeptTyping(form, typedAnswersOf(id), (answers) => answers);
  const [failure, setFailure] = useState<string>();
  useLeaveGuard(Object.keys(formState.dirtyFields).length > 0 || isEarlier, typing.discard);

  const send = async (answers: Answers) => {
    setFailure(undefined);
    // An editor may have taken a question out since it was answered.
    const asked = Object.entries(answers).filter(([answered]) =>
      questions.some((question) => question.id === answered),
    );
    try {
      await onSubmit(Object.fromEntries(asked));
      typing.discard();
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
      <TypingNotice isKept={typing.isKept} isEarlier={isEarlier} />
      {questions.map((question, index) => (
        <QuestionCard key={question.id} control={control} question={question} number={index + 1} />
      ))}
    </Page>
  );
}

/** A page of questions: a survey or a course's test. */
export function Questionnaire(props: QuestionnaireProps): ReactElement {
  const { id, title, backTo } = props;
  const earlier = useEarlierTyping(typedAnswersOf(id));
  if (earlier.data === undefined) return <Page title={title} backTo={backTo} query={earlier} />;
  return <AnswersForm key={id} {...props} earlier={earlier.data} />;
}
