import type { SurveyQuestion } from '@companion/core/api/surveys';
import {
  isFitAnswer,
  MAX_TEXT_ANSWER,
  SCALE_POINTS,
  type Answer,
  type Answers,
} from '@companion/core/surveys/answers';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Input } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

const SCALE = SCALE_POINTS.map((point) => ({ value: point, label: String(point) }));

interface AnswerInputProps {
  question: SurveyQuestion;
  value: Answer | undefined;
  onChange: (value: Answer) => void;
}

function AnswerInput({ question: { kind, text, options }, value, onChange }: AnswerInputProps) {
  if (kind === 'text') {
    return (
      <Input
        multiline
        aria-label={text}
        maxLength={MAX_TEXT_ANSWER}
        value={String(value ?? '')}
        onChangeText={onChange}
      />
    );
  }
  if (kind === 'scale') {
    return <ChipGroup label={text} options={SCALE} value={Number(value)} onChange={onChange} />;
  }
  const chosen = Array.isArray(value) ? value : [];
  const choose = (option: number) => {
    if (kind === 'single') return [option];
    return chosen.includes(option)
      ? chosen.filter((other) => other !== option)
      : [...chosen, option];
  };
  return (
    <View style={styles.options}>
      {options.map((label, option) => (
        <ChoiceRow
          key={option}
          role={kind === 'single' ? 'radio' : 'checkbox'}
          label={label}
          checked={chosen.includes(option)}
          onPress={() => onChange(choose(option))}
        />
      ))}
    </View>
  );
}

interface QuestionCardProps {
  control: Control<Answers>;
  question: SurveyQuestion;
  number: number;
}

export function QuestionCard({ control, question, number }: QuestionCardProps): ReactElement {
  const { t } = useTranslation('surveys', { keyPrefix: 'question' });
  const { field, fieldState } = useController({
    control,
    name: question.id,
    rules: { validate: (answer) => isFitAnswer(question, answer) },
  });
  return (
    <Card
      role="group"
      aria-label={question.text}
      stripe={fieldState.invalid ? 'danger' : undefined}
    >
      <View>
        <Text variant="strong">{`${number}. ${question.text}`}</Text>
        <Text variant="caption" tone="muted">
          {t(question.kind)}
        </Text>
      </View>
      <AnswerInput question={question} value={field.value} onChange={field.onChange} />
      {fieldState.invalid && (
        <Text variant="caption" tone="danger">
          {t('unanswered')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ options: { gap: space.sm } });
