import type { QueueStatus } from '@companion/core/api/reports';
import type { ReportType } from '@companion/core/reports/transitions';
import { create } from 'zustand';
import { useSession } from './session';

export interface QueueFilters {
  status: Exclude<QueueStatus, 'draft'>;
  type: ReportType | undefined;
  q: string;
}

/** What the reviewer has picked. There is no status until they pick one. */
const useChoices = create<Partial<QueueFilters>>(() => ({}));

export const chooseFilters = (choice: Partial<QueueFilters>): void => useChoices.setState(choice);

/** Shared by the queue, its export and "Next report". */
export function useQueueFilters(): QueueFilters {
  const { type, q = '', status = q ? 'all' : 'waiting' } = useChoices();
  return { status, type, q };
}

// The search holds someone's name, which is not for whoever signs in next.
useSession.subscribe(({ user }) => {
  if (!user) useChoices.setState({}, true);
});
