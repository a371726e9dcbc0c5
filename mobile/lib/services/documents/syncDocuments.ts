import { DOCUMENT_KINDS } from '@companion/core/pass/types';
import { fetchPhoto } from '@/lib/api/documents';
import type { AtHand, Synced } from '@/lib/api/sync';
import type { Session } from '@/lib/services/account/session';
import { useDocumentSlots, type Held } from '@/lib/stores/documents';
import { takingTurns } from '@/lib/utils/takingTurns';
import { keepDocument } from './storedDocuments';

function heldDocuments(): Held[] {
  return DOCUMENT_KINDS.flatMap((kind) => useDocumentSlots.getState()[kind].held ?? []);
}

function photoFor(photoCode: string | null): string | null {
  const sameFace = heldDocuments().find(
    (held) => held.photo && held.fields.photoCode === photoCode,
  );
  return sameFace?.photo ?? null;
}

export function documentsAtHand(): AtHand {
  const held = heldDocuments();
  return {
    parts: held.flatMap(({ fields: { photoCode, photoUrl, syncedAt, ...card } }) => [
      card,
      { photoCode },
    ]),
    lacksPhoto: held.some(({ fields, photo }) => fields.photoCode !== null && !photo),
  };
}

export async function takeDocuments(session: Session, synced: Synced): Promise<void> {
  const photoCode = synced.face?.photoCode ?? null;
  const photo = photoFor(photoCode);
  await Promise.all(
    DOCUMENT_KINDS.map((kind) => {
      const card = synced[kind];
      const fields = card && { ...card, photoCode, photoUrl: null, syncedAt: synced.syncedAt };
      return keepDocument(session, kind, fields && { fields, pass: synced.passes[kind], photo });
    }),
  );
}

async function addPhoto(session: Session, { face, photoUrl }: Synced): Promise<void> {
  const lacksIt = (held?: Held | null): held is Held =>
    !!held && !held.photo && held.fields.photoCode === face?.photoCode;
  if (!photoUrl || !heldDocuments().some(lacksIt)) return;
  const photo = await fetchPhoto(photoUrl);
  // Added to whatever is held by now: a later sync may have taken the pass away.
  await Promise.all(
    DOCUMENT_KINDS.map(async (kind) => {
      const { held } = useDocumentSlots.getState()[kind];
      if (lacksIt(held)) await keepDocument(session, kind, { ...held, photo });
    }),
  );
}

const turns = takingTurns();

/** Apart from the passes, which on a poor line are what matters. Syncs that overlap fetch it once. */
export function fetchMissingPhoto(session: Session, synced: Synced): Promise<void> {
  return turns.take('photo', () => addPhoto(session, synced));
}
