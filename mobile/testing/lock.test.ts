import { phone } from './hardware';
import { realServer } from './server';
import { launchSignedIn } from './signIn';
import { launchApp, type WholeApp } from './wholeApp';

const MEMBER = 'member@example.org';
const REVIEWER = 'reviewer@example.org';
const PERSONAL = /Коваленко|00100001|А0001|example\.org/;
const [PIN, OTHER] = ['402817', '593106'];
const MINUTE = 60_000;

const server = realServer();

async function typePins(app: WholeApp, ...pins: string[]) {
  for (const pin of pins) {
    await app.type('pin', pin);
    await app.letTimePass();
  }
}

async function launchWithPin() {
  const app = await launchSignedIn(server, MEMBER);
  await typePins(app, PIN, PIN);
  await app.see('Your PIN is set');
  return app;
}

const restart = async (path?: string) => launchApp(await server.url(), path);

function stayAway(app: WholeApp, ms: number) {
  app.turn('inactive');
  app.turn('background');
  jest.setSystemTime(Date.now() + ms);
  app.turn('active');
}

const raisePersonalToast = () =>
  jest.requireActual('@/lib/services/feedback').feedback.success('Коваленко’s report was sent');

/** What an eye or a screen reader can find. */
const shown = ({ screen }: WholeApp, text: string | RegExp) => [
  ...screen.queryAllByText(text),
  ...screen.queryAllByLabelText(text),
];

test('a start draws nothing personal before the PIN, and verifies meanwhile', async () => {
  await launchWithPin();
  phone.hasSignal = false;
  const app = await restart('/document');
  await app.tap('Verify a code');
  await app.scan(await server.codeOf(REVIEWER));
  await app.see('Valid');
  await app.tapLabel('Close');
  await app.see('Enter your PIN');
  expect(app.screen.queryAllByText(PERSONAL, { includeHiddenElements: true })).toHaveLength(0);
  expect(process.env.EXPO_OS === 'ios' ? phone.blursInSwitcher : phone.captureBlocks.size > 0).toBe(
    true,
  );

  await typePins(app, PIN);
  expect(await server.verdictOf(await app.read('pass-code'))).toBe('valid');
});

test('a link and a tapped notice wait for the PIN, and the sync does not', async () => {
  await launchWithPin();
  let app = await restart();
  await app.see('Enter your PIN');
  app.open('/settings');
  await app.letTimePass(1000);
  expect(shown(app, PERSONAL)).toHaveLength(0);
  await typePins(app, PIN);
  await app.see(MEMBER);

  const { id } = await server.requestAs(MEMBER, 'POST', '/reports', {
    id: crypto.randomUUID(),
    type: 'corpsTransfer',
    payload: { targetUnitCode: 'А0003', phone: '+380670000000' },
    submit: true,
  });
  phone.lastNoticeTap = { notification: { request: { content: { data: { reportId: id } } } } };
  phone.requests = [];
  app = await restart();
  await app.until(() => expect(phone.requests).toContain('GET /events'));
  expect(phone.requests[0]).toBe('POST /sync');
  expect(shown(app, /Submitted|А0003/)).toHaveLength(0);
  await typePins(app, PIN);
  await app.see(/А0003/);
});

test('five minutes away, or a clock turned back, hide all and lose nothing typed', async () => {
  const app = await launchWithPin();
  app.open('/reports/new/contract');
  await app.tap(/^Combat/);
  await app.tap('Continue');
  await app.fill('Phone number', '067 123');
  app.turn('inactive');
  expect(app.screen.getByDisplayValue('067 123')).not.toBeVisible();
  stayAway(app, 5 * MINUTE - 1000);
  expect(app.screen.getByDisplayValue('067 123')).toBeVisible();

  stayAway(app, 5 * MINUTE);
  await app.see('Enter your PIN');
  raisePersonalToast();
  await app.letTimePass();
  expect([...shown(app, PERSONAL), ...shown(app, 'Phone number')]).toHaveLength(0);
  await typePins(app, PIN);
  await app.until(() => app.screen.getByDisplayValue('067 123'));

  app.open('/document');
  await app.until(() => expect(phone.brightness).toBe(1));
  await app.tapLabel('Menu');
  await app.see('Sign out');
  stayAway(app, -10 * MINUTE);
  await app.see('Enter your PIN');
  expect(shown(app, PERSONAL)).toHaveLength(0);
  await app.until(() => expect(phone.brightness).toBeLessThan(1));
});

test('every place shares ten tries, and the erasure withdraws the pass at the next contact', async () => {
  let app = await launchWithPin();
  app.open('/document');
  const code = await app.read('pass-code');
  app.setSignal(false);
  app.open('/settings');
  await app.tap('Change PIN');
  await typePins(app, OTHER, OTHER, OTHER, OTHER);
  await app.see('Wrong PIN');
  expect(shown(app, /tries left/)).toHaveLength(0);

  app = await restart();
  await typePins(app, OTHER);
  await app.see('5 tries left');
  await app.tap('Forgot PIN');
  await app.tap('Cancel');
  await typePins(app, OTHER, OTHER, OTHER, OTHER);
  await app.see('1 try left');
  raisePersonalToast();
  await typePins(app, OTHER);
  await app.see('You were signed out on this device');
  expect(shown(app, PERSONAL)).toHaveLength(0);
  expect(phone.keychain.size).toBe(0);
  expect(await server.verdictOf(code)).toBe('valid');

  phone.hasSignal = true;
  app = await restart();
  await app.until(() => expect(phone.disk.has('device.signOuts')).toBe(false));
  expect(await server.verdictOf(code)).toBe('invalid');
});

test('a fingerprint opens nothing until the PIN has turned it on', async () => {
  const app = await launchWithPin();
  stayAway(app, -MINUTE);
  await typePins(app, PIN);
  expect(phone.sensor.asked).toBe(0);
  app.open('/settings');
  await app.tap('Fingerprint or face');
  await typePins(app, PIN);
  await app.until(() => app.screen.getByRole('switch', { name: /Fingerprint/, checked: true }));

  phone.sensor = { accepts: false, asked: 0 };
  stayAway(app, 5 * MINUTE);
  await app.letTimePass();
  expect(phone.sensor.asked).toBe(1);
  expect(shown(app, PERSONAL)).toHaveLength(0);
  phone.sensor.accepts = true;
  await app.tap('Fingerprint or face');
  await app.see(MEMBER);
});

test('a reviewer who put the PIN off needs a mailed code before the queue opens', async () => {
  const app = await launchSignedIn(server, REVIEWER);
  await app.tap('Not now');
  phone.requests = [];
  app.open('/queue');
  await app.tap('Send code');
  await app.fill('Code from the email', '00000000');
  await app.tap('Confirm the code');
  await app.see(/code is wrong|wrong code/i);
  expect(app.screen.queryByTestId('pin')).toBeNull();
  expect(phone.requests).not.toContain('GET /reports');

  await app.fill('Code from the email', (await server.lastCode(REVIEWER))!);
  await app.tap('Confirm the code');
  await typePins(app, PIN, OTHER);
  await app.see(/did not match/);
  await typePins(app, PIN, PIN);
  await app.until(() => expect(phone.requests).toContain('GET /reports'));
});
