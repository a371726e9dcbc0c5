import type { DocumentKind } from '@companion/core/pass/types';
import { useEffect } from 'react';
import { errorMessage } from '@/lib/api/errors';
import { syncDocument } from '@/lib/services/documents/syncDocuments';
import { feedback } from '@/lib/services/feedback';
import { useDocumentSlots } from '@/lib/stores/documents';
import { useStartedUp } from '@/lib/stores/startUp';

const REFRESH_MS = 60_000;

/** Refreshes a document now and each minute while it shows. Returns a refresh for the member to ask for. */
export function useDocumentRefresh(kind: DocumentKind, onShow: boolean): () => Promise<void> {
  const active = useStartedUp() && onShow;
  useEffect(() => {
    if (!active) return;
    // A failure needs no toast here: the screen says how old the document is.
    const refresh = () => {
      if (!useDocumentSlots.getState()[kind].syncing)
        void Promise.allSettled([syncDocument[kind]()]);
    };
    // Not at once: on a cold start the app's own sync begins in this same turn.
    const first = setTimeout(refresh);
    const later = setInterval(refresh, REFRESH_MS);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [kind, active]);

  return () => syncDocument[kind]().catch((error: unknown) => feedback.error(errorMessage(error)));
}
