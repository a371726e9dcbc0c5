import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { wrappingLine } from './wrappingLine';

export function TitleField(): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<{ title: string }>();
  return <TextField {...wrappingLine} control={control} name="title" label={t('field.title')} />;
}
