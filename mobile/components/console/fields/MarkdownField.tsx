import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { FieldProps } from '@/components/forms/FieldFrame';
import { TextField } from '@/components/forms/TextField';

export function MarkdownField<Values extends FieldValues, Output>(
  props: Pick<FieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation('console');
  return (
    <TextField
      {...props}
      label={t('field.body')}
      hint={t('field.bodyHint')}
      multiline
      style={styles.tall}
    />
  );
}

const styles = StyleSheet.create({ tall: { minHeight: 200 } });
