import type { Page } from '@playwright/test';

export const PIN = '402817';

/** In the page: types the PIN whenever the lock has been drawn, as its owner would. */
export const TYPE_PIN_AT_LOCK = `{
  const seen = (window.pinFields ??= new WeakSet());
  new MutationObserver(() => {
    const field = document.querySelector('[data-testid="lock"] [data-testid="pin"]');
    if (!field || seen.has(field)) return;
    seen.add(field);
    requestAnimationFrame(() => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        field.focus();
        document.execCommand('insertText', false, '${PIN}');
      };
      port2.postMessage(null);
    });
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
  await page.context().addInitScript(TYPE_PIN_AT_LOCK);
  await choosePin(page);
}

export const putOffPin = (page: Page): Promise<void> =>
  page.getByText(/^(Not now|Не зараз)$/).click();
