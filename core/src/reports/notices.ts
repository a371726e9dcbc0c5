import type { Bilingual } from '../people/language';

/** All that a push says: it passes through other people's servers and shows on a locked screen. */
export const STATUS_CHANGED: Bilingual = {
  uk: 'Статус вашого рапорту змінився',
  en: 'The status of your report has changed',
};
