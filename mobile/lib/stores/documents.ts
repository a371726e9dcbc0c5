import type { DefenderId, MilitaryDocument, QrToken } from '@companion/core/api/documents';
import type { DocumentKind } from '@companion/core/pass/types';
import { create } from 'zustand';

export interface FieldsByKind {
  document: MilitaryDocument;
  defenderId: DefenderId;
}

/** All that the phone needs to show one document with no network. */
export interface Held<Kind extends DocumentKind = DocumentKind> {
  fields: FieldsByKind[Kind];
  /** Null when the server gave none. Always replaced together with `fields.photoCode`. */
  pass: QrToken | null;
  /** A data URI. */
  photo: string | null;
}

export interface DocumentSlot<Kind extends DocumentKind = DocumentKind> {
  /** Undefined until the server has answered once; null when the member has no such document. */
  held?: Held<Kind> | null;
  /** What shows could not be stored, so it would be gone after a restart. */
  unsaved?: boolean;
}

export const useDocumentSlots = create<{ [Kind in DocumentKind]: DocumentSlot<Kind> }>(() => ({
  document: {},
  defenderId: {},
}));

export function changeSlot(kind: DocumentKind, change: DocumentSlot): void {
  useDocumentSlots.setState((slots) => ({ [kind]: { ...slots[kind], ...change } }));
}
