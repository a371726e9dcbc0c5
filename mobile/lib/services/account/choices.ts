import type { Language } from '@companion/core/people/language';
import { errorMessage } from '@/lib/api/errors';
import { noteFailure } from '@/lib/device/failures';
import { feedback } from '@/lib/services/feedback';
import { queryClient } from '@/lib/services/queryClient';
import { syncNow } from '@/lib/services/sync';
import { setPreferences, type Preferences } from '@/lib/stores/preferences';

/** Applies a setting at once, and says so if it will not outlast a restart. */
export function choosePreferences(change: Partial<Preferences>): void {
  setPreferences(change).catch((error: unknown) => {
    noteFailure(error);
    feedback.error(errorMessage(error));
  });
}

export function chooseLanguage(language: Language): void {
  choosePreferences({ language });
  // The server words some replies, and its pushes, in the member's language.
  void queryClient.invalidateQueries();
  void syncNow();
}
