import type { OrderRequest, Report } from '@companion/core/api/reports';
import { may } from '@companion/core/reports/actions';
import type { Decision } from '@companion/core/reports/transitions';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { errorStatus } from '@/lib/api/errors';
import { fetchReport, moveReport, recordOrder } from '@/lib/api/reports';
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

type Step<Request> = UseMutationResult<Report, Error, Request>;

/** A reviewer's step. It is never queued: a decision is made on what the server holds now. */
function useStep<Request>(id: string, send: (request: Request) => Promise<Report>): Step<Request> {
  const queryKey = queueKeys.report(id);
  return useMutation({
    mutationFn: send,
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

export function useStartReview(id: string): Step<number> {
  return useStep(id, (version) => moveReport(id, { to: 'inReview', version }));
}

/** Decides the report as it was `seen`, first starting its review if nobody had. */
export function useDecide(id: string): Step<{ seen: Report; to: Decision; comment?: string }> {
  return useStep(id, async ({ seen, to, comment }) => {
    const { version } = seen;
    if (!may('reviewer', 'startReview', seen)) return moveReport(id, { to, version, comment });
    await moveReport(id, { to: 'inReview', version });
    // Not the reply's version: to a repeat, the server answers with the report as it is now.
    return moveReport(id, { to, version: version + 1, comment });
  });
}

export function useRecordOrder(id: string): Step<OrderRequest> {
  return useStep(id, (request) => recordOrder(id, request));
}
