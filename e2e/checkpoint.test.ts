import { DAY, HOUR, MINUTE } from '../server/src/testing/testClock';
import { pictureOf, screenshotOf } from './support/camera';
import { codesOf, expect, photoCodeOf, restartOffline, test } from './support/checkpoint';

const MEMBER = 'member@example.org';
const MEMBER_NAME = 'Коваленко Олександр Миколайович';
const MEMBER_NUMBER = '00100001';
const BY_PHONE = /Checked on this phone at .*, without the server/;
const BY_SERVER = 'Checked by the server';

test('check 2: the QR changes after 60 s, and a scan says valid', async ({
  server,
  guard,
  openHolder,
}) => {
  const holder = await openHolder(MEMBER);
  await holder.clock.install();
  await holder.reload();
  const drawing = () => holder.getByTestId('pass-code').locator('path').last().getAttribute('d');
  const before = await drawing();

  server.clock.advance(MINUTE);
  await holder.clock.fastForward(MINUTE);
  await expect.poll(drawing).not.toBe(before);

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectText(BY_SERVER);
  await guard.expectVerdict('Valid');
  await guard.expectText(MEMBER_NAME);
  await guard.expectText('Senior Private');
  await expect(guard.photo).toBeVisible();
});

test("check 4: a member with only a defender's ID finds it in the menu, and it scans valid", async ({
  guard,
  openPhone,
  signIn,
}) => {
  const holder = await openPhone();
  await signIn(holder, 'id-only@example.org');
  await holder.getByRole('button', { name: 'Menu' }).click();
  await holder.getByRole('dialog').getByText('Defender’s ID', { exact: true }).click();
  await expect(holder.getByRole('dialog')).toBeHidden();

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectText(BY_SERVER);
  await guard.expectVerdict('Valid');
  await expect(guard.verdict).toContainText('Defender’s ID');
  await guard.expectText("Дем'яненко Ївга Євгеніївна");
});

