import { typedByScanner, type ScannerSetUp } from '@companion/core/pass/testing/handScanner';
import type { Page } from '@playwright/test';
import { violationsOn } from './support/axe';
import { pictureOf } from './support/camera';
import { codesOf, expect, test } from './support/checkpoint';

async function expectAccessible(page: Page) {
  const violations = await violationsOn(page);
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
  const [member, reviewer] = await Promise.all([
    codesOf(server, 'member@example.org'),
    codesOf(server, 'reviewer@example.org'),
  ]);
  const page = await openPhone();
  async function scan(text: string, setUp: ScannerSetUp) {
    await page.keyboard.insertText(typedByScanner(text, setUp));
    await page.keyboard.press('Enter');
  }
  await page.goto('/verify');
  await page.getByTestId('enter-code').click();
  await expect(page.getByTestId('typed-code')).toBeFocused();

  await page.keyboard.type(`${typedByScanner(await member.code(), { capsLock: true })}\n`);
  await expect(page.getByTestId('holder-photo')).toBeVisible();
  await expect(page.getByTestId('verdict')).toContainText('Valid');
  await expect(page.getByText('Коваленко')).toBeVisible();
  await expectAccessible(page);

  await scan(reviewer.photoCode, { layout: 'russian', prefix: ']Q1' });
  await expect(page.getByTestId('verdict')).toContainText('The photo does not match');
  await expect(page.getByText(/Valid|Коваленко/)).toHaveCount(0);
  await expect(page.getByTestId('holder-photo')).toBeHidden();
  await scan(member.photoCode.slice(0, 604), {});
  await expect(page.getByTestId('verdict')).toContainText('The photo code is damaged');

  await page.keyboard.insertText(await reviewer.code());
  await page.getByRole('button', { name: 'Check', exact: true }).click();
  await expect(page.getByText('Ґалаґан Ірина Петрівна')).toBeVisible();

  await scan(await member.code(), { layout: 'ukrainian', capsLock: true, prefix: 'QR-Code:' });
  await expect(page.getByText('Коваленко')).toBeVisible();
  await expect(page.getByText('Ґалаґан')).toBeHidden();

  await page.getByTestId('verdict').click();
  await page.keyboard.type(`${await reviewer.code()}\n`);
  await expect(page.getByText('Ґалаґан Ірина Петрівна')).toBeVisible();
});

test('a scanned link is neither opened nor sent anywhere, and the scanner outlives going back', async ({
  guard,
}) => {
  const { page } = guard;
  const link = await pictureOf('https://example.org/');
  const sent: string[] = [];
  page.on('request', (request) => void (request.method() === 'POST' && sent.push(request.url())));
  await expectAccessible(page);
  await expect(page.getByRole('button', { name: 'Samples' })).toBeHidden();

  await guard.scan(link);
  await guard.expectVerdict('Invalid');
  await expect(guard.verdict).toContainText('This is not a document code');

  await guard.press('Close');
  await page.getByRole('button', { name: 'Verify without an account' }).click();
  await guard.expectText('Point the camera');
  await guard.scan(link);
  await guard.expectVerdict('Invalid');
  expect(sent).toEqual([]);
});

test.describe('the demo', () => {
  test.use({ serverOptions: { demo: true } });

  test('lets a newcomer with no camera check each sample', async ({ openPhone }) => {
    const page = await openPhone();
    await page.goto('/verify');
    for (const [sample, words, photos] of [
      ['A live code with its photo code', /Valid/, 1],
      ['An old screenshot', /Expired/, 0],
      ['A withdrawn code', /Invalid.*withdrawn/, 0],
      ['A changed code', /Invalid.*signature/, 0],
    ] as const) {
      await page.getByRole('button', { name: 'Samples' }).click();
      await page.getByRole('button', { name: sample }).click();
      await expect(page.getByTestId('verdict')).toContainText(words);
      await expect(page.getByTestId('holder-photo')).toHaveCount(photos);
      await page.getByRole('button', { name: 'Scan next' }).click();
    }
  });
});
