import { judgeCode } from '@companion/core/pass/judge';
import { nobleVerify } from '@companion/core/pass/nobleSignatures';
import { openTrustList } from '@companion/core/pass/trust';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { passTime } from '../auth/testing/passTime';
import { cleanUp } from '../cleanUp';
import { Secrets } from '../platform/secrets';
import { DAY, HOUR } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { ensureKeys, listKeys, unsealSeed } from './issuerKeys';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const trustList = async () => (await server.guest.get('/trust')).body;
const trustedIds = async () => (await trustList()).keys.map(({ id }) => id);
const idOf = async (state: string) =>
  (await listKeys(server.db)).find((key) => key.state === state)!.id;
const newPass = async () => (await server.signIn('member@example.org')).fetchPass();

async function reasonFor(pass: (now: Date) => Promise<string>, list: unknown) {
  const now = server.clock.now();
  return (await judgeCode(await pass(now), openTrustList(list), now, nobleVerify)).reason;
}

test('a spare signs only after 14 days in the trust list, unless forced', async () => {
  const spare = await idOf('spare');
  expect(await trustedIds()).toContain(spare);
  server.clock.advance(14 * DAY - 1);
  expect(await server.run('keys', 'activate', spare)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('13 of the 14 days'),
  });
  expect((await server.run('keys', 'activate', spare, '--force')).code).toBe(0);
  expect(await idOf('active')).toBe(spare);
  expect(await trustedIds()).toContain(await idOf('spare'));
});

test('a rotation refuses no good code, for a holder or a verifier who is offline across it', async () => {
  const listFromFirstDay = await trustList();
  server.clock.advance(14 * DAY);
  const [oldKey, oldPass] = [await idOf('active'), await newPass()];
  expect((await server.run('keys', 'activate')).code).toBe(0);
  expect((await server.run('keys', 'retire', oldKey)).code).toBe(0);
  const pass = await newPass();

  await passTime(server, 72 * HOUR - 1000);
  await cleanUp(server.services);
  for (const list of [listFromFirstDay, await trustList()]) {
    expect([await reasonFor(oldPass, list), await reasonFor(pass, list)]).toEqual([null, null]);
  }
  await passTime(server, 2 * HOUR);
  await cleanUp(server.services);
  expect(await trustedIds()).not.toContain(oldKey);
});

test('a compromised key is dropped at once, and the published spare takes over', async () => {
  const [listBefore, key, pass] = [await trustList(), await idOf('active'), await newPass()];
  expect((await server.run('keys', 'retire', key)).code).toBe(1);
  expect((await server.run('keys', 'retire', key, '--compromised')).code).toBe(0);
  expect(await reasonFor(pass, await trustList())).toBe('unknownKey');
  expect(await reasonFor(await newPass(), listBefore)).toBeNull();
  expect((await server.run('audit', '--subject', key)).stdout).toContain('compromised');
});

test('the server’s next verdict follows each change of the keys', async () => {
  const reasonOnline = async (pass: (now: Date) => Promise<string>) =>
    (await server.guest.post('/qr-verify', { code: await pass(server.clock.now()) })).body.reason;
  for (let changes = 0; changes < 2; changes++) {
    const pass = await newPass();
    expect(await reasonOnline(pass)).toBeNull();
    await server.run('keys', 'retire', await idOf('active'), '--compromised');
    expect(await reasonOnline(pass)).toBe('unknownKey');
    for (const times of [1, 2]) {
      expect((await server.run('keys', 'activate', '--force')).code, `rotation ${times}`).toBe(0);
    }
  }
});

test('keys are encrypted at rest, and another SECRET_KEY is refused', async () => {
  for (const key of await listKeys(server.db)) {
    expect(key.sealedSeed.includes(unsealSeed(server.services, key))).toBe(false);
  }
  const stranger = { ...server.services, secrets: new Secrets('x'.repeat(32)) };
  await expect(ensureKeys(stranger)).rejects.toThrow('SECRET_KEY is not the one');
});
