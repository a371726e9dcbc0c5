import { fetchRecentStatistics } from '@/lib/api/statistics';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { seriesOf, type DailySeries } from '@/lib/utils/dailySeries';
import { useContent } from './contentQuery';

/** The data is null when there are no figures at all. */
export function useStatistics(): PageQuery<DailySeries | null> {
  return useContent(['statistics', 'recent'], async () => seriesOf(await fetchRecentStatistics()));
}
