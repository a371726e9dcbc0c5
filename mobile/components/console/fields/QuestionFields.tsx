import type { SurveyInput } from '@companion/core/api/surveys';
import type { QuestionKind } from '@companion/core/surveys/answers';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '@/components/forms/ChipField';
import { TextField } from '@/components/forms/TextField';
import { wrappingLine } from './wrappingLine';

interface QuestionFieldsProps {
  question: number;
  kinds: readonly QuestionKind[];
}

/** What a test's question and a survey's have in common. */
export function QuestionFields({ question, kinds }: QuestionFieldsProps): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<Pick<SurveyInput, 'questions'>>();
  return (
    <>
      <TextField
        {...wrappingLine}
        control={control}
        name={`questions.${question}.text`}
        label={t('question.text')}
      />
      <ChipField
        control={control}
        name={`questions.${question}.kind`}
        label={t('question.kind')}
        options={kinds.map((value) => ({ value, label: t(`question.kinds.${value}`) }))}
      />
    </>
  );
}
