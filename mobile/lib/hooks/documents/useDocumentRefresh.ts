import type { DocumentKind } from '@companion/core/pass/types';
import { useEffect } from 'react';
import { errorMessage } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { now } from '@/lib/services/clock';
import { feedback } from '@/lib/services/feedback';
import { syncAccount } from '@/lib/services/sync';
import { useDocumentSlots } from '@/lib/stores/documents';
import { useRenewal } from '@/lib/stores/renewal';

const FRESH_MS = 60_000;

function isFresh(kind: DocumentKind): boolean {
  const syncedAt = useDocumentSlots.getState()[kind].held?.fields.syncedAt;
  return !!syncedAt && Math.abs(now().getTime() - Date.parse(syncedAt)) < FRESH_MS;
}

async function refresh(): Promise<void> {
  await syncAccount().catch((error: unknown) => feedback.error(errorMessage(error)));
}

/** Has a document confirmed as it comes into view. Returns a refresh for the member to ask for. */
export function useDocumentRefresh(kind: DocumentKind, onShow: boolean): () => Promise<void> {
  useEffect(() => {
    // A failure needs no toast here: the card says how old it is.
    if (onShow && !isFresh(kind) && !useRenewal.getState().underWay) {
      syncAccount().catch(noteFailure);
    }
  }, [kind, onShow]);
  return refresh;
}
