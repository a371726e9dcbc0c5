import { EDITOR_RESOURCES } from '../core/src/api/editing';
import { expect, test } from './support/fixtures';
import { follow, goOffline, goOnline, press, shown } from './support/navigation';

const CONTENT = /\/api\/(sync|reports|posts|courses|certificates|surveys|offers|statistics|editor)/;

const STATES = {
  uk: {
    loading: 'Завантаження',
    failed: 'Не вдалося завантажити',
    refresh: 'Оновити',
    saved: 'Показано збережені дані',
    updated: /^Оновлено \d/,
  },
  en: {
    loading: 'Loading',
    failed: 'Could not load this',
    refresh: 'Refresh',
    saved: 'Showing saved data',
    updated: /^Last updated \d/,
  },
};

const EMPTY_LISTS = [
  { path: '/reports', uk: 'Рапортів ще немає', en: 'No reports yet' },
  { path: '/pulse', uk: 'Дописів ще немає', en: 'No posts yet' },
  { path: '/training', uk: 'Курсів ще немає', en: 'No courses yet' },
  { path: '/training/certificates', uk: 'Сертифікатів ще немає', en: 'No certificates yet' },
  { path: '/surveys', uk: 'Відкритих опитувань немає', en: 'No open surveys' },
  { path: '/benefits', uk: 'Пропозицій немає', en: 'No offers' },
  { path: '/statistics', uk: 'Даних ще немає', en: 'No figures yet' },
  ...EDITOR_RESOURCES.map((name) => ({
    path: `/console/${name}`,
    uk: 'Тут ще нічого немає',
    en: 'Nothing here yet',
  })),
];

for (const language of ['uk', 'en'] as const) {
  test(`every list has its loading, error, empty and saved states (${language})`, async ({
    openPhone,
    signIn,
  }) => {
    const { loading, failed, refresh, saved, updated } = STATES[language];
    const page = await openPhone({ language, serviceWorkers: 'block' });
    let arrives = Promise.resolve(false);
    await page.route(CONTENT, async (route) =>
      (await arrives) ? route.continue() : route.abort(),
    );
    await signIn(page, 'editor@example.org');

    for (const list of EMPTY_LISTS) {
      let fail!: () => void;
      arrives = new Promise((resolve) => (fail = () => resolve(false)));
      // Reports come with the sync that each start makes.
      await (list.path === '/reports' ? page.goto(list.path) : follow(page, list.path));
      await expect(page.getByRole('progressbar', { name: loading })).toBeVisible();
      fail();
      await expect(shown(page, failed)).toBeVisible();
      await expect(shown(page, saved)).toBeHidden();

      arrives = Promise.resolve(true);
      await press(page, refresh);
      await expect(shown(page, list[language])).toBeVisible();

      arrives = Promise.resolve(false);
      await press(page, refresh);
      await expect(shown(page, saved)).toBeVisible();
      await expect(shown(page, updated)).toBeVisible();
    }
  });
}

test('a screen opened at an offline start reloads by itself when the network returns', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  for (const [path, content] of [
    ['/benefits', 'No offers'],
    ['/settings', /^Chrome/],
  ] as const) {
    await goOffline(page);
    await page.goto(path);
    await expect(shown(page, 'The server cannot be reached')).toBeVisible();
    await goOnline(page);
    await expect(shown(page, content)).toBeVisible();
    await expect(shown(page, 'The server cannot be reached')).toBeHidden();
  }
});
