import { expect, test } from './support/fixtures';
import { goOffline, openTab, press, shown } from './support/navigation';

test.use({ serverOptions: { seed: 'demo', demo: true } });

const MARKS = [
  ['/', 'invented figures'],
  ['/statistics', 'invented figures'],
  ['/reports/new/contract', 'these terms are illustrations'],
] as const;

test('a demo marks its figures and terms where they show, offline too', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await expect(shown(page, MARKS[0][1])).toBeVisible();
  await openTab(page, 'Reports');
  await press(page, 'New report');
  await page.getByRole('button', { name: /New contract/ }).click();
  await expect(shown(page, MARKS[2][1])).toBeVisible();

  await goOffline(page);
  for (const [path, mark] of MARKS) {
    await page.goto(path);
    await expect(shown(page, mark)).toBeVisible();
  }
});
