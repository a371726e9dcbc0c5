import { REPORT_TYPES, type ReportType } from '@companion/core/reports/transitions';
import { requireSession } from '@/lib/services/account/session';
import { storedTyping } from '@/lib/stores/reportTyping';
import { keyed } from '@/lib/stores/storage/declare';
import type { Typing } from './entries';

export interface TypingStore {
  read(): Promise<Typing | null>;
  write(typing: Typing): Promise<void>;
  clear(): Promise<void>;
}

/** The unsaved text of one type's form, encrypted. Like the outbox, it outlasts a forced sign-out. */
export function typingStore(type: ReportType): TypingStore {
  const { vault } = requireSession();
  const stored = keyed(storedTyping, type);
  return {
    read: () => vault.read(stored),
    write: (typing) => vault.write(stored, typing),
    clear: () => vault.remove(stored),
  };
}

/** The ids of the reports whose forms hold unsaved text. */
export async function halfTypedIds(): Promise<string[]> {
  const forms = await Promise.all(REPORT_TYPES.map((type) => typingStore(type).read()));
  return forms.flatMap((form) =>
    form && Object.values(form.values).some(Boolean) ? [form.reportId] : [],
  );
}
