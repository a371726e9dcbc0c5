import '@/lib/device/pluralRules';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { usePreferences } from '@/lib/stores/preferences';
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
  lng: usePreferences.getState().language,
  fallbackLng: 'uk',
  defaultNS: 'common',
  initAsync: false,
  // React shows text as text, and escaping would garble the apostrophes in names.
  interpolation: { escapeValue: false },
});

usePreferences.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
