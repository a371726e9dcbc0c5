import { phone } from './hardware';
import { realServer } from './server';
import { launchSignedIn } from './signIn';
import { closeApp, launchApp } from './wholeApp';

const MEMBER = 'member@example.org';
const DAY = 24 * 3600_000;

const server = realServer();

async function restartOffline(path?: string) {
  phone.hasSignal = false;
  return launchApp(await server.url(), path);
}

test('after a restart with no signal, the document shows a code that the server calls valid', async () => {
  await launchSignedIn(server, MEMBER);
  const app = await restartOffline();
  await app.tap('Show document');

  expect(await server.verdictOf(await app.read('pass-code'))).toBe('valid');
  await app.until(() => expect(phone.brightness).toBe(1));
  expect(phone.captureBlocks.size).toBeGreaterThan(0);
  expect([...phone.disk.values()].join()).not.toMatch(/Коваленко|00100001|example\.org/);
});

test('a guard with no account and no signal tells a live code from a withdrawn one', async () => {
  const live = await server.codeOf(MEMBER);
  const withdrawn = await server.codeOf('editor@example.org');
  await server.run('sign-out', '00100004', '--reason', 'Lost phone');
  const online = await launchApp(await server.url(), '/verify');
  await online.finish(jest.requireActual('@/lib/services/sync').syncNow());

  for (const [code, verdict] of [
    [live, 'Valid'],
    [withdrawn, 'Invalid'],
  ]) {
    const app = await restartOffline('/verify');
    await app.scan(code);
    expect(await app.see(/^(Valid|Invalid|Expired|Cannot check)$/)).toHaveProperty(
      'props.children',
      verdict,
    );
  }
});

test('a report filed with no signal outlasts a restart, and goes when the signal returns', async () => {
  await launchSignedIn(server, MEMBER);
  let app = await restartOffline('/reports/new/contract');
  await app.tap(/^Combat/);
  await app.tap('Continue');
  await app.fill('Phone number', '067 123 45 67');
  await app.tap(/^I /);
  await app.letTimePass(1000);
  await app.tap('Continue');
  await app.see('Submit report');
  await app.letTimePass(1000);
  await app.tap('Submit report');
  await app.see('Pending sending');

  app = await restartOffline('/reports');
  await app.see('Pending sending');
  app.setSignal(true);
  await app.see('Submitted');
  const { items } = await server.requestAs(MEMBER, 'GET', '/reports');
  expect(items).toMatchObject([{ status: 'submitted', payload: { phone: '+380671234567' } }]);
});

test('after days away, the first request renews the pass', async () => {
  await launchSignedIn(server, MEMBER);
  closeApp();
  await server.advanceClock(4 * DAY);
  jest.setSystemTime(Date.now() + 4 * DAY);
  const app = await restartOffline('/document');
  await app.see('Reconnect to refresh');

  phone.requests = [];
  app.setSignal(true);
  expect(await server.verdictOf(await app.read('pass-code'))).toBe('valid');
  expect(phone.requests[0]).toBe('POST /sync');
  expect(phone.requests).not.toContain('POST /auth/refresh');
});
