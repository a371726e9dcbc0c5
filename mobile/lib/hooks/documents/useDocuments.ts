import type { DocumentKind } from '@companion/core/pass/types';
import { useDocumentSlots, type DocumentSlot } from '@/lib/stores/documents';

export function useDocumentSlot<Kind extends DocumentKind>(kind: Kind): DocumentSlot<Kind> {
  return useDocumentSlots((slots) => slots[kind]);
}

export function useHasDefenderId(): boolean {
  return useDocumentSlots((slots) => Boolean(slots.defenderId.held));
}
