import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';
import { expect, test } from './support/checkpoint';

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual(
    [],
  );
}

test('check 12: with the camera denied, the scanner explains, offers the settings and resumes', async ({
  openPhone,
}) => {
  const page = await openPhone({ asksPermission: true });
  await page.goto('/verify');
  // With no permission granted, the browser refuses whatever is asked.
  const ask = page.getByRole('button', { name: /Allow the camera|Try again/ });
  await ask.click();

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByText('A QR code cannot be scanned without the camera')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Enter a code' })).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText('open its permissions and allow the camera')).toBeVisible();
  await expectAccessible(page);

  await page.context().grantPermissions(['camera']);
  await expect(page.getByText('Point the camera')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
});

test('a hand scanner reads one person after another with no camera and no touch', async ({
  server,
  openPhone,
}) => {
  const codeOf = async (email: string) => (await (await server.signIn(email)).fetchPass())();
  const page = await openPhone();
  await page.goto('/verify');
  await page.getByRole('button', { name: 'Enter a code' }).click();
  await expect(page.getByRole('textbox')).toBeFocused();

  await page.keyboard.type(`${await codeOf('member@example.org')}\n`);
  await expect(
    page.getByText('Confirmed by the server').or(page.getByText('The server changed')),
  ).toBeVisible();
  await expect(page.getByTestId('verdict')).toContainText('Valid');
  await expect(page.getByText('Коваленко')).toBeVisible();
  await expectAccessible(page);

  await page.keyboard.type(`${await codeOf('reviewer@example.org')}\n`);
  await expect(page.getByText('Ґалаґан Ірина Петрівна')).toBeVisible();
  await expect(page.getByText('Коваленко')).toBeHidden();
});

test('a scanned link is neither opened nor sent anywhere, and the scanner outlives going back', async ({
  guard,
}) => {
  const { page } = guard;
  const link = await toBuffer('https://example.org/');
  const sent: string[] = [];
  page.on('request', (request) => void (request.method() === 'POST' && sent.push(request.url())));
  await expectAccessible(page);

  await guard.scan(link);
  await guard.expectVerdict('Invalid');
  await expect(guard.verdict).toContainText('This is not a document code');
  await expect(page.locator('video')).toBeHidden();

  await guard.press('Close');
  await page.getByRole('button', { name: 'Verify without an account' }).click();
  await guard.expectText('Point the camera');
  await guard.scan(link);
  await guard.expectVerdict('Invalid');
  expect(sent).toEqual([]);
});
