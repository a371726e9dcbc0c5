import type { Page } from '@playwright/test';
import { MINUTE } from '../server/src/testing/testClock';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, readScreen, shiftClock } from './support/holder';
import { goOffline, goOnline, press, shown } from './support/navigation';
import { choosePin, PIN, putOffPin, typePins } from './support/pin';
import { fileContract, MEMBER, reportsOf } from './support/reports';
import { enterCodeOn } from './support/signInOn';

const lockOn = (page: Page) => page.getByTestId('lock');

async function stayAway(page: Page, ms: number) {
  const turn = (value: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await turn('hidden');
  await shiftClock(page, ms);
  await turn('visible');
}

test('a PIN that was put off is asked for again, and then guards every address', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await putOffPin(page);
  await expect(page.getByTestId('pin')).toHaveCount(0);
  await openDocument(page);
  const { text: code } = await readScreen(page);
  await page.goto('/');
  await choosePin(page);

  await goOffline(page);
  await page.goto('/document');
  await expect(page.getByTestId('pin')).toBeFocused();
  expect(await page.content()).not.toMatch(/Коваленко|00100001/);
  expect(await violationsOn(page, ['wcag2a', 'wcag2aa'])).toEqual([]);

  await press(page, 'Verify a code');
  await page.getByTestId('enter-code').click();
  await page.getByTestId('typed-code').fill(code);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('verdict')).toContainText('Valid');
  await press(page, 'Close');
  await expect(page.getByTestId('pin')).toBeFocused();
  expect(await page.content()).not.toMatch(/Коваленко|00100001/);

  // A hand scanner, used before the verifier was opened.
  await page.keyboard.type('SC1:123A4567B');
  await expect(shown(page, 'Wrong PIN')).toBeHidden();
  await page.keyboard.type(PIN);
  await expect(passCodeOn(page)).toBeVisible();
});

test('a half-typed PIN outlasts the arrival of Home’s content', async ({ openPhone, signIn }) => {
  const page = await openPhone();
  let restoreSignal!: () => void;
  const signal = new Promise<void>((resolve) => (restoreSignal = resolve));
  await page.route('**/api/sync', (route) => signal.then(() => route.continue()));
  await signIn(page, MEMBER);
  await expect(page.getByTestId('pin')).toBeFocused();
  await page.keyboard.type(PIN + PIN.slice(0, 3));
  restoreSignal();
  await expect(shown(page, 'Last updated')).toBeVisible();
  await page.keyboard.type(PIN.slice(3));
  await expect(shown(page, 'Your PIN is set')).toBeVisible();
});

test('a locked phone sends its report, and “Forgot PIN” keeps one that it could not send', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await choosePin(page);
  await page.getByText('Show document').click();
  await expect(passCodeOn(page)).toBeVisible();
  await goOffline(page);
  await fileContract(page);
  await page.reload();
  await press(page, 'Forgot PIN');
  await press(page, 'Erase and sign in again');
  await expect(shown(page, 'You were signed out on this device')).toBeVisible();

  await page.context().route('**/api/reports', (route) => route.abort());
  await goOnline(page);
  await signIn(page, MEMBER);
  await choosePin(page);
  await page.reload();
  await expect(lockOn(page)).toBeVisible();
  const member = await server.signIn(MEMBER);
  expect(await reportsOf(member)).toEqual([]);
  await page.context().unrouteAll();
  await expect.poll(() => reportsOf(member)).toHaveLength(1);
  expect((await member.get('/devices')).body.items).toHaveLength(2);
  await expect(shown(page, /contract/i)).toHaveCount(0);
});

test('a desk that was left locks over an open dialog, and keeps its text', async ({
  server,
  openPhone,
}) => {
  const { body: report } = await (
    await server.signIn(MEMBER)
  ).post('/reports', {
    id: crypto.randomUUID(),
    type: 'corpsTransfer',
    payload: { targetUnitCode: 'А0003', phone: '+380670000000' },
    submit: true,
  });
  const desk = await openPhone({ viewport: { width: 1366, height: 768 } });
  await enterCodeOn(desk, server, 'reviewer@example.org');
  await choosePin(desk);
  await desk.goto(`/queue/${report.id}`);
  await typePins(desk, PIN);
  await desk.getByRole('button', { name: /^Reject/ }).click();
  const comment = desk.getByRole('dialog').getByRole('textbox');
  await comment.fill('Немає згоди командира');

  await stayAway(desk, 6 * MINUTE);
  await expect(desk.getByTestId('pin')).toBeFocused();
  expect(await desk.locator('body').ariaSnapshot()).not.toMatch(/Коваленко|згоди/);
  await expect(shown(desk, /Коваленко/)).toHaveCount(0);
  await expect(desk).toHaveTitle('Service Companion');
  await desk.keyboard.type(PIN);
  await expect(comment).toHaveValue('Немає згоди командира');
});

test.describe('in the demo', () => {
  test.use({ serverOptions: { demo: true } });

  for (const [email, path, title] of [
    ['reviewer@example.org', '/people', 'People'],
    ['editor@example.org', '/console', 'Editor console'],
  ]) {
    test(`${title} opens after a late PIN, by one tap for each step`, async ({
      server,
      openPhone,
    }) => {
      const page = await openPhone();
      const heading = page.getByRole('heading', { name: title });
      await enterCodeOn(page, server, email);
      await page.goto(path);
      await press(page, 'Send code');
      await expect(heading).toBeHidden();
      await press(page, 'Use this code');
      await press(page, 'Use the demo PIN 246810');
      await expect(heading).toBeVisible();

      await page.reload();
      await press(page, 'Use the demo PIN 246810');
      await expect(heading).toBeVisible();
    });
  }
});
