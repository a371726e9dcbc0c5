// Caching the whole app costs more than most tests do, so it waits until a test needs it.
import type { Page } from '@playwright/test';

/** Runs in the page. The app's own registration goes ahead once `installServiceWorker` says so. */
export function holdBackServiceWorker() {
  const workers = navigator.serviceWorker;
  if (!workers) return;
  const register = workers.register.bind(workers);
  const wanted = new Promise((resolve) => addEventListener('serviceworkerwanted', resolve));
  workers.register = (...args) => wanted.then(() => register(...args));
}

/** Resolves once the app would open with no network. */
export async function installServiceWorker(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    dispatchEvent(new Event('serviceworkerwanted'));
    return navigator.serviceWorker.controller !== null;
  });
}
