import type { Page } from '@playwright/test';
import type { TestServer } from '../server/src/testing/testServer';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, verdictOn } from './support/holder';
import { goOffline, goOnline, openFromMenu, openTab, press, shown } from './support/navigation';

const MEMBER = 'member@example.org';

async function setStatus(server: TestServer, ...options: string[]) {
  const { code } = await server.run('status', '00100001', ...options, '--reason', 'Inquiry');
  expect(code).toBe(0);
}

const recommendation = (page: Page) => page.getByRole('button', { name: /Defender’s ID/ });

test('both documents follow a suspension and a restoration, though only one is open', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await expect(recommendation(page)).toBeVisible();
  await setStatus(server, '--document', 'suspended');
  await expect(page.getByRole('alert')).toContainText('Document suspended');
  await expect(passCodeOn(page)).toBeHidden();
  await expect(recommendation(page)).toBeHidden();

  await goOffline(page);
  await openFromMenu(page, 'Defender’s ID');
  await expect(shown(page, 'Defender’s ID suspended')).toBeVisible();
  await expect(passCodeOn(page)).toBeHidden();

  await goOnline(page);
  await setStatus(server, '--document', 'valid');
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
  await goOffline(page);
  await page.goto('/document');
  await expect(passCodeOn(page)).toBeVisible();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
});

test('a revocation reaches Home, and holds offline and after a restart', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await openTab(page, 'Home');
  await setStatus(server, '--document', 'revoked');
  await expect(page.getByRole('link', { name: /Show document/ })).toContainText('Document revoked');

  await goOffline(page);
  await openTab(page, 'Document');
  await expect(page.getByRole('alert')).toContainText('Document revoked');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('Document revoked');
  await expect(passCodeOn(page)).toBeHidden();
  await recommendation(page).click();
  await expect(passCodeOn(page)).toBeVisible();
});

test('a revocation reaches an app that was opened at the scanner', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await page.goto('/verify');
  await expect(page.getByTestId('list-age')).toContainText('just now');
  const told = page.waitForResponse(
    async (reply) => reply.url().endsWith('/sync') && !(await reply.json()).passes.document,
  );
  await setStatus(server, '--document', 'revoked');
  await told;

  await goOffline(page);
  await page.goto('/document');
  await expect(page.getByRole('alert')).toContainText('Document revoked');
});

test('a revoked defender’s ID is not recommended', async ({ server, openPhone, signIn }) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openTab(page, 'Document');
  await expect(recommendation(page)).toBeVisible();
  await setStatus(server, '--defender-id', 'revoked');
  await expect(recommendation(page)).toBeHidden();
});

test('a sign-in on another device shows on Home until it is acknowledged', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  const notice = shown(page, 'New sign-in on another device');
  await signIn(page, MEMBER);
  await server.signIn(MEMBER);
  await expect(notice).toBeVisible();

  await page.reload();
  await press(page, 'Got it');
  await expect(notice).toBeHidden();
  const synced = page.waitForResponse('/api/events');
  await page.reload();
  await expect(shown(page, 'Show document')).toBeVisible();
  await synced;
  await expect(notice).toBeHidden();
});
