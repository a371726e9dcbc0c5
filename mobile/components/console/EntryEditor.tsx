import type { EditorResource } from '@companion/core/api/editing';
import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import type { Entry, Versioned } from '@/lib/api/console';
import { noteFailure } from '@/lib/device/failures';
import { useEntry } from '@/lib/hooks/console/useEntries';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { useEarlierTyping } from '@/lib/hooks/useKeptTyping';
import { typingStoreOf } from '@/lib/services/keptTyping';
import { entryDraftOf, type EntryDraft } from '@/lib/stores/contentTyping';
import { EntryForm } from './EntryForm';
import { RESOURCES } from './registry';

/** The fields of `values` that differ from those of `base`. */
function changesOf<Fields extends object>(values: Fields, base?: Fields): Partial<Fields> {
  const shared = Object.entries(replaceEqualDeep(base, values));
  const changed = shared.filter(([field, value]) => value !== base?.[field as keyof Fields]);
  return Object.fromEntries(changed) as Partial<Fields>;
}

interface Start<Name extends EditorResource> {
  draft: EntryDraft<Entry<Name>>;
  isUnsaved: boolean;
}

/** Opens the form on what was last typed in it, or else on the saved entry. A new one has no id. */
export function EntryEditor<Name extends EditorResource>(props: {
  name: Name;
  id?: string;
}): ReactElement {
  const { t } = useTranslation('console');
  const name: EditorResource = props.name;
  const stored = entryDraftOf<Entry<Name>>(name, props.id);
  const typed = useEarlierTyping(stored);
  const latest = useEntry(props.name, props.id);
  const [id] = useState(() => props.id ?? randomUUID());
  const [start, setStart] = useState<Start<Name>>();

  if (!start) {
    const base = latest.data;
    if (typed.data) setStart({ draft: typed.data, isUnsaved: true });
    else if (typed.data === null && (base || !props.id)) {
      const values = base?.entry ?? (RESOURCES[props.name].blank() as Entry<Name>);
      setStart({ draft: { id, base, values }, isUnsaved: false });
    }
    const awaited: PageQuery = typed.data === undefined ? typed : latest;
    const title = t(props.id ? `${name}.edit` : `${name}.new`);
    return <Page title={title} backTo={`/console/${name}`} query={awaited} />;
  }

  function moveTo(base: Versioned<Name>, ownValues?: Entry<Name>): void {
    const changes = ownValues && changesOf(ownValues, start?.draft.base?.entry);
    const draft = { id, base, values: { ...base.entry, ...changes } };
    const store = typingStoreOf(stored);
    (changes ? store.write(draft) : store.clear()).catch(noteFailure);
    setStart({ draft, isUnsaved: changes !== undefined });
  }

  return (
    <EntryForm
      key={start.draft.base?.version}
      {...start}
      name={props.name}
      stored={stored}
      latest={latest}
      onMoveTo={moveTo}
    />
  );
}
