import { awaitsOrder } from '@companion/core/reports/actions';
import {
  presentContract,
  renewalStart,
  type PresentContract,
} from '@companion/core/reports/myContract';
import { kyivDate, type IsoDate } from '@companion/core/time/kyiv';
import { now } from '@/lib/services/clock';
import { openEntryOf, type ReportEntry } from '@/lib/services/reports/entries';
import { useUser } from '@/lib/stores/session';
import { useKnownEntries } from './useOwnReports';

/** From the stored profile, so it needs no signal. */
export function useMyContract(): { contract: PresentContract; renewsOn: IsoDate | null } {
  const today = kyivDate(now());
  const contract = presentContract(useUser(), today);
  return { contract, renewsOn: renewalStart(contract, today) };
}

/** The report for a new contract that is on its way to a decision or an order. */
export function useRenewalUnderWay(): ReportEntry | undefined {
  const entries = useKnownEntries();
  const open = openEntryOf(entries, 'contract')?.entry;
  const approved = entries.find(({ report }) => report && awaitsOrder(report));
  return approved ?? (open?.stage === 'draft' ? undefined : open);
}
