import type { EditorResource } from '@companion/core/api/editing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { useEntry } from '@/lib/hooks/console/useEntries';
import { EntryForm } from './EntryForm';

/** Loads a saved entry, then hands it to the form. */
export function EntryEditor({ name, id }: { name: EditorResource; id: string }): ReactElement {
  const { t } = useTranslation('console');
  const query = useEntry(name, id);
  if (query.data) return <EntryForm name={name} id={id} saved={query.data} />;
  return <Page title={t(`${name}.edit`)} backTo={`/console/${name}`} query={query} />;
}
