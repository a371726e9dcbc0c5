import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ChangeScreen } from '@/components/people/ChangeScreen';
import { personHref } from '@/components/people/links';
import { isChangeForm } from '@/lib/schemas/personForms';

export default function ChangeRoute(): ReactElement {
  const { id, form } = useLocalSearchParams<{ id: string; form: string }>();
  if (!isChangeForm(form)) return <Redirect href={personHref(id)} />;
  return <ChangeScreen key={`${id} ${form}`} id={id} form={form} />;
}
