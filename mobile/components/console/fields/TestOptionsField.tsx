import type { CourseInput } from '@companion/core/api/training';
import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';
import { OptionsField } from './OptionsField';

/** A test question's options, each with a box that marks it as right. */
export function TestOptionsField({ question }: { question: number }): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<CourseInput>();
  const kind = useWatch({ control, name: `questions.${question}.kind` });
  const {
    field: { value: correct, onChange },
    fieldState: { error },
  } = useController({ control, name: `questions.${question}.correct` });

  const without = (option: number) => correct.filter((other) => other !== option);
  const toggle = (option: number) => {
    if (correct.includes(option)) onChange(without(option));
    else onChange(kind === 'single' ? [option] : [...correct, option]);
  };

  return (
    <FieldFrame error={error}>
      <OptionsField
        question={question}
        label={t('question.testOptions')}
        onRemove={(option) => onChange(without(option).map((at) => (at > option ? at - 1 : at)))}
        mark={(option) => (
          <IconButton
            role="checkbox"
            aria-checked={correct.includes(option)}
            icon={correct.includes(option) ? 'check-box' : 'check-box-outline-blank'}
            label={t('question.markCorrect', { number: option + 1 })}
            onPress={() => toggle(option)}
            style={styles.mark}
          />
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ mark: { marginLeft: -space.sm } });
