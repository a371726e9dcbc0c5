import type { Page } from '@companion/core/api/common';
import { useIsFocused } from '@react-navigation/native';
import {
  notifyManager,
  useInfiniteQuery,
  useQueries,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { errorStatus } from '@/lib/api/errors';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { learnItem, learnPage } from '@/lib/services/content/copies';
import {
  distinct,
  itemKey,
  listKey,
  listsOf,
  storedItems,
  type Identified,
  type Section,
} from '@/lib/services/content/section';
import { queryClient } from '@/lib/services/queryClient';
import { cursorPaging, itemsOf } from '@/lib/utils/paging';

export type ContentList<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
export type ItemList<Item> = Omit<ContentList<Item>, 'data'> & { data: Item[] | undefined };

/** Kept for offline reading. Tabs stay mounted, so coming back to one is what refreshes it. */
function useContentOptions(persist = true) {
  return { meta: { persist }, subscribed: useIsFocused() };
}

export function useContentList<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): ContentList<Item> {
  return useInfiniteQuery({
    ...useContentOptions(),
    ...cursorPaging,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
  });
}

/** One thing. `standIn` shows until it is fetched; once the server says that it is gone, nothing does. */
export function useContent<Data>(
  queryKey: QueryKey,
  fetchOne: () => Promise<Data>,
  { standIn, persist }: { standIn?: Data; persist?: boolean } = {},
): PageQuery<Data> {
  const {
    data = standIn,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({
    ...useContentOptions(persist),
    queryKey,
    queryFn: fetchOne,
  });
  const gone = errorStatus(error) === 404;
  return {
    data: gone ? undefined : data,
    dataUpdatedAt: gone ? 0 : dataUpdatedAt,
    error,
    refetch,
  };
}

/** For reading any of the section's copies, which after a restart may come later than the screen. */
export function useRedrawWith(section: Section<Identified, unknown>): void {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const isFocused = useIsFocused();
  const queries = section.held ? [section.held.query] : [];
  useQueries({ queries });
  useEffect(() => {
    if (!isFocused) return;
    return queryClient.getQueryCache().subscribe(({ type, query }) => {
      const hasChanged = type === 'added' || type === 'updated';
      if (hasChanged && query.queryKey[0] === section.name) notifyManager.schedule(redraw);
    });
  }, [section, isFocused]);
}

/**
 * A section's list. While the server's is not to be had, it is made up from all that is stored.
 * `asNow` adds what the phone knows and no reply has told yet.
 */
export function useItems<Item extends Identified, Filter>(
  section: Section<Item, Filter>,
  filter: Filter,
  fetchPage: (params: Filter & { cursor?: string }) => Promise<Page<Item>>,
  asNow: (item: Item) => Item = (item) => item,
): ItemList<Item> {
  const list = useContentList(listKey(section, filter), (cursor) =>
    learnPage(section, { filter, cursor }, () => fetchPage({ ...filter, cursor })),
  );
  useRedrawWith(section);
  const others = list.data && !list.error ? [] : storedItems(section);
  const items = distinct([...itemsOf(list.data), ...others])
    .map(asNow)
    .filter((item) => section.belongs(item, filter));
  if (list.data) return { ...list, data: items };

  const dataUpdatedAt = Math.max(0, ...listsOf(section).map(({ state }) => state.dataUpdatedAt));
  // That nothing belongs here is known only from the whole of the unfiltered list.
  const all = queryClient.getQueryData<InfiniteData<Page<Item>>>(listKey(section, {}));
  const isKnown = items.length > 0 || all?.pages.at(-1)?.nextCursor === null;
  return isKnown ? { ...list, data: items, dataUpdatedAt } : { ...list, data: undefined };
}

/** An item that its lists hold whole, so that it opens offline without having been opened before. */
export function useListedItem<Item extends Identified>(
  section: Section<Item, unknown>,
  id: string,
  fetchOne: (id: string) => Promise<Item>,
): PageQuery<Item> {
  useRedrawWith(section);
  const standIn = storedItems(section).find((item) => item.id === id);
  const learn = () => learnItem(section, id, () => fetchOne(id));
  return useContent(itemKey(section, id), learn, { standIn });
}
