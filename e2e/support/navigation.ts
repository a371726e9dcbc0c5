import { expect, type Locator, type Page } from '@playwright/test';
import { installServiceWorker } from './serviceWorker';

/** Screens under the top one stay in the page, so text is looked for among what is visible. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const link = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('link', { name }).filter({ visible: true });

export const press = (page: Page, name: string): Promise<void> =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export async function openFromMenu(page: Page, name: string): Promise<void> {
  await press(page, 'Menu');
  await page.getByRole('dialog').getByRole('link', { name }).click();
}

/** Runs in the page. Each write has a nonce of its own, so any write changes the list of them. */
async function isVaultIdle(): Promise<boolean> {
  const result = <Value>(request: IDBRequest<Value>) =>
    new Promise<Value>((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await result(indexedDB.open('vault'));
  const seen = new Set<string>();
  // More steps than a write takes, through the same queues as a write.
  for (let step = 0; step < 6; step++) {
    const entries = await result(database.transaction('entries').objectStore('entries').getAll());
    seen.add(entries.map(({ iv }) => iv).join());
    await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, ['encrypt']);
  }
  database.close();
  return seen.size === 1;
}

/** Cuts the network once the service worker has the whole app, and lets storage catch up. */
export async function goOffline(page: Page): Promise<void> {
  await installServiceWorker(page);
  await page.context().setOffline(true);
  await expect.poll(() => page.evaluate(isVaultIdle)).toBe(true);
}

export const goOnline = (page: Page): Promise<void> => page.context().setOffline(false);

/** Opens an address in the running app, as a link does on a phone, at a fifth of a restart's cost. */
export const follow = (page: Page, path: string): Promise<void> =>
  page.evaluate(async (address) => {
    if (location.pathname === address) return;
    const titlesBefore = [...document.querySelectorAll('h1')].filter((h) => h.checkVisibility());
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
    while (titlesBefore.some((h) => h.checkVisibility())) await new Promise(requestAnimationFrame);
  }, path);
