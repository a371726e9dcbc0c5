import type { Page } from '@playwright/test';
import { HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import {
  openDocument,
  passCodeOn,
  readScreen,
  readStorage,
  refresh,
  signOut,
  verdictOn,
} from './support/holder';
import { goOffline, goOnline, openFromMenu, press, shown } from './support/navigation';
import { installServiceWorker } from './support/serviceWorker';

const MEMBER = 'member@example.org';

const personalNames = async (page: Page) =>
  (await readStorage(page)).names.filter((name) => !name.startsWith('device.'));

test('nothing personal is readable in storage, and nothing is left after a sign-out', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  const verified = page.waitForResponse('/api/auth/verify').then((reply) => reply.json());
  await signIn(page, MEMBER);
  const { accessToken, refreshToken } = await verified;
  await openDocument(page);
  const { text: code } = await readScreen(page);

  await installServiceWorker(page);
  const { text, cached } = await readStorage(page);
  expect(text).toContain('key, extractable: false');
  for (const secret of ['Коваленко', '00100001', MEMBER, '1994-03-15', accessToken, refreshToken]) {
    expect(text).not.toContain(secret);
  }
  expect(cached.filter((url) => url.includes('/api/'))).toEqual([]);

  await signOut(page);
  expect(await personalNames(page)).toEqual([]);
  await expect
    .poll(async () => (await server.guest.post('/qr-verify', { code })).body.reason)
    .toBe('withdrawn');
  await page.reload();
  await page.getByTestId('send-code').waitFor();
  expect(await personalNames(page)).toEqual([]);
  expect((await readStorage(page)).names.join()).toContain('device.withdrawals.');
});

test('a sign-out with no network wipes at once, and reaches the server later', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await goOffline(page);
  await signOut(page);
  expect(await personalNames(page)).toEqual([]);

  const otherDevice = await server.signIn(MEMBER);
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await otherDevice.get('/devices')).body.items, { timeout: 90_000 })
    .toHaveLength(1);
});

for (const command of [['sign-out'], ['status', '--discharged', '--reason', 'Order']]) {
  test(`after the operator’s ${command.slice(0, 2).join(' ')} the phone drops everything`, async ({
    server,
    openPhone,
    signIn,
  }) => {
    const page = await openPhone();
    await signIn(page, MEMBER);
    await openDocument(page);
    await goOffline(page);
    expect((await server.run(...command.toSpliced(1, 0, '00100001'))).code).toBe(0);

    await page.context().setOffline(false);
    await page.reload();
    await expect(page.getByText('You were signed out on this device')).toBeVisible();
    await expect.poll(() => personalNames(page)).toEqual([]);
  });
}

test('a forced sign-out closes the dialog that is open', async ({ server, openPhone, signIn }) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await page.context().setOffline(true);
  await openFromMenu(page, 'Settings');
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await press(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText('Sign out on this device?');

  await server.run('sign-out', '00100001');
  await goOnline(page);
  await expect(page.getByText('You were signed out on this device')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a full storage is reported, signs nobody out and still shows a valid code', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = Storage.prototype.setItem = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });
  server.clock.advance(2 * HOUR);
  await refresh(page);
  await expect(page.getByText('Not saved for offline use')).toBeVisible();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');

  await page.reload();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
  await expect(page.getByText('Not saved for offline use')).toBeHidden();
  await expect(passCodeOn(page)).toBeVisible();
});
