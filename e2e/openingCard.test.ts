import type { Page } from '@playwright/test';
import { readBarcodes } from 'zxing-wasm/reader';
import { HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, refresh, shiftClock } from './support/holder';
import { goOffline } from './support/navigation';

/** Reloads, and gives the picture of the code that showed before the app did, if any. */
async function openingPicture(page: Page) {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const canvas = document.querySelector<HTMLCanvasElement>('[data-testid=opening-pass-code]');
      if (canvas) Object.assign(window, { picture: canvas.toDataURL() });
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.getByTestId('document-card').waitFor();
  return page.evaluate<string | undefined>('window.picture');
}

test('a cold open shows a valid code before the app has started, then gives way to it', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openDocument(page);
  await goOffline(page);

  const picture = await (await fetch((await openingPicture(page))!)).blob();
  const [{ text: code }] = await readBarcodes(picture, { formats: ['QRCode'], tryInvert: false });
  expect((await server.guest.post('/qr-verify', { code })).body.verdict).toBe('valid');
  await expect(passCodeOn(page)).toBeVisible();
  await expect(page.getByTestId('opening-pass-code')).toBeHidden();

  await shiftClock(page, 73 * HOUR);
  expect(await openingPicture(page)).toBeUndefined();
  await shiftClock(page, 0);
  expect(await openingPicture(page)).toBeUndefined();
});

test('a revoked document shows no code even for that moment', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openDocument(page);
  await server.run('status', '00100001', '--document', 'revoked', '--reason', 'Order 1');
  await refresh(page);
  await expect(passCodeOn(page)).toBeHidden();
  expect(await openingPicture(page)).toBeUndefined();
});
