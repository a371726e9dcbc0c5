import type { Language } from '@companion/core/people/language';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';
import { queryClient } from '@/lib/services/queryClient';
import { syncNow } from '@/lib/services/sync';
import { setPreferences, type Preferences } from '@/lib/stores/preferences';

/** Applies a setting at once, and says so if it will not outlast a restart. */
export function choosePreferences(change: Partial<Preferences>): void {
  setPreferences(change).catch(() => feedback.error(i18n.t('account:errors.storage')));
}

export function chooseLanguage(language: Language): void {
  choosePreferences({ language });
  // The server words some replies, and its pushes, in the member's language.
  void queryClient.invalidateQueries();
  void syncNow();
}
