import type { ReportType } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import { useQuery } from '@tanstack/react-query';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import type { FormContext } from '@/lib/schemas/reportForm';
import { now } from '@/lib/services/clock';
import {
  keptUnits,
  ownReportsQuery,
  termsQuery,
  transferUnitsQuery,
  unitsQuery,
} from '@/lib/services/reports/ownReports';
import { useLanguage } from '@/lib/stores/preferences';
import { useUser } from '@/lib/stores/session';

/** What a report is judged against, and the query for the list that its form needs, if any. */
export function useReportContext(
  type: ReportType,
  use: 'form' | 'reading',
): { context: FormContext; choices?: PageQuery } {
  const terms = useQuery({ ...termsQuery, enabled: type === 'contract' });
  const inTransferForm = type === 'corpsTransfer' && use === 'form';
  const units = useQuery({
    ...(inTransferForm ? transferUnitsQuery : unitsQuery),
    enabled: type !== 'contract',
  });
  const context = {
    author: useUser(),
    language: useLanguage(),
    today: kyivDate(now()),
    terms: terms.data ?? [],
    units: units.data ?? keptUnits(),
    reports: useQuery(ownReportsQuery).data ?? [],
  };
  return {
    context,
    choices: { contract: terms, corpsTransfer: units, returnAfterLeave: undefined }[type],
  };
}
