// The tabs of a browser share one storage, so the app runs in one of them at a time.
import type { Page } from '@playwright/test';
import { HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, verdictOn } from './support/holder';
import { press, shown } from './support/navigation';
import { breakFiling, fileContract, MEMBER, reportsOf } from './support/reports';

const elsewhere = (page: Page) => shown(page, 'The app is open in another tab');

async function openSecondTab(first: Page, path: string): Promise<Page> {
  const second = await first.context().newPage();
  await second.goto(path);
  await expect(elsewhere(second)).toBeVisible();
  return second;
}

test('a second tab waits, and each "Use here" moves the app with its sign-in', async ({
  server,
  openPhone,
  signIn,
}) => {
  let running = await openPhone();
  await signIn(running, MEMBER);
  await openDocument(running);
  let waiting = await openSecondTab(running, '/document');
  const asked = await waiting.evaluate(() => performance.getEntries().map(({ name }) => name));
  expect(asked.filter((url) => url.includes('/api/'))).toEqual([]);
  await expect(passCodeOn(running)).toBeVisible();

  for (let move = 0; move < 3; move++) {
    // The access token runs out, so each tab spends the refresh token that the other left.
    server.clock.advance(2 * HOUR);
    await press(waiting, 'Use here');
    [running, waiting] = [waiting, running];
    await expect(elsewhere(waiting)).toBeVisible();
    await expect(waiting.getByText('Коваленко')).toHaveCount(0);
    await expect.poll(() => verdictOn(running, server)).toBe('valid');
  }

  await running.reload();
  await expect(passCodeOn(running)).toBeVisible();
  await expect(elsewhere(waiting)).toBeVisible();
});

test('a report that one tab was sending is sent by the tab that takes over, once', async ({
  server,
  openPhone,
  signIn,
}) => {
  const first = await openPhone();
  await signIn(first, MEMBER);
  let hang!: () => void;
  const hanging = new Promise<void>((resolve) => (hang = resolve));
  await breakFiling(first, async (route) =>
    route.request().frame().page() === first ? hang() : route.fallback(),
  );
  await fileContract(first);
  await hanging;

  const second = await openSecondTab(first, '/reports');
  await press(second, 'Use here');
  await expect(shown(second, 'Submitted').first()).toBeVisible();
  expect(await reportsOf(await server.signIn(MEMBER))).toHaveLength(1);
});
