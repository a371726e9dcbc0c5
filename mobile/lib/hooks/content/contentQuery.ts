import type { Page } from '@companion/core/api/common';
import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { errorStatus } from '@/lib/api/errors';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { cursorPaging } from '@/lib/utils/paging';

export type ContentList<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

/** Kept for offline reading. Tabs stay mounted, so coming back to one is what refreshes it. */
function useContentOptions() {
  return { meta: { persist: true }, subscribed: useIsFocused() };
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
  standIn?: Data,
): PageQuery<Data> {
  const {
    data = standIn,
    dataUpdatedAt,
    error,
    refetch,
  } = useQuery({
    ...useContentOptions(),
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
