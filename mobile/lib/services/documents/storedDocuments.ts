import { DOCUMENT_KINDS, type DocumentKind } from '@companion/core/pass/types';
import { noteFailure } from '@/lib/device/failures';
import { changeSlot, useDocumentSlots, type Held } from '@/lib/stores/documents';
import { storedDocuments } from '@/lib/stores/heldDocuments';
import type { Shelf } from '@/lib/stores/storage/shelf';

interface Holder {
  vault: Shelf<'signIn'>;
  signal: AbortSignal;
}

/** Puts the stored documents on screen, until sign-out. */
export async function openDocuments({ vault, signal }: Holder): Promise<void> {
  signal.addEventListener('abort', () => {
    useDocumentSlots.setState(useDocumentSlots.getInitialState());
  });
  const load = async (kind: DocumentKind) => {
    const stored = await vault.read(storedDocuments[kind]);
    if (stored && !signal.aborted) changeSlot(kind, { held: stored.held });
  };
  await Promise.all(DOCUMENT_KINDS.map(load));
}

/** Shows a document and stores it. A full storage does not keep it off the screen. */
export async function keepDocument(
  { vault, signal }: Holder,
  kind: DocumentKind,
  held: Held | null,
): Promise<void> {
  if (signal.aborted) return;
  changeSlot(kind, { held });
  let unsaved = false;
  await vault.write(storedDocuments[kind], { held }).catch((error: unknown) => {
    noteFailure(error);
    unsaved = true;
  });
  if (!signal.aborted) changeSlot(kind, { unsaved });
  // Removing needs no free space, and a withdrawn pass must not come back at the next start.
  if (unsaved && !held?.pass) await vault.remove(storedDocuments[kind]);
}
