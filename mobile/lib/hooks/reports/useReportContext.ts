import type { ReportType } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import { useQuery } from '@tanstack/react-query';
import type { PageQuery } from '@/components/ui/QueryStates';
import type { FormContext } from '@/lib/schemas/reportForm';
import { now } from '@/lib/services/clock';
import { ownReportsQuery, termsQuery, transferUnitsQuery } from '@/lib/services/reports/ownReports';
import { useLanguage } from '@/lib/stores/preferences';
import { useUser } from '@/lib/stores/session';

/** What a form is judged against, and the query for the list that it offers, if it has one. */
export function useReportContext(type: ReportType): { context: FormContext; choices?: PageQuery } {
  const terms = useQuery({ ...termsQuery, enabled: type === 'contract' });
  const units = useQuery({
    ...transferUnitsQuery,
    enabled: type === 'corpsTransfer',
    staleTime: 0,
  });
  const context = {
    author: useUser(),
    language: useLanguage(),
    today: kyivDate(now()),
    terms: terms.data ?? [],
    units: units.data ?? [],
    reports: useQuery(ownReportsQuery).data ?? [],
  };
  return {
    context,
    choices: { contract: terms, corpsTransfer: units, returnAfterLeave: undefined }[type],
  };
}
