import type { Page } from '@companion/core/api/common';
import type { EditorResource } from '@companion/core/api/editing';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  createEntry,
  deleteEntry,
  fetchEntry,
  fetchEntryCount,
  fetchRows,
  replaceEntry,
  type Entry,
  type Row,
  type Versioned,
} from '@/lib/api/console';
import { noteGone } from '@/lib/services/content/copies';
import { COURSES } from '@/lib/services/content/courses';
import { OFFERS } from '@/lib/services/content/offers';
import { POSTS } from '@/lib/services/content/posts';
import type { Identified, Section } from '@/lib/services/content/section';
import { SURVEYS } from '@/lib/services/content/surveys';
import type { EntryDraft } from '@/lib/stores/contentTyping';
import { cursorPaging } from '@/lib/utils/paging';

const consoleKeys = {
  rows: (name: EditorResource) => ['console', name, 'rows'],
  entry: (name: EditorResource, id?: string) => ['console', name, 'entry', id],
  count: (name: EditorResource, id: string) => ['console', name, 'count', id],
};

export function useRows<Name extends EditorResource>(
  name: Name,
): UseInfiniteQueryResult<InfiniteData<Page<Row<Name>>>> {
  return useInfiniteQuery({
    queryKey: consoleKeys.rows(name),
    queryFn: ({ pageParam }) => fetchRows(name, pageParam),
    ...cursorPaging,
  });
}

/** Read afresh each time that its form opens, and after that only when asked. A new one has no id. */
export function useEntry<Name extends EditorResource>(
  name: Name,
  id: string | undefined,
): UseQueryResult<Versioned<Name>> {
  return useQuery({
    queryKey: consoleKeys.entry(name, id),
    queryFn: id ? () => fetchEntry(name, id) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** A survey's responses, or an offer's codes. */
export function useEntryCount(name: 'surveys' | 'offers', id: string): number | undefined {
  const queryKey = consoleKeys.count(name, id);
  return useQuery({ queryKey, queryFn: () => fetchEntryCount(name, id), gcTime: 0 }).data;
}

/** Online only: a write that fails stays in its form, and is never queued. */
function useContentWrite<Input>(
  name: EditorResource,
  write: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess() {
      // The members' queries of a resource start with its name.
      for (const queryKey of [consoleKeys.rows(name), [name]]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

export function useSaveEntry<Name extends EditorResource>(
  name: Name,
  { id, base }: EntryDraft<Entry<Name>>,
): UseMutationResult<void, Error, Entry<Name>> {
  return useContentWrite(name, (entry: Entry<Name>) =>
    base ? replaceEntry(name, id, { entry, version: base.version }) : createEntry(name, id, entry),
  );
}

const SECTIONS: Section<Identified, unknown>[] = [POSTS, COURSES, SURVEYS, OFFERS];

export function useDeleteEntry(name: EditorResource): UseMutationResult<void, Error, string> {
  return useContentWrite(name, async (id: string) => {
    await deleteEntry(name, id);
    const section = SECTIONS.find((each) => each.name === name);
    if (section) noteGone(section, [id]);
  });
}
