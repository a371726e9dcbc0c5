import type { Page } from '@playwright/test';
import { EDITOR_INPUTS } from '../server/src/editing/testing/inputs';
import { createOffer } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { goOffline, link, openFromMenu, press, shown } from './support/navigation';

async function takeCode(page: Page): Promise<string> {
  await press(page, 'Use');
  const code = await page.getByTestId('offer-code').innerText();
  await press(page, 'Close');
  return code;
}

test('check 11: "Use" gives the same personal code every time, offline too', async ({
  openPhone,
  signIn,
}) => {
  const editor = await openPhone();
  await signIn(editor, 'editor@example.org');
  await createOffer(editor, { title: 'Cheaper diesel' });

  const page = await openPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  const otherPhone = await openPhone();
  for (const phone of [page, otherPhone]) {
    await signIn(phone, 'member@example.org');
    await openFromMenu(phone, 'Benefits');
    await link(phone, 'Cheaper diesel').click();
    await expect(shown(phone, 'Show the code at the till.')).toBeVisible();
  }

  // As if the app were closed before its cache is next stored: that copy of the offer has no code.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      return String(key).startsWith('query:') ? this.count() : put.call(this, value, key);
    };
  });
  const code = await takeCode(page);
  expect(code).toMatch(/^[\w-]{8,}$/);
  expect(await takeCode(page)).toBe(code);
  expect(await takeCode(otherPhone)).toBe(code);

  await goOffline(page);
  await page.goto('/benefits');
  await page.getByRole('radio', { name: 'My codes' }).click();
  await link(page, 'Cheaper diesel').click();
  await press(page, 'Use');
  await press(page, 'Copy');
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test("offers filter by category, hide once expired, and can open the partner's page", async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'editor@example.org');
  await createOffer(page, { title: 'Cheaper diesel' });
  await createOffer(page, { title: 'Old tickets', category: 'Travel', validUntil: '2024-01-01' });
  await createOffer(page, {
    title: 'Train tickets',
    category: 'Travel',
    link: 'https://example.org/tickets',
  });

  await page.goto('/benefits');
  await expect(link(page, 'Obrii')).toHaveCount(2);
  await page.getByRole('radio', { name: 'Travel' }).click();
  await expect(link(page, 'Obrii')).toHaveText([/Train tickets/]);

  // The partner's site is not ours to visit, so the browser only notes what it was asked to open.
  const opened: string[] = [];
  await page.exposeFunction('noteOpened', (url: string) => opened.push(url));
  await page.evaluate('void (window.open = window.noteOpened)');
  await link(page, 'Train tickets').click();
  await press(page, 'Use');
  await expect.poll(() => opened).toEqual(['https://example.org/tickets']);

  const editor = await server.signIn('editor@example.org');
  const [offer] = (await editor.get('/offers?category=travel')).body.items;
  await editor.put(`/editor/offers/${offer.id}`, { ...offer, link: 'https://example.org/mended' });
  await press(page, 'Use');
  await expect.poll(() => opened.at(-1)).toBe('https://example.org/mended');
});

test('"My codes" gains a code taken on another phone, and loses a withdrawn offer', async ({
  server,
  openPhone,
  signIn,
}) => {
  const editor = await server.signIn('editor@example.org');
  const otherPhone = await server.signIn('member@example.org');
  const { body: offer } = await editor.post('/editor/offers', EDITOR_INPUTS.offers);
  await otherPhone.post(`/offers/${offer.id}/use`);

  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openFromMenu(page, 'Benefits');
  await expect(link(page, offer.title)).toContainText('You have a code');
  await page.getByRole('radio', { name: 'My codes' }).click();
  // The saved codes show before the server is heard, and a refresh would only join that first check.
  await expect(shown(page, /Last updated/)).toBeVisible();
  await expect(link(page, offer.title)).toBeVisible();

  await editor.put(`/editor/offers/${offer.id}`, { ...offer, active: false });
  await press(page, 'Refresh');
  await expect(shown(page, 'No saved codes')).toBeVisible();
});
