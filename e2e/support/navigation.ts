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

/** Asks twice, since the first answer may fall between two writes. */
async function isVaultIdle(): Promise<boolean> {
  const isFree = async () =>
    !(await navigator.locks.query()).held?.some(({ name }) => name === 'vault');
  return (await isFree()) && isFree();
}

/** Cuts the network once the service worker has the whole app, and lets storage catch up. */
export async function goOffline(page: Page): Promise<void> {
  await installServiceWorker(page);
  await page.context().setOffline(true);
  await expect.poll(() => page.evaluate(isVaultIdle)).toBe(true);
}

export const goOnline = (page: Page): Promise<void> => page.context().setOffline(false);
