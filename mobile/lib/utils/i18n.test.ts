import { resources } from '@/locales/resources';

/** Starts the app's translations as Hermes would: with neither of these built in. */
function startOn(languageCode: string) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ languageCode }] }));
  Reflect.deleteProperty(Intl, 'PluralRules');
  Reflect.deleteProperty(Intl, 'Locale');
  jest.requireActual('@/lib/stores/preferences');
  return jest.requireActual<typeof import('./i18n')>('./i18n').i18n;
}

test('Ukrainian plurals are right with no built-in Intl.PluralRules', () => {
  const i18n = startOn('uk');
  expect([1, 2, 5, 11, 21].map((count) => i18n.t('days', { count }))).toEqual([
    '1 день',
    '2 дні',
    '5 днів',
    '11 днів',
    '21 день',
  ]);
});

test.each([
  ['en', '21 days'],
  ['pl', '21 день'],
])('a phone set to %s says "%s"', (languageCode, text) => {
  expect(startOn(languageCode).t('days', { count: 21 })).toBe(text);
});

test('a chosen language applies at once and outlasts a restart', async () => {
  const i18n = startOn('uk');
  const preferences = () => jest.requireActual('@/lib/stores/preferences');
  const storage = () => jest.requireMock('@react-native-async-storage/async-storage');
  await preferences().setPreferences({ language: 'en' });
  expect(i18n.t('save')).toBe('Save');

  const stored = await storage().getItem('device.preferences');
  const restarted = startOn('uk');
  await storage().setItem('device.preferences', stored);
  await preferences().loadPreferences();
  expect(restarted.t('save')).toBe('Save');
});

function textsOf(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`),
  );
}
const ukrainian = new Map(textsOf(resources.uk));

test('every Ukrainian plural has all four forms', () => {
  const needed = [...ukrainian.keys()]
    .filter((key) => key.endsWith('_other'))
    .flatMap((key) => ['one', 'few', 'many'].map((form) => key.replace(/other$/, form)));
  expect(needed.filter((key) => !ukrainian.has(key))).toEqual([]);
});

test('both languages fill in the same values', () => {
  const valuesOf = (text = '') => [...new Set(text.match(/{{.+?}}/g))].sort().join();
  const differing = textsOf(resources.en).filter(
    ([key, text]) => !key.endsWith('_one') && valuesOf(text) !== valuesOf(ukrainian.get(key)),
  );
  expect(differing).toEqual([]);
});
