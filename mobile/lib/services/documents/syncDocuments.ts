import type { QrToken } from '@companion/core/api/documents';
import { readCredential } from '@companion/core/pass/credential';
import { isPortraitOf, readPhotoCode } from '@companion/core/pass/photo';
import type { DocumentKind } from '@companion/core/pass/types';
import { base64urlnopad } from '@scure/base';
import { fetchFields, fetchPass, fetchPhoto } from '@/lib/api/documents';
import { requireSession, type Session } from '@/lib/services/account/session';
import { tabs } from '@/lib/services/storage/tabs';
import { changeSlot, useDocumentSlots, type Held } from '@/lib/stores/documents';
import { oneAtATime } from '@/lib/utils/oneAtATime';
import { stopOf } from './standing';
import { keepDocument } from './storedDocuments';

/** The two come in separate replies, and the record may have changed in between. */
function belongTogether(fields: Held['fields'], pass: QrToken): boolean {
  const { claims } = readCredential(base64urlnopad.decode(pass.credential));
  const portrait = fields.photoCode === null ? null : readPhotoCode(fields.photoCode);
  return (
    claims.fullName === fields.fullName &&
    claims.rankId === fields.rankId &&
    (portrait ? isPortraitOf(claims, portrait) : claims.photoHash === null)
  );
}

async function refresh(session: Session, kind: DocumentKind): Promise<void> {
  if (session.signal.aborted) return;
  const fields = await fetchFields(kind);
  if (!fields) return keepDocument(session, kind, null);

  // If this request fails, the stored document stays whole and runs out as usual.
  const pass = stopOf(fields) ? null : await fetchPass(kind);
  if (pass && !belongTogether(fields, pass)) throw new Error('The record changed during the sync');

  const slots = Object.values(useDocumentSlots.getState());
  const sameFace = slots.find(
    ({ held }) => held?.photo && held.fields.photoCode === fields.photoCode,
  );
  const photo = sameFace?.held?.photo ?? null;
  // The pass is stored before the photo is fetched: on a poor line it is the part that matters.
  await keepDocument(session, kind, { fields, pass, photo });
  if (fields.photoUrl && !photo) {
    await keepDocument(session, kind, { fields, pass, photo: await fetchPhoto(fields.photoUrl) });
  }
}

function syncerOf(kind: DocumentKind): () => Promise<void> {
  return oneAtATime(async () => {
    const session = requireSession();
    const finish = (error?: unknown) => {
      if (!session.signal.aborted) changeSlot(kind, { syncing: false, error });
    };
    changeSlot(kind, { syncing: true });
    try {
      // One tab at a time, so that an older reply never overwrites a revocation.
      await tabs.exclusively(`${kind}:${session.id}`, () => refresh(session, kind));
      finish();
    } catch (error) {
      finish(error);
      throw error;
    }
  });
}

/** Fetches a document with its pass and photo, and stores them. */
export const syncDocument: Record<DocumentKind, () => Promise<void>> = {
  document: syncerOf('document'),
  defenderId: syncerOf('defenderId'),
};
