import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { TestServer } from '../../server/src/testing/testServer';
import { expect } from './fixtures';

// Left to itself the decoder fetches its binary from a CDN.
const decoder = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(decoder)).buffer } });

export const passCodeOn = (page: Page) => page.getByTestId('pass-code').filter({ visible: true });

/** The QR that a camera pointed at the whole screen would read; only black on white counts. */
export async function readScreen(page: Page) {
  const picture = new Uint8Array(await page.screenshot());
  const [found] = await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false });
  return found;
}

/** What the server says of the code on the screen. */
export async function verdictOn(page: Page, server: TestServer) {
  const code = (await readScreen(page))?.text ?? '';
  return (await server.guest.post('/qr-verify', { code })).body.verdict;
}

/** Opens the document, and waits until it and the app itself are stored for use with no network. */
export async function openDocument(page: Page, path = '/document') {
  await page.goto(path);
  await expect(passCodeOn(page)).toBeVisible();
  await expect(page.getByRole('img', { name: /Holder’s photo|Фото власника/ })).toBeVisible();
}

/** Sets the phone's clock this far from the true time. It keeps running. */
export function shiftClock(page: Page, ms: number) {
  return page.clock.setSystemTime(Date.now() + ms);
}

/** Asks for a sync as the member would, and waits for the server's answer or the lack of one. */
export async function refresh(page: Page) {
  const request = page.waitForRequest('/api/sync');
  await page.getByRole('button', { name: 'Refresh' }).filter({ visible: true }).click();
  await (await request).response();
}

export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Menu' }).filter({ visible: true }).click();
  await page.getByText('Sign out', { exact: true }).click();
  await page.getByText('Sign out on this device?').waitFor();
  await page.getByRole('button', { name: 'Sign out' }).last().click();
  await page.waitForURL('/sign-in');
}

/** Everything that the browser keeps for our origin, with bytes read as text. */
export function readStorage(page: Page) {
  return page.evaluate(async () => {
    const result = <Value>(request: IDBRequest<Value>) =>
      new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const records: Record<string, unknown> = {};
    for (const { name } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([
          result(store.getAllKeys()),
          result(store.getAll()),
        ]);
        keys.forEach((key, index) => (records[String(key)] = values[index]));
      }
      database.close();
    }
    const cached: string[] = [];
    for (const name of await caches.keys()) {
      cached.push(...(await (await caches.open(name)).keys()).map(({ url }) => url));
    }
    const local = { ...localStorage, ...sessionStorage };
    const text = JSON.stringify([records, local, document.cookie], (_, value) => {
      if (value instanceof CryptoKey) return `key, extractable: ${value.extractable}`;
      return value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value;
    });
    return { text, cached, names: [...Object.keys(records), ...Object.keys(local)] };
  });
}
