import type { Page } from '@companion/core/api/common';
import type { HitStat } from '@companion/core/api/statistics';
import { api } from './client';

/** The 30 days up to the latest date that has a figure, oldest first. */
export async function fetchRecentStatistics(cursor?: string): Promise<HitStat[]> {
  const { data } = await api.get<Page<HitStat>>('/statistics', { params: { cursor } });
  return data.nextCursor
    ? [...data.items, ...(await fetchRecentStatistics(data.nextCursor))]
    : data.items;
}
