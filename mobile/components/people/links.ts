import { router, type Href } from 'expo-router';
import type { ChangeForm } from '@/lib/schemas/personForms';

export const personHref = (id: string): Href => ({ pathname: '/people/[id]', params: { id } });

export function openForm(id: string, form: ChangeForm): void {
  router.navigate({ pathname: '/people/[id]/[form]', params: { id, form } });
}
