import type { Locator, Page } from '@playwright/test';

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

/** Cuts the network once the service worker has the whole app. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}
