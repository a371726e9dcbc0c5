import type { Page } from '@playwright/test';
import { DAY, HOUR } from '../server/src/testing/testClock';
import { expect, test } from './support/fixtures';
import { openDocument, passCodeOn, readScreen, shiftClock, verdictOn } from './support/holder';
import { goOffline, openTab, press, shown } from './support/navigation';

const MEMBER = 'member@example.org';
const NAME = 'Коваленко Олександр Миколайович';
const LONG_NAME = 'Нечуйвітер-Великохатченко Костянтин Володимирович';

async function expectReconnect(page: Page) {
  await expect(page.getByText('Reconnect to refresh')).toBeVisible();
  await expect(passCodeOn(page)).toBeHidden();
}

test('check 3: 73 hours offline, the cached document shows and the QR asks to reconnect', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await expect(shown(page, /^Works offline for 7[12]\sh/)).toBeInViewport({ ratio: 1 });
  await goOffline(page);

  await shiftClock(page, 49 * HOUR);
  await page.reload();
  await expect(passCodeOn(page)).toBeVisible();
  await expect(shown(page, /^Connect within 22\sh\s5\d\smin/)).toBeInViewport({ ratio: 1 });

  await shiftClock(page, 71.5 * HOUR);
  await expect(shown(page, /^Connect within 2\d\smin/)).toBeInViewport({ ratio: 1 });
  await openTab(page, 'Home');
  await expect(page.getByRole('link', { name: /Show document/ })).toContainText('Connect within');
  await openTab(page, 'Document');

  await shiftClock(page, 73 * HOUR);
  await page.reload();
  await expectReconnect(page);
  await expect(page.getByText(NAME)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Holder’s photo' })).toBeVisible();
  await expect(page.getByText(/^Verified at \d/)).toBeVisible();
  await page.getByTestId('flip-card').click();
  await expect(shown(page, 'Last confirmed')).toBeVisible();
  await expect(page.getByText('Valid', { exact: true })).toBeHidden();
  await press(page, 'Turn over');

  server.clock.advance(73 * HOUR);
  await page.context().setOffline(false);
  await expect.poll(() => verdictOn(page, server), { timeout: 90_000 }).toBe('valid');
});

test('turning the clock back at 73 hours revives nothing, also after a restart', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, MEMBER);
  await openDocument(page);
  await goOffline(page);
  await shiftClock(page, 73 * HOUR);
  await expectReconnect(page);

  await shiftClock(page, HOUR);
  await page.reload();
  await expect(page.getByText('The clock was turned back')).toBeVisible();
  await expectReconnect(page);
});

test('a clock two hours slow shows a valid code; one a year ahead can be put right offline', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await shiftClock(page, -2 * HOUR);
  await signIn(page, MEMBER);
  await openDocument(page);
  await goOffline(page);
  await page.reload();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');

  await shiftClock(page, 365 * DAY);
  await expectReconnect(page);
  await shiftClock(page, 0);
  await expect(page.getByText('The clock was turned back')).toBeVisible();
  await page.getByRole('button', { name: 'My clock is right now' }).click();
  await page.getByRole('button', { name: 'Yes, the time is right' }).click();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
});

test('a clock that was slow at the last sync and is put right offline can be confirmed', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await shiftClock(page, -2 * HOUR);
  await signIn(page, MEMBER);
  await openDocument(page);
  const offer = page.getByRole('button', { name: 'My clock is right now' });
  await expect(offer).toBeHidden();

  await goOffline(page);
  await shiftClock(page, 0);
  await page.reload();
  await expect.poll(() => verdictOn(page, server)).toBe('expired');
  await expect(shown(page, 'This phone’s clock was wrong')).toBeInViewport({ ratio: 1 });
  await offer.click();
  await page.getByRole('button', { name: 'Yes, the time is right' }).click();
  await expect(offer).toBeHidden();
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
});

