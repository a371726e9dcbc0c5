// What a released app left in a browser. Every later version must open it: add a file for each new
// format, and never regenerate an old one. The member and the keys are a test server's.
import { readFileSync } from 'node:fs';
import { HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import { openDocument, readScreen } from './support/holder';
import { link, press, shown } from './support/navigation';
import { pinTypist } from './support/pin';
import { button, NOTE } from './support/reports';

interface SavedBrowser {
  savedAt: string;
  localStorage: Record<string, string>;
  format: number;
  /** The rest is base64. */
  key: string;
  entries: Record<string, { iv: string; data: string }>;
  listFiles?: Record<string, string>;
}

/** Runs in the page. */
async function putBack(saved: SavedBrowser): Promise<void> {
  const bytes = (text: string) => Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));
  const usages: KeyUsage[] = ['encrypt', 'decrypt'];
  const key = await crypto.subtle.importKey('raw', bytes(saved.key), 'AES-GCM', false, usages);
  Object.assign(localStorage, saved.localStorage);
  async function fill(database: string, storeName: string, records: [string, unknown][]) {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore(storeName);
      for (const [name, value] of records) store.put(value, name);
    };
    await new Promise((resolve) => (opening.onsuccess = resolve));
    opening.result.close();
  }
  await fill('vault', 'entries', [
    ['#header', { format: saved.format, key }],
    ...Object.entries(saved.entries).map(([name, { iv, data }]): [string, unknown] => [
      name,
      { iv: bytes(iv), data: bytes(data).buffer },
    ]),
  ]);
  const files = Object.entries(saved.listFiles ?? {});
  await fill(
    'withdrawals',
    'files',
    files.map(([name, text]) => [name, bytes(text)]),
  );
}

const OFFER_CODES = { '0.1.0': 'PDKX-DDPD-Z274', '0.2.0': '49FC-J7QH-8SX9' };

for (const [release, offerCode] of Object.entries(OFFER_CODES)) {
  test(`a browser’s storage from ${release} opens whole with no network`, async ({ openPhone }) => {
    const file = new URL(`releases/browser-${release}.json`, import.meta.url);
    const saved: SavedBrowser = JSON.parse(readFileSync(file, 'utf8'));
    const page = await openPhone();
    await page.addInitScript(pinTypist());
    await page.route('**/api/**', (route) => route.abort());
    await page.clock.setSystemTime(Date.parse(saved.savedAt) + HOUR);
    await page.goto('/icon-192.png');
    await page.evaluate(putBack, saved);

    await test.step('both documents show a code that the stored trust list accepts', async () => {
      for (const path of ['/document', '/defender-id']) {
        await openDocument(page, path);
        const { text } = await readScreen(page);
        await page.goto('/verify');
        await page.getByTestId('enter-code').click();
        await page.getByTestId('typed-code').fill(text);
        await page.keyboard.press('Enter');
        await expect(page.getByTestId('verdict')).toContainText('Valid');
        await expect(shown(page, 'Коваленко Олександр Миколайович')).toBeVisible();
      }
    });

    await test.step('the unsent report and the half-typed one', async () => {
      await page.goto('/reports');
      await button(page, /Pending sending/).click();
      await expect(shown(page, NOTE)).toBeVisible();
      await page.goto('/reports/new/returnAfterLeave');
      await expect(page.getByLabel(/^Reason/)).toHaveValue(
        'Лікувався після поранення, виписку дода',
      );
    });

    await test.step('the offer’s code, what was read, and the settings', async () => {
      await page.goto('/benefits');
      await shown(page, 'My codes').click();
      await link(page, /Квитки на потяг/).click();
      await press(page, 'Use');
      await expect(shown(page, offerCode).last()).toBeVisible();
      await page.goto('/pulse');
      await expect(shown(page, 'No connection. Showing saved data.')).toBeVisible();
      await page.goto('/settings');
      await expect(page.getByRole('switch', { name: /Night/ })).toBeChecked();
    });
  });
}
