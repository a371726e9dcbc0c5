import type { Report, TransitionRequest } from '@companion/core/api/reports';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { errorStatus } from '@/lib/api/errors';
import { fetchReport, moveReport } from '@/lib/api/reports';
import { usePollWhileDown } from '@/lib/hooks/reports/usePollWhileDown';
import { queryClient, showChange } from '@/lib/services/queryClient';
import { applyToQueue, queueKeys } from '@/lib/services/reports/queueCache';

/** Someone else's report. It leaves memory with its screen. */
export function useReviewedReport(id: string): UseQueryResult<Report> {
  return useQuery({
    queryKey: queueKeys.report(id),
    queryFn: () => fetchReport(id),
    refetchInterval: usePollWhileDown(),
    gcTime: 0,
  });
}

/** A reviewer's step. It is never queued: a decision is made on what the server holds now. */
export function useReviewStep(id: string): UseMutationResult<Report, Error, TransitionRequest> {
  const queryKey = queueKeys.report(id);
  return useMutation({
    mutationFn: (request) => moveReport(id, request),
    gcTime: 0,
    onSuccess(report) {
      const { status, version, order, userId: authorId, reviewerId: actorId } = report;
      showChange<Report>(queryKey, (shown) =>
        shown && shown.version < version ? report : undefined,
      );
      applyToQueue({ reportId: id, status, version, order, authorId, actorId });
    },
    onError(error) {
      if (errorStatus(error) === 409) void queryClient.invalidateQueries({ queryKey });
    },
  });
}
