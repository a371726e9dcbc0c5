import type { DocumentKind } from '@companion/core/pass/types';
import { latestSeenTime } from '@/lib/services/clock';
import { passStateOf } from '@/lib/services/documents/passState';
import { useDocumentSlots, type DocumentSlot } from '@/lib/stores/documents';

export function useDocumentSlot<Kind extends DocumentKind>(kind: Kind): DocumentSlot<Kind> {
  return useDocumentSlots((slots) => slots[kind]);
}

export function useHasDefenderId(): boolean {
  return useDocumentSlots((slots) => Boolean(slots.defenderId.held));
}

/** Whether it is worth recommending: not revoked, suspended or expired. */
export function useHasUsableDefenderId(): boolean {
  const { held } = useDocumentSlot('defenderId');
  return !!held && ['active', 'needsSync'].includes(passStateOf(held, latestSeenTime()).state);
}
