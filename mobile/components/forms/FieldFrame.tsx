import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

export interface FieldLabels {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** What every field takes. `Output` is the form's values once its schema has parsed them. */
export interface FieldProps<Values extends FieldValues, Output> extends FieldLabels {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Said in place of the schema's message, whatever is wrong. */
  errorText?: string;
}

interface FieldFrameProps extends Partial<FieldLabels> {
  error?: { message?: string };
  errorText?: string;
  children: ReactNode;
}

/** The label above a control, and its hint and error beneath. */
export function FieldFrame({
  label,
  hint,
  optional,
  error,
  errorText,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {label ? (
        <Text variant="label">
          {label}
          {optional && <Text variant="caption" tone="muted">{` · ${t('form.optional')}`}</Text>}
        </Text>
      ) : null}
      {children}
      {error && (
        <Text role="alert" variant="caption" tone="danger">
          {errorText ?? error.message ?? t('form.invalid')}
        </Text>
      )}
      {hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs + 2 } });
