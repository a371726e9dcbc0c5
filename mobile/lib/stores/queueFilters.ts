import type { QueueStatus } from '@companion/core/api/reports';
import type { ReportType } from '@companion/core/reports/transitions';
import { create } from 'zustand';
import { useSession } from './session';

export interface QueueFilters {
  status: Exclude<QueueStatus, 'draft'>;
  type: ReportType | undefined;
  q: string;
}

/** Shared by the queue and "Next report", which follows the same order. */
export const useQueueFilters = create<QueueFilters>(() => ({
  status: 'waiting',
  type: undefined,
  q: '',
}));

// The search holds someone's name, which is not for whoever signs in next.
useSession.subscribe(({ user }) => {
  if (!user) useQueueFilters.setState(useQueueFilters.getInitialState());
});
