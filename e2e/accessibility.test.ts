import type { Page } from '@playwright/test';
import { violationsOn } from './support/axe';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { follow } from './support/navigation';
import { VISITORS } from './support/screens';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

// Each language takes one theme, so that contrast is checked in both without doubling the tour.
const LOOKS = [
  { language: 'uk', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
] as const;

test.use({ serverOptions: { seed: 'demo', demo: true } });

async function settle(page: Page) {
  const pastTheLock = page.locator(':not([data-testid="lock"] *)');
  await expect(page.getByRole('heading').and(pastTheLock).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^(Loading|Завантаження)$/ })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
}

async function axeFindings(page: Page): Promise<string[]> {
  const violations = await violationsOn(page, WCAG);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
  );
}

for (const look of LOOKS) {
  for (const { role, email, screens } of VISITORS) {
    test(`the ${role}'s screens are accessible at 320 px (${look.language}, ${look.colorScheme})`, async ({
      server,
      openPhone,
      signIn,
    }) => {
      test.slow();
      const page = await openPhone({ ...look, viewport: { width: 320, height: 568 } });
      const tour = await screens(server, email);
      if (email) await signIn(page, email);

      for (const [place, { path, then }] of tour.entries()) {
        const isDialogOpen = Boolean(tour[place - 1]?.then);
        await (place === 0 || isDialogOpen ? page.goto(path) : follow(page, path));
        await then?.act(page);
        if (then) await expect(page.getByRole('dialog')).toBeVisible();
        await settle(page);
        const findings = [...(await page.evaluate(layoutFaults)), ...(await axeFindings(page))];
        expect.soft(findings, `${path} ${then?.name ?? ''}`).toEqual([]);
      }
    });
  }
}

test('the tour’s checks notice a fault', async ({ openPhone }) => {
  const page = await openPhone();
  await page.setContent('<html lang="en"><title>Faults</title><button></button></html>');
  expect(await axeFindings(page)).toEqual(['button-name: <button></button>']);
  expect(await page.evaluate(layoutFaults)).toHaveLength(1);
});

test('links and choices work from a keyboard', async ({ openPhone, signIn }) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');

  const tanks = page.getByRole('radio', { name: 'Tanks' });
  await tanks.press('Space');
  await expect(tanks).toBeChecked();

  await page.getByRole('link', { name: 'Open surveys' }).press('Enter');
  await expect(page).toHaveURL('/surveys');
});
