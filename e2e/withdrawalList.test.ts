import { FRAME_MS } from '@companion/core/trust/showing';
import type { Page } from '@playwright/test';
import { HOUR } from '../server/src/testing/testClock';
import type { TestServer } from '../server/src/testing/testServer';
import { withdrawStrangers } from '../server/src/trust/testing/withdrawals';
import { codesOf, expect, restartOffline, test, typeCode } from './support/checkpoint';
import { readScreen, shiftClock } from './support/holder';
import { goOffline } from './support/navigation';

const MEMBER = 'member@example.org';

const listAge = (page: Page) => page.getByTestId('list-age').last();
const verdict = (page: Page) => page.getByTestId('verdict').getByRole('heading');
const revoke = (server: TestServer) =>
  server.run('status', '00100001', '--document', 'revoked', '--reason', 'Order 1');

async function openVerifier(page: Page): Promise<Page> {
  await page.goto('/verify');
  await expect(listAge(page)).toContainText('updated just now');
  return page;
}

async function expectTypedVerdict(page: Page, code: string, word: string): Promise<void> {
  await page.getByTestId('enter-code').click();
  await typeCode(page, code);
  await expect(verdict(page)).toHaveText(word);
}

/** Shows the phone's list with its timers stopped, and gives the way to the next frame. */
async function shareList(giver: Page): Promise<() => Promise<void>> {
  await giver.clock.install();
  await openVerifier(giver);
  await giver.context().setOffline(true);
  await giver.clock.pauseAt(Date.now() + 60_000);
  await giver.getByTestId('share-list').click();
  const drawing = giver.getByTestId('list-frame').locator('path');
  await drawing.waitFor();
  return async () => {
    const shown = await drawing.getAttribute('d');
    await giver.clock.runFor(FRAME_MS);
    await expect(drawing).not.toHaveAttribute('d', shown!);
  };
}

test('a list outlasts a dropped line and a restart, and has no age until it is whole', async ({
  server,
  openPhone,
}) => {
  const { code } = await codesOf(server, MEMBER);
  await revoke(server);
  await withdrawStrangers(server.db, 599);
  const page = await openPhone();
  await page.route(/trust\/pages.*upTo/, (route) => route.abort());
  const dropped = page.waitForEvent('requestfailed', (request) => request.url().includes('upTo'));
  await page.goto('/verify');
  await dropped;
  await expect(listAge(page)).toContainText('nothing to check codes against');

  await page.goto('about:blank');
  await page.unrouteAll();
  let fetchedBytes = 0;
  page.on('response', (reply) => {
    if (reply.url().includes('/trust')) fetchedBytes += Number(reply.headers()['content-length']);
  });
  await openVerifier(page);
  expect(fetchedBytes).toBeLessThan((600 * 6) / 2);

  await restartOffline(page);
  await expectTypedVerdict(page, await code(), 'Invalid');
});

test('a list that the browser will not store is not called fresh', async ({
  server,
  openPhone,
}) => {
  const { code } = await codesOf(server, MEMBER);
  const page = await openVerifier(await openPhone());
  // A request still on its way would store a list of the later time.
  await page.goto('about:blank');
  server.clock.advance(5.5 * HOUR);
  await revoke(server);
  await page.addInitScript(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await page.goto('/verify');
  await expect(listAge(page)).toContainText(/updated 5 h ago.*could not be saved/);
  await page.context().setOffline(true);
  await expectTypedVerdict(page, await code(server.clock.now()), 'Invalid');
});

test('a guard’s camera takes a fresher list from another phone, with no network', async ({
  server,
  guard,
  openPhone,
}) => {
  const { code } = await codesOf(server, MEMBER);
  await goOffline(guard.page);
  server.clock.advance(30.5 * HOUR);
  await shiftClock(guard.page, 30.5 * HOUR);
  await expect(listAge(guard.page)).toContainText('updated 30 h ago');
  await revoke(server);
  await withdrawStrangers(server.db, 239);

  const giver = await openPhone();
  const nextFrame = await shareList(giver);
  // One round only: the next is shuffled, and may begin with the frame that this one ends on.
  for (const [at, progress] of ['0 of 2', '1 of 2', 'Withdrawal list received'].entries()) {
    if (at > 0) await nextFrame();
    const clip = (await giver.getByTestId('list-frame').boundingBox())!;
    await guard.camera.aimAt(await giver.screenshot({ clip }));
    await expect(guard.page.getByTestId('hand-over')).toContainText(progress);
  }
  guard.camera.lookAway();

  await guard.page.reload();
  await expect(listAge(guard.page)).toContainText(/updated (just now|\d min ago)/);
  await expectTypedVerdict(guard.page, await code(server.clock.now()), 'Invalid');
});

test('a typed frame corrects the verdict on screen, and a changed one does nothing', async ({
  server,
  openPhone,
}) => {
  const { code } = await codesOf(server, MEMBER);
  const page = await openVerifier(await openPhone());
  await page.context().setOffline(true);
  await revoke(server);
  const giver = await openPhone({ deviceScaleFactor: 2 });
  const nextFrame = await shareList(giver);
  await nextFrame();
  const { text } = await readScreen(giver);

  await expectTypedVerdict(page, await code(), 'Valid');
  await typeCode(page, text.slice(0, 43) + (text[43] === '0' ? '1' : '0') + text.slice(44));
  await expect(page.getByTestId('hand-over')).toContainText('damaged');
  await expect(verdict(page)).toHaveText('Valid');
  await typeCode(page, text);
  await expect(verdict(page)).toHaveText('Invalid');
});
