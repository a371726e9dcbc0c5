import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import type { UseQueryOptions } from '@tanstack/react-query';
import { requireSession } from '@/lib/services/account/session';
import { queryClient } from '@/lib/services/queryClient';
import { storedTyping, type Typing } from '@/lib/stores/reportTyping';
import { keyed } from '@/lib/stores/storage/declare';
import { holdsText } from './entries';

export interface TypingStore {
  read(): Promise<Typing | null>;
  write(typing: Typing): Promise<void>;
  clear(): Promise<void>;
}

/** The unsaved text of one type's form, encrypted. Like the outbox, it outlasts a forced sign-out. */
export function typingStore(type: ReportType): TypingStore {
  const { vault } = requireSession();
  const stored = keyed(storedTyping, type);
  const { queryKey } = typingQuery(type);

  /** Screens follow at once, and go back to what is stored if the change could not be. */
  async function change(typing: Typing | null): Promise<void> {
    queryClient.setQueryData(queryKey, typing);
    try {
      await (typing ? vault.write(stored, typing) : vault.remove(stored));
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  }

  return { read: () => vault.read(stored), write: change, clear: () => change(null) };
}

export function typingQuery(type: ReportType): UseQueryOptions<Typing | null> {
  return {
    queryKey: ['reportTyping', type],
    queryFn: () => typingStore(type).read(),
    staleTime: Infinity,
  };
}

/** The ids of the reports whose forms hold unsaved text. */
export async function halfTypedIds(): Promise<string[]> {
  const forms = await Promise.all(REPORT_TYPES.map((type) => typingStore(type).read()));
  return forms.flatMap((form) => (holdsText(form) ? [form.reportId] : []));
}
