import type { Page } from '@companion/core/api/common';
import type { EditorResource } from '@companion/core/api/editing';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  createEntry,
  deleteEntry,
  fetchEntry,
  fetchRows,
  replaceEntry,
  type Entry,
  type Row,
} from '@/lib/api/console';
import { cursorPaging } from '@/lib/utils/paging';

const consoleKeys = {
  rows: (name: EditorResource) => ['console', name, 'rows'],
  entry: (name: EditorResource, id: string) => ['console', name, 'entry', id],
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

/** Read afresh each time that its form opens, and never again under the editor's hands. */
export function useEntry<Name extends EditorResource>(
  name: Name,
  id: string,
): UseQueryResult<Entry<Name>> {
  return useQuery({
    queryKey: consoleKeys.entry(name, id),
    queryFn: () => fetchEntry(name, id),
    staleTime: 'static',
    gcTime: 0,
  });
}

/** Online only: a write that fails stays in its form, and is never queued. */
function useContentWrite<Input>(
  write: (input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    // One entry shows in several places: the console, its section and the home screen.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useSaveEntry<Name extends EditorResource>(
  name: Name,
  id: string | undefined,
): UseMutationResult<void, Error, Entry<Name>> {
  const [newId] = useState(randomUUID);
  return useContentWrite((entry: Entry<Name>) =>
    id ? replaceEntry(name, id, entry) : createEntry(name, newId, entry),
  );
}

export function useDeleteEntry(name: EditorResource): UseMutationResult<void, Error, string> {
  return useContentWrite((id: string) => deleteEntry(name, id));
}
