import type { Page } from '@companion/core/api/common';
import type { HitStat } from '@companion/core/api/statistics';
import { allPages } from './allPages';
import { api } from './client';

/** The 30 days up to the latest date that has a figure, oldest first. */
export function fetchRecentStatistics(): Promise<HitStat[]> {
  return allPages(
    async (cursor) => (await api.get<Page<HitStat>>('/statistics', { params: { cursor } })).data,
  );
}
