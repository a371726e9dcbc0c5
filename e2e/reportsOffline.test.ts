import { accepted, filing, move } from '../server/src/reports/testing/requests';
import { readStorage } from './support/holder';
import { goOffline, goOnline } from './support/navigation';
import {
  breakFiling,
  button,
  changeTerm,
  confirmAndSubmit,
  dropReply,
  expect,
  expectSent,
  field,
  fileContract,
  fillContract,
  MEMBER,
  NOTE,
  readVault,
  reportsOf,
  startReport,
  test,
  text,
  trail,
} from './support/reports';

test('filed offline, reloaded, first reply dropped: exactly one report', async ({
  phone,
  member,
}) => {
  await goOffline(phone);
  await phone.reload();
  await fileContract(phone);
  await expect(text(phone, 'Pending sending')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'Pending sending')).toBeVisible();
  await expect(text(phone, NOTE)).toBeVisible();
  expect((await readStorage(phone)).text).not.toMatch(/БпЛА|671234567|combat-24/);

  let sends = 0;
  await breakFiling(phone, (route) => (++sends === 1 ? dropReply(route) : route.fallback()));
  await goOnline(phone);
  await expect.poll(() => sends, { timeout: 90_000 }).toBe(2);
  await expectSent(phone);
  expect(await reportsOf(member)).toMatchObject([{ status: 'submitted', events: [{}] }]);
});

test('filed offline, term retired meanwhile: "Not sent", with the reason and the text', async ({
  phone,
  member,
  server,
}) => {
  await goOffline(phone);
  await fileContract(phone);
  await changeTerm(server, 'combat-24', { active: false });
  await goOnline(phone);
  await expect(text(phone, 'Not sent')).toBeVisible();
  await phone.reload();
  await expect(text(phone, 'This contract is not on offer now. Choose another')).toBeVisible();
  await expect(text(phone, NOTE)).toBeVisible();
  expect(await reportsOf(member)).toEqual([]);

  await button(phone, 'Edit and resubmit').click();
  await phone.getByRole('radio', { name: /Basic/ }).click();
  await button(phone, 'Continue').click();
  await phone.getByRole('checkbox').click();
  await confirmAndSubmit(phone);
  await expectSent(phone);
  expect(await reportsOf(member)).toMatchObject([{ payload: { termId: 'basic-24', note: NOTE } }]);
});

test('a refused report blocks nothing behind it', async ({ phone, member }) => {
  await goOffline(phone);
  await fileContract(phone);
  await button(phone, 'Back').click();
  await startReport(phone, /Return to service/);
  await field(phone, 'Date you left the unit').fill('2025-11-02');
  await field(phone, 'Reason').fill('Хворіла мати');
  await field(phone, 'Phone number').fill('0671234567');
  await confirmAndSubmit(phone);
  await expect(text(phone, 'Pending sending')).toBeVisible();

  await accepted(member.post('/reports', filing('contract')));
  await goOnline(phone);
  await expect(trail(phone)).toContainText('Submitted');
  await button(phone, 'Back').click();
  await expect(button(phone, /already have an open report.*Not sent/)).toBeVisible();
  expect(await reportsOf(member)).toHaveLength(2);
});

test('a resubmission whose reply was lost is not refused after the reviewer opens it', async ({
  phone,
  member,
  reviewer,
}) => {
  let report = await accepted(member.post('/reports', filing('corpsTransfer', { note: NOTE })));
  report = await accepted(move(reviewer, report, 'inReview'));
  report = await accepted(move(reviewer, report, 'returned', { comment: 'Уточніть' }));
  let sends = 0;
  await phone.context().route('**/transition', async (route) => {
    if (++sends > 1) return route.fallback();
    await accepted(move(reviewer, await (await route.fetch()).json(), 'inReview'));
    await route.abort();
  });
  await phone.goto(`/reports/${report.id}`);
  await button(phone, 'Edit and resubmit').click();
  await confirmAndSubmit(phone);

  await expect.poll(() => sends).toBe(2);
  await expect.poll(() => readVault(phone)).not.toContain('mayHaveArrived');
  await expectSent(phone);
  expect((await reportsOf(member))[0].events).toHaveLength(5);
});

test('the outbox drains when the system says "offline" but our server answers', async ({
  phone,
}) => {
  await phone.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await phone.reload();
  await phone.evaluate(() => window.dispatchEvent(new Event('offline')));
  await phone.context().route('**/api/**', (route) => route.abort());
  await fileContract(phone);
  await expect(text(phone, /Last attempt: The server cannot be reached/)).toBeVisible();
  await phone.context().unroute('**/api/**');
  await expectSent(phone);
});

test('a 5xx keeps the report pending until the server recovers', async ({ phone, member }) => {
  const mend = await breakFiling(phone, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'server-time': String(Date.now()) },
      json: { code: 'unavailable', message: 'The service is busy' },
    }),
  );
  await fileContract(phone);
  await expect(text(phone, 'Last attempt: The service is busy')).toBeVisible();
  await expect(text(phone, /It may have arrived already/)).toBeVisible();
  await mend();
  await expectSent(phone);
  expect(await reportsOf(member)).toHaveLength(1);
});

for (const status of [200, 401, 403]) {
  test(`a captive portal's ${status} page is neither a delivery nor a refusal`, async ({
    phone,
    member,
  }) => {
    const portal = { status, contentType: 'text/html', body: '<h1>Sign in to Wi-Fi</h1>' };
    // The portal closes in just after the phone has found the server, so the report itself meets it.
    await breakFiling(phone, async (route) => {
      await phone.context().route('**/api/**', (each) => each.fulfill(portal));
      await route.fulfill(portal);
    });
    await fileContract(phone);
    await expect(text(phone, /Last attempt: The server cannot be reached/)).toBeVisible();
    await phone.reload();
    await expect(text(phone, 'Pending sending')).toBeVisible();
    await phone.context().unrouteAll();
    await expectSent(phone);
    expect(await reportsOf(member)).toHaveLength(1);
  });
}

test('a full storage is said plainly, and loses neither the text nor the sign-in', async ({
  phone,
  member,
}) => {
  await phone.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
    window.addEventListener('space-freed', () => (IDBObjectStore.prototype.put = put));
  });
  await fillContract(phone);
  await expect(text(phone, /your text is only on this screen/)).toBeVisible();
  await confirmAndSubmit(phone);
  await expect(text(phone, /Could not save on this device/)).toBeVisible();
  await expect(text(phone, NOTE)).toBeVisible();
  expect(await reportsOf(member)).toEqual([]);

  await phone.evaluate(() => window.dispatchEvent(new Event('space-freed')));
  await button(phone, 'Submit report').click();
  await expectSent(phone);
});

test('a forced sign-out keeps the report for its own member only', async ({
  phone,
  server,
  signIn,
}) => {
  await goOffline(phone);
  await fileContract(phone);
  await server.run('sign-out', '00100001');
  await goOnline(phone);
  await phone.waitForURL('/sign-in');

  await signIn(phone, 'id-only@example.org');
  await phone.getByRole('tab', { name: 'Reports' }).click();
  await expect(text(phone, 'No reports yet')).toBeVisible();
  await server.run('sign-out', '00100002');
  await phone.waitForURL('/sign-in', { timeout: 120_000 });

  await signIn(phone, MEMBER);
  await phone.getByRole('tab', { name: 'Reports' }).click();
  await button(phone, /Submitted/).click();
  await expectSent(phone);
});
