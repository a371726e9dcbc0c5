import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import type { UseQueryOptions } from '@tanstack/react-query';
import {
  typingQueryOf,
  typingStoreOf,
  type TypingStore as StoreOf,
} from '@/lib/services/keptTyping';
import { storedTyping, type Typing } from '@/lib/stores/reportTyping';
import { keyed, type Stored } from '@/lib/stores/storage/declare';
import { holdsText } from './entries';

export type TypingStore = StoreOf<Typing>;

export const typingOf = (type: ReportType): Stored<Typing, 'member'> => keyed(storedTyping, type);

export const typingStore = (type: ReportType): TypingStore => typingStoreOf(typingOf(type));

export const typingQuery = (type: ReportType): UseQueryOptions<Typing | null> =>
  typingQueryOf(typingOf(type));

/** The ids of the reports whose forms hold unsaved text. */
export async function halfTypedIds(): Promise<string[]> {
  const forms = await Promise.all(REPORT_TYPES.map((type) => typingStore(type).read()));
  return forms.flatMap((form) => (holdsText(form) ? [form.reportId] : []));
}
