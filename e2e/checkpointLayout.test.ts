import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { users } from '../server/src/records/tables';
import { DAY, HOUR } from '../server/src/testing/testClock';
import { FakeCamera } from './support/camera';
import { codesOf, expect, test, typeCode } from './support/checkpoint';

const LONG_NAME = 'long-name@example.org';
const LONGEST_RANK = 412;
const viewport = { width: 360, height: 640 };

/** Runs in the page. */
function pixelsToScroll(): number {
  const scrollers = [...document.querySelectorAll('body *')].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(...scrollers.map((each) => each.scrollHeight - each.clientHeight));
}

async function expectToFit(page: Page, words: string): Promise<void> {
  await expect(page.getByText(words).first()).toBeVisible();
  expect.soft(await page.evaluate(pixelsToScroll), words).toBe(0);
}

test.use({ serverOptions: { demo: true } });

test('at 360 × 640 in Ukrainian no warning needs scrolling, even under a correction', async ({
  server,
  openPhone,
}) => {
  await server.db.update(users).set({ rankId: LONGEST_RANK }).where(eq(users.email, LONG_NAME));
  const { code, photoCode } = await codesOf(server, LONG_NAME);
  const stranger = await codesOf(server, 'member@example.org');
  const [listed, late] = [await codesOf(server, LONG_NAME), await codesOf(server, LONG_NAME)];
  await listed.signOut();

  const camera = new FakeCamera();
  const page = await openPhone({ language: 'uk', viewport, camera: camera.file });
  // The field leaves less room than the camera's footer does.
  async function expectResultToFit(text: string, words: string) {
    await typeCode(page, text);
    await expectToFit(page, words);
  }
  await page.goto('/verify');
  await expectToFit(page, 'щойно оновлено');
  await page.getByTestId('enter-code').click();

  await page.route(
    '**/api/qr-verify',
    async (route) => {
      await page.getByRole('button', { name: 'Сканувати наступний' }).click();
      await late.signOut();
      await route.continue();
    },
    { times: 1 },
  );
  await expectResultToFit(await late.code(), 'Виправлення');
  await page.context().setOffline(true);
  for (let turn = 0; turn < 2; turn++) await server.run('keys', 'activate', '--force');
  const underNewKey = await codesOf(server, LONG_NAME);

  const after = (ms: number) => new Date(Date.now() + ms);
  await page.clock.setSystemTime(after(30 * HOUR));
  await expectResultToFit(await code(after(30 * HOUR)), 'Тепер відскануйте код фото');
  await page.getByRole('button', { name: 'Сканувати камерою' }).click();
  await expectToFit(page, 'Сканувати наступний');
  await page.getByRole('button', { name: 'Сканувати наступний' }).click();
  await page.getByTestId('enter-code').click();
  await typeCode(page, await code(after(30 * HOUR)));
  await expectResultToFit(photoCode, 'Звірте обличчя');
  await expectResultToFit(stranger.photoCode, 'Фото не збігається');
  await expectResultToFit(await listed.code(), 'Цей код відкликано');
  await expectResultToFit(await underNewKey.code(), 'не знає ключа');
  await expectResultToFit(await code(), 'Це знімок екрана');
  await expectResultToFit(await code(after(40 * HOUR)), 'Код випереджає');
  await page.clock.setSystemTime(after(4 * DAY));
  await expectResultToFit(await code(after(4 * DAY)), 'Строк дії коду минув');
  await page.clock.setSystemTime(after(30 * HOUR));
  await expectResultToFit(await code(), 'Якщо вони точні');

  await page.getByRole('button', { name: 'Сканувати наступний' }).click();
  await expectResultToFit(photoCode, 'Спершу відскануйте');
  await page.getByRole('button', { name: 'Сканувати камерою' }).click();
  await expectToFit(page, 'Наведіть камеру');
  await expect(page.getByText('Годинник переведено назад')).toBeVisible();
  await expect(page.getByTestId('correction')).toBeVisible();

  await page.close();
  camera.remove();
});

test('nor does any with the camera denied and the clock turned back', async ({ openPhone }) => {
  const page = await openPhone({ language: 'uk', viewport });
  await page.goto('/verify');
  await expectToFit(page, 'щойно оновлено');
  await page.getByRole('button', { name: /Дозволити камеру|Спробувати|Повторити/ }).click();
  await page.getByRole('button', { name: 'Відкрити налаштування' }).click();
  await expectToFit(page, 'У браузері');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() - DAY);
  for (const words of ['Годинник переведено назад', 'Доступ до камери вимкнено', 'У браузері']) {
    await expect(page.getByText(words)).toBeInViewport({ ratio: 1 });
  }
});
