import { DOCUMENT_KINDS, type DocumentKind } from '@companion/core/pass/types';
import type { Vault } from '@/lib/services/storage/lease';
import { changeSlot, useDocumentSlots, type Held } from '@/lib/stores/documents';

interface Owner {
  vault: Vault;
  signal: AbortSignal;
}

interface Stored {
  held: Held | null;
}

const entryOf = (kind: DocumentKind) => `held:${kind}`;

/** Puts the stored documents on screen, and keeps them in step with other tabs until sign-out. */
export async function openDocuments({ vault, signal }: Owner): Promise<void> {
  const load = async (kind: DocumentKind) => {
    const stored = await vault.read<Stored>(entryOf(kind));
    if (stored && !signal.aborted) changeSlot(kind, { held: stored.held });
  };
  const stops = DOCUMENT_KINDS.map((kind) =>
    vault.watch(entryOf(kind), () => {
      if (useDocumentSlots.getState()[kind].unsaved) return;
      load(kind).catch((error: unknown) => signal.aborted || changeSlot(kind, { error }));
    }),
  );
  signal.addEventListener('abort', () => {
    stops.forEach((stop) => stop());
    useDocumentSlots.setState(useDocumentSlots.getInitialState());
  });
  await Promise.all(DOCUMENT_KINDS.map(load));
}

/** Stores a document and shows it. A full storage does not keep it off the screen. */
export async function keepDocument(
  { vault, signal }: Owner,
  kind: DocumentKind,
  held: Held | null,
): Promise<void> {
  const [saving] = await Promise.allSettled([
    vault.write(entryOf(kind), { held } satisfies Stored),
  ]);
  const unsaved = saving.status === 'rejected';
  if (!signal.aborted) changeSlot(kind, { held, unsaved });
  // Removing needs no free space, and a withdrawn pass must not come back at the next start.
  if (unsaved && !held?.pass) await vault.remove(entryOf(kind));
}