test('both offline after a restart: valid, and only the holder’s photo code gives a photo', async ({
  server,
  guard,
  openHolder,
}) => {
  const strangersPhoto = await pictureOf((await codesOf(server, 'reviewer@example.org')).photoCode);
  const holder = await openHolder(MEMBER);
  await Promise.all([restartOffline(holder), restartOffline(guard.page)]);
  const holdersPhoto = await photoCodeOf(holder);

  await guard.camera.aimAt(holdersPhoto);
  await guard.expectText('Scan the document code first');
  await expect(guard.verdict).toBeHidden();

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Valid');
  await guard.expectText(BY_PHONE);
  await guard.expectText(/Withdrawal list updated/);
  await expect(guard.verdict).toContainText('Now scan the photo code');
  await guard.expectGreen(false);

  await guard.camera.aimAt(strangersPhoto);
  await guard.expectVerdict('The photo does not match');
  await expect(guard.page.getByText(MEMBER_NAME)).toBeHidden();
  await expect(guard.photo).toBeHidden();

  await guard.scanPhoto(holdersPhoto);
  await guard.expectText('Compare the face with the photo');
  await guard.expectGreen(true);
  await expect(guard.photo.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  const stored = await guard.page.evaluate(() => Object.keys(localStorage));
  expect(stored.filter((key) => !key.startsWith('device.'))).toEqual([]);
});

test('a three-minute-old screenshot is expired, and turning the clock back does not revive it', async ({
  guard,
  openHolder,
}) => {
  const screenshot = await screenshotOf(await openHolder(MEMBER), 'pass-code');
  const taken = Date.now();
  await guard.page.clock.setFixedTime(taken + 3 * MINUTE);
  await restartOffline(guard.page);

  await guard.scan(screenshot);
  await guard.expectVerdict('Expired');
  await expect(guard.verdict).toContainText('An old code, or the clocks differ');
  await guard.expectText(/The code was made [34] min ago/);

  await guard.page.clock.setFixedTime(taken);
  await guard.page.reload();
  await guard.expectText('The clock was turned back');
  await guard.scan(screenshot);
  await guard.expectVerdict('Cannot check');
  await expect(guard.page.getByText(MEMBER_NAME)).toBeHidden();
});

test('a guard whose date is five days ahead is told to check it, and which button to press', async ({
  server,
  guard,
}) => {
  const { code } = await codesOf(server, MEMBER);
  await guard.page.clock.setSystemTime(Date.now() + 5 * DAY);
  await restartOffline(guard.page);
  await guard.scan(await pictureOf(await code()));
  await guard.expectVerdict('Expired');
  await guard.expectText(/It is a screenshot, or .* check this phone’s date/);
  await expect(guard.page.getByText('needs to connect')).toBeHidden();

  await guard.page.clock.setSystemTime(Date.now());
  await guard.page.reload();
  await guard.scan(await pictureOf(await code()));
  await guard.expectVerdict('Cannot check');
  await guard.expectText('If they are right, press “My clock is right now”');
  await guard.press('My clock is right now');
  await guard.press('Yes, the time is right');
  await guard.scan(await pictureOf(await code()));
  await guard.expectVerdict('Valid');
});

test('phones that synced with wrong clocks show and judge codes rightly offline', async ({
  guard,
  openHolder,
}) => {
  const holder = await openHolder(MEMBER);
  await holder.clock.setSystemTime(Date.now() + 5 * HOUR);
  await holder.reload();
  await expect
    .poll(() => holder.evaluate(() => JSON.parse(localStorage.getItem('device.clock')!).offset))
    .toBeLessThan(-4 * HOUR);
  await guard.page.clock.setSystemTime(Date.now() - 2 * HOUR);
  await guard.sync();
  await Promise.all([restartOffline(holder), restartOffline(guard.page)]);

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Valid');
  await guard.expectText(BY_PHONE);
});

test('revoke, sync, go offline, scan: invalid', async ({ server, guard, openHolder }) => {
  const holder = await openHolder(MEMBER);
  await restartOffline(holder);
  await server.run('status', MEMBER_NUMBER, '--document', 'revoked', '--reason', 'Lost phone');
  await guard.sync();
  await restartOffline(guard.page);

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Invalid');
  await expect(guard.verdict).toContainText('This code was withdrawn');
  await guard.expectText(BY_PHONE);
  await guard.expectText(MEMBER_NAME);
});

test('online, a revocation overrules a list that is seconds old', async ({
  server,
  guard,
  openHolder,
}) => {
  const holder = await openHolder(MEMBER);
  await restartOffline(holder);
  await server.run('status', MEMBER_NUMBER, '--document', 'suspended', '--reason', 'Inquiry');

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Invalid');
  await expect(guard.photo).toBeHidden();
});

test('the longest name and its photo code scan from a 320 px screen in the dark theme', async ({
  guard,
  openHolder,
}) => {
  const holder = await openHolder('long-name@example.org', {
    viewport: { width: 320, height: 568 },
    deviceScaleFactor: 2,
    colorScheme: 'dark',
  });
  await restartOffline(guard.page);

  await guard.scan(await screenshotOf(holder, 'pass-code'));
  await guard.expectVerdict('Valid');
  await guard.expectText('Нечуйвітер-Великохатченко Костянтин Володимирович');
  await guard.scanPhoto(await photoCodeOf(holder));
  await expect(guard.photo).toBeVisible();
});

test('a key rotation goes unnoticed by phones that are offline across it', async ({
  server,
  guard,
  openHolder,
}) => {
  const rotate = async () => expect((await server.run('keys', 'activate', '--force')).code).toBe(0);
  const scanOf = async (holder: Awaited<ReturnType<typeof openHolder>>, verdict: string) => {
    await guard.scan(await screenshotOf(holder, 'pass-code'));
    await guard.expectText(BY_PHONE);
    await guard.expectVerdict(verdict);
  };
  const underOldKey = await openHolder(MEMBER);
  await Promise.all([restartOffline(underOldKey), restartOffline(guard.page)]);

  await rotate();
  await scanOf(underOldKey, 'Valid');
  await scanOf(await openHolder('reviewer@example.org'), 'Valid');

  // A second rotation signs with a key that was published after the guard's last sync.
  await rotate();
  const underNewestKey = await openHolder('editor@example.org');
  await scanOf(underNewestKey, 'Cannot check');
  await expect(guard.verdict).toContainText('This phone does not know the code’s key');

  await guard.sync();
  await restartOffline(guard.page);
  await scanOf(underNewestKey, 'Valid');
  await scanOf(underOldKey, 'Valid');
});
