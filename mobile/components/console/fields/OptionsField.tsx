import { MAX_OPTIONS } from '@companion/core/api/editing';
import type { ReactElement, ReactNode } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { space } from '@/constants/theme';
import { wrappingLine } from './wrappingLine';

export const BLANK_OPTIONS = ['', ''];

interface OptionsFieldProps {
  /** The question's place in the form. */
  question: number;
  /** Drawn before an option's text. */
  mark?: (option: number) => ReactNode;
  label: string;
  onRemove?: (option: number) => void;
}

export function OptionsField({ question, label, mark, onRemove }: OptionsFieldProps): ReactElement {
  const { t } = useTranslation('console');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<{ questions: { options: string[] }[] }, `questions.${number}.options`>({
    name: `questions.${question}.options`,
  });
  // A question that has had no options gets two to fill in.
  const options = value.length ? value : BLANK_OPTIONS;
  const errorAt = (index: number): FieldError | undefined =>
    Array.isArray(error) ? error[index] : undefined;

  return (
    <FieldFrame label={label} error={error?.message ? error : undefined}>
      {options.map((option, index) => (
        <FieldFrame key={index} error={errorAt(index)}>
          <View style={styles.row}>
            {mark?.(index)}
            <Input
              {...wrappingLine}
              ref={index === 0 ? ref : undefined}
              aria-label={t('question.option', { number: index + 1 })}
              placeholder={t('question.option', { number: index + 1 })}
              invalid={Boolean(errorAt(index))}
              value={option}
              onChangeText={(text) =>
                onChange(options.map((other, at) => (at === index ? text : other)))
              }
              style={[wrappingLine.style, styles.input]}
            />
            {options.length > BLANK_OPTIONS.length && (
              <IconButton
                icon="remove-circle-outline"
                tone="muted"
                label={t('question.removeOption', { number: index + 1 })}
                onPress={() => {
                  onChange(options.filter((_, at) => at !== index));
                  onRemove?.(index);
                }}
                style={styles.remove}
              />
            )}
          </View>
        </FieldFrame>
      ))}
      {options.length < MAX_OPTIONS && (
        <Button
          variant="plain"
          icon="add"
          label={t('question.addOption')}
          onPress={() => onChange([...options, ''])}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0 },
  remove: { marginRight: -space.sm },
});
