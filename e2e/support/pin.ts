import type { Page } from '@playwright/test';

export const PIN = '402817';

/** In the page: types the PIN whenever the lock has been drawn, and notes how long that took. */
export const pinTypist = (typingMs = 0) => `{
  const seen = (window.pinFields ??= new WeakSet());
  const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
  new MutationObserver(async () => {
    const field = document.querySelector('[data-testid="lock"] [data-testid="pin"]');
    if (!field || seen.has(field)) return;
    seen.add(field);
    await new Promise(requestAnimationFrame);
    await pause(0);
    const drawnAt = performance.now();
    await pause(${typingMs});
    window.typingMs = performance.now() - drawnAt;
    field.focus();
    document.execCommand('insertText', false, '${PIN}');
  }).observe(document, { childList: true, subtree: true });
}`;

export async function typePins(page: Page, ...pins: string[]): Promise<void> {
  for (const pin of pins) await page.getByTestId('pin').fill(pin);
}

/** Answers the request for a PIN that is on the screen. */
export async function choosePin(page: Page): Promise<void> {
  await typePins(page, PIN, PIN);
  await page.getByTestId('pin').waitFor({ state: 'detached' });
}

/** The same, and the PIN is then typed at every later start. */
export async function keepUnlocking(page: Page): Promise<void> {
  await page.context().addInitScript(pinTypist());
  await choosePin(page);
}

export const putOffPin = (page: Page): Promise<void> =>
  page.getByText(/^(Not now|Не зараз)$/).click();
