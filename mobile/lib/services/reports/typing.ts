import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import type { UseQueryOptions } from '@tanstack/react-query';
import {
  typingQueryOf,
  typingStoreOf,
  type TypingStore as StoreOf,
} from '@/lib/services/keptTyping';
import { queryClient } from '@/lib/services/queryClient';
import { storedTyping, type Typing } from '@/lib/stores/reportTyping';
import { keyed, type Stored } from '@/lib/stores/storage/declare';
import { entriesOf } from './entries';
import { ownReportsQuery } from './ownReports';

export type TypingStore = StoreOf<Typing>;

export const typingOf = (type: ReportType): Stored<Typing, 'member'> => keyed(storedTyping, type);

export const typingStore = (type: ReportType): TypingStore => typingStoreOf(typingOf(type));

export const typingQuery = (type: ReportType): UseQueryOptions<Typing | null> =>
  typingQueryOf(typingOf(type));

/** The ids of the reports whose forms hold unsaved text that the member's list shows. */
export async function halfTypedIds(): Promise<string[]> {
  const reports = queryClient.getQueryData(ownReportsQuery.queryKey) ?? [];
  const forms = REPORT_TYPES.map(async (type) => {
    const form = await typingStore(type).read();
    const listed = entriesOf(reports, [], { [type]: form }).some(({ typed }) => typed);
    return form && listed ? [form.reportId] : [];
  });
  return (await Promise.all(forms)).flat();
}
