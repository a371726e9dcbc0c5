// Browser tabs share one storage, so a tab that knows less must neither overwrite nor ignore another.
import type { Page } from '@playwright/test';
import { MINUTE } from '../server/src/testing/testClock';
import { screenshotOf } from './support/camera';
import { expect, restartOffline, test } from './support/checkpoint';
import { goOffline, openFromMenu, press, shown } from './support/navigation';
import { button, fileContract, MEMBER } from './support/reports';

const stored = (page: Page, name: string) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)!), `device.${name}`);

async function openSecondTab(first: Page, path: string): Promise<Page> {
  const second = await first.context().newPage();
  await second.goto(path);
  return second;
}

test('a withdrawal that one tab has synced holds in another, offline', async ({
  server,
  guard,
  openHolder,
}) => {
  const holder = await openHolder(MEMBER);
  await restartOffline(holder);
  await server.run('status', '00100001', '--document', 'revoked', '--reason', 'Lost phone');
  const second = await openSecondTab(guard.page, '/sign-in');
  await expect.poll(async () => (await stored(second, 'trust')).list.withdrawn).toMatch(/./);
  await goOffline(second);
  await second.close();

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Invalid');
});

test('a time that one tab has seen is not forgotten by another when the clock goes back', async ({
  guard,
  openHolder,
}) => {
  const screenshot = await screenshotOf(await openHolder(MEMBER), 'pass-code');
  await goOffline(guard.page);
  const later = Date.now() + 30 * MINUTE;
  // Only the second tab sees that time, as if the first had slept through it.
  const second = await guard.page.context().newPage();
  await second.addInitScript((time) => (Date.now = () => time), later);
  await second.goto('/verify');
  await expect
    .poll(async () => (await stored(second, 'clock')).mark)
    .toBeGreaterThan(later - MINUTE);
  await second.close();

  await guard.scan(screenshot);
  await guard.expectVerdict('Cannot check');
});

test('a setting chosen in one tab is not undone by another', async ({ openPhone, signIn }) => {
  const first = await openPhone();
  await signIn(first, MEMBER);
  await openFromMenu(first, 'Settings');
  const second = await openSecondTab(first, '/settings');
  await second.getByRole('radio', { name: 'Українська' }).click();
  await first.getByRole('switch', { name: /Нічний режим/ }).click();

  await second.reload();
  await expect(second.getByRole('switch', { name: /Нічний режим/ })).toBeChecked();
});

test('a report that one tab has sent stays in both when the signal goes', async ({
  openPhone,
  signIn,
}) => {
  const first = await openPhone();
  await signIn(first, MEMBER);
  const second = await openSecondTab(first, '/reports');
  await expect(shown(second, 'No reports yet')).toBeVisible();
  await first
    .context()
    .route('**/api/reports', (route) =>
      route.request().method() === 'GET' ? route.abort() : route.fallback(),
    );
  await fileContract(first);

  await expect(shown(first, 'Submitted').first()).toBeVisible();
  await expect(button(second, /Submitted/)).toBeVisible();
  await second.reload();
  await expect(button(second, /Submitted/)).toBeVisible();
});

test.describe('with the demo content', () => {
  test.use({ serverOptions: { seed: 'demo' } });

  test('what each tab has read is there offline', async ({ server, openPhone, signIn }) => {
    const member = await server.signIn(MEMBER);
    const [offer] = (await member.get('/offers')).body.items;
    const [course] = (await member.get('/courses')).body.items;
    const first = await openPhone();
    await signIn(first, MEMBER);
    const second = await openSecondTab(first, '/benefits');
    await expect(shown(second, offer.title)).toBeVisible();
    await first.getByRole('tab', { name: 'Training' }).click();
    await expect(shown(first, course.title)).toBeVisible();

    await goOffline(first);
    await press(first, 'Refresh');
    await expect(shown(first, 'Showing saved data')).toBeVisible();
    await second.goto('/training');
    await expect(shown(second, course.title)).toBeVisible();
    await second.goto('/benefits');
    await expect(shown(second, offer.title)).toBeVisible();
  });
});