for (const timezoneId of ['America/Los_Angeles', 'Europe/Kyiv', 'Pacific/Kiritimati']) {
  test(`a tap turns the card to its details, the same in ${timezoneId}`, async ({
    openPhone,
    signIn,
  }) => {
    const page = await openPhone({ timezoneId });
    await signIn(page, MEMBER);
    await openDocument(page);
    const card = page.getByTestId('document-card');
    await expect(card).not.toContainText('А0001');
    await page.getByText(NAME).click();
    await expect(card).toContainText('А0001');
    for (const value of ['15.03.1994', '00100001', 'Valid', 'Міністерство оборони України']) {
      await expect(page.getByText(value, { exact: true })).toBeVisible();
    }
    await page.getByRole('button', { name: 'Turn over' }).click();
    await expect(passCodeOn(page)).toBeVisible();
  });
}

test('the longest name and both codes fit and scan at 320 × 568, in the dark', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone({
    language: 'uk',
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  });
  await signIn(page, 'long-name@example.org');
  await openDocument(page);
  await expect(page.getByText(LONG_NAME)).toBeInViewport({ ratio: 1 });
  await expect(passCodeOn(page)).toBeInViewport({ ratio: 1 });

  for (const [testId, prefix, level] of [
    ['pass-code', 'SC1:', 'M'],
    ['photo-code', 'SP1:', 'L'],
  ]) {
    if (testId === 'photo-code') await page.getByTestId('show-photo-code').click();
    const paper = (await page.getByTestId(testId).boundingBox())!;
    const ink = (await page.getByTestId(testId).locator('svg').boundingBox())!;
    const { text, version, ecLevel } = await readScreen(page);
    expect([text.slice(0, 4), ecLevel]).toEqual([prefix, level]);
    const moduleWidth = ink.width / (17 + 4 * Number(version));
    expect((ink.x - paper.x) / moduleWidth).toBeGreaterThanOrEqual(4);
  }
});

test('the whole code shows where a browser’s bars leave little height', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone({ viewport: { width: 375, height: 548 }, deviceScaleFactor: 2 });
  await signIn(page, 'long-name@example.org');
  await openDocument(page);
  await expect(passCodeOn(page)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => verdictOn(page, server)).toBe('valid');
});

test('nothing on either face is cut off at 200% text', async ({ openPhone, signIn }) => {
  const page = await openPhone({ language: 'uk', viewport: { width: 320, height: 568 } });
  await signIn(page, 'long-name@example.org');
  await openDocument(page);

  const cutOffAtDoubleSize = () =>
    page.getByTestId('document-card').evaluate((card) => {
      const texts = [...card.querySelectorAll<HTMLElement>('[dir=auto]:not([aria-hidden])')];
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = `calc(2 * ${fontSize})`;
        text.style.lineHeight = `calc(2 * ${lineHeight})`;
      }
      const frame = card.getBoundingClientRect();
      const isCutOff = (text: HTMLElement) => {
        const { left, right, bottom } = text.getBoundingClientRect();
        const outside = left < frame.left || right > frame.right || bottom > frame.bottom;
        return outside || text.scrollWidth > text.clientWidth + 1;
      };
      return { checked: texts.length > 4, cut: texts.filter(isCutOff).map((it) => it.textContent) };
    });

  expect(await cutOffAtDoubleSize()).toEqual({ checked: true, cut: [] });
  await page.getByText(LONG_NAME).click();
  await expect(page.getByText('29.02.1968')).toBeVisible();
  await expect(page.getByTestId('document-card')).toHaveJSProperty('offsetWidth', 288);
  expect(await cutOffAtDoubleSize()).toEqual({ checked: true, cut: [] });
});

test('with no military document, the screen leads to the defender’s ID', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'id-only@example.org');
  await page.goto('/document');
  await expect(page.getByText('You have no military document')).toBeVisible();
  await page.getByRole('button', { name: /Defender’s ID/ }).click();
  await expect(page.getByText(/Дем['’ʼ]яненко Ївга Євгеніївна/)).toBeVisible();
  await expect(page.getByText('Valid until 31.12.2035')).toBeVisible();
  await expect(passCodeOn(page)).toBeVisible();
});
