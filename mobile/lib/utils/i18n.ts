import './pluralRules';
import type { Language } from '@companion/core/people/language';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '@/locales/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.uk;
  }
}

/** For code outside React: `i18n.t('reports:title')`. Components call `useTranslation`. */
export { i18n };

void i18n.use(initReactI18next).init({
  resources,
  // The preferences set the member's own.
  lng: 'uk',
  fallbackLng: 'uk',
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text, and escaping would garble the apostrophes in names.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;
