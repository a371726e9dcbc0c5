import type { Page } from '@companion/core/api/common';
import type { QueueCounts, QueueItem } from '@companion/core/api/reports';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchQueueCounts, fetchQueuePage } from '@/lib/api/reports';
import { usePollWhileDown } from '@/lib/hooks/reports/usePollWhileDown';
import { queueKeys } from '@/lib/services/reports/queueCache';
import { toDoAfter, workMayFollow, type QueuePlace } from '@/lib/services/reports/queueOrder';
import { useQueueFilters, type QueueFilters } from '@/lib/stores/queueFilters';
import { cursorPaging, itemsOf } from '@/lib/utils/paging';

// Long enough to go back to a filter, and no longer: these are other people's reports.
const KEPT_IN_MEMORY_MS = 60_000;

function listQuery(filters: QueueFilters) {
  return infiniteQueryOptions({
    queryKey: [...queueKeys.lists, filters],
    queryFn: ({ pageParam, signal }) => fetchQueuePage({ ...filters, cursor: pageParam }, signal),
    ...cursorPaging,
    gcTime: KEPT_IN_MEMORY_MS,
  });
}

export function useQueue(): UseInfiniteQueryResult<InfiniteData<Page<QueueItem>>> {
  const refetchInterval = usePollWhileDown();
  return useInfiniteQuery({ ...listQuery(useQueueFilters()), refetchInterval });
}

export function useQueueCounts(): QueueCounts | undefined {
  const { type, q } = useQueueFilters();
  return useQuery({
    queryKey: [...queueKeys.counts, { type, q }],
    queryFn: () => fetchQueueCounts({ type, q }),
    placeholderData: keepPreviousData,
    refetchInterval: usePollWhileDown(),
    gcTime: KEPT_IN_MEMORY_MS,
  }).data;
}

/** The id of the report that follows this one in the queue, loading the next page to find it. */
export function useNextReportId(current: QueuePlace): string | undefined {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    ...listQuery(useQueueFilters()),
    refetchOnMount: false,
  });
  const { status } = useQueueFilters();
  const rows = itemsOf(data);
  const next = toDoAfter(rows, current, status)[0];
  const needsPage = workMayFollow(rows, status) && !next && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (needsPage) void fetchNextPage();
  }, [needsPage, fetchNextPage]);
  return next?.id;
}
