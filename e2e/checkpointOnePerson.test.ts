import { eq } from 'drizzle-orm';
import { users } from '../server/src/records/tables';
import { pictureOf } from './support/camera';
import { codesOf, expect, test, typeCode } from './support/checkpoint';

const [FIRST, SECOND] = ['member@example.org', 'reviewer@example.org'];
const [FIRST_NAME, SECOND_NAME] = ['Коваленко Олександр Миколайович', 'Ґалаґан Ірина Петрівна'];
const REVOKE_FIRST = ['status', '00100001', '--document', 'revoked', '--reason', 'Lost phone'];

test('the camera takes a queue one person at a time', async ({ server, guard }) => {
  const [first, second] = await Promise.all([codesOf(server, FIRST), codesOf(server, SECOND)]);
  const { page, camera } = guard;
  await guard.expectText('Point the camera');
  await expect(page.locator('video')).toBeVisible();
  await page.context().setOffline(true);

  await camera.aimAt(await pictureOf('https://example.org/', await first.code()));
  await guard.expectText(FIRST_NAME);
  await expect(guard.verdict).toContainText('Now scan the photo code');

  await camera.aimAt(await pictureOf(await second.code()));
  await guard.expectText(SECOND_NAME);
  await expect(page.getByText(FIRST_NAME)).toBeHidden();

  await page.getByRole('button', { name: 'Scan next' }).dblclick({ delay: 50 });
  await guard.expectText('This code was just checked');
  await expect(page.getByTestId('typed-code')).toBeHidden();
  await expect(guard.verdict).toBeHidden();

  const third = await codesOf(server, 'long-name@example.org');
  await camera.aimAt(await pictureOf(await third.code()));
  await guard.expectText('Нечуйвітер-Великохатченко');
});

test('on a slow line a verdict is provisional, and a late refusal names its person', async ({
  server,
  guard,
}) => {
  const [first, second] = await Promise.all([codesOf(server, FIRST), codesOf(server, SECOND)]);
  const { page } = guard;
  let openLine = () => {};
  const line = new Promise<void>((resolve) => (openLine = resolve));
  await page.route('**/api/**', (route) => line.then(() => route.continue()));
  await server.run(...REVOKE_FIRST);

  await page.getByTestId('enter-code').click();
  await page.clock.pauseAt(Date.now() + 30_000);
  await typeCode(page, await first.code());
  await typeCode(page, first.photoCode);
  await expect(guard.verdict).toContainText('Provisional');
  await guard.expectGreen(false);
  await page.clock.runFor(3000);
  await guard.expectGreen(true);

  await guard.press('Scan next');
  await page.clock.resume();
  await typeCode(page, await second.code());
  openLine();
  await expect(page.getByTestId('correction')).toContainText(`${FIRST_NAME}: the code is invalid`);
  await guard.expectGreen(true);
  await guard.expectText(SECOND_NAME);

  await guard.press('Dismiss the correction');
  await expect(page.getByText(FIRST_NAME)).toBeHidden();
  await expect(page.getByTestId('typed-code')).toBeFocused();
});

test('a verdict on screen follows a newer list, and clears after two minutes', async ({
  server,
  guard,
}) => {
  const { code, photoCode } = await codesOf(server, FIRST);
  const { page } = guard;
  await page.getByTestId('enter-code').click();
  await page.context().setOffline(true);
  await typeCode(page, await code());
  await typeCode(page, photoCode);
  await guard.expectGreen(true);

  await server.run(...REVOKE_FIRST);
  await page.context().setOffline(false);
  await guard.expectVerdict('Invalid');
  await expect(guard.photo).toBeHidden();

  await page.clock.setSystemTime(Date.now() + 120_000);
  await expect(guard.verdict).toBeHidden();
});

test('online, the rank shown is the present one', async ({ server, guard }) => {
  const { code } = await codesOf(server, SECOND);
  await server.db.update(users).set({ rankId: 3 }).where(eq(users.email, SECOND));
  await guard.scan(await pictureOf(await code()));
  await guard.expectText('Checked by the server');
  await guard.expectText('Senior Private');
});
