import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { newDeviceKey } from '../testing/client';
import { HOUR, MINUTE } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { signInCodes } from './tables';

const member = { serviceNumber: '00100001', email: 'member@example.org' };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ settings: { LOG_LEVEL: 'silent' } });
});
beforeEach(() => server.clock.advance(2 * HOUR));
afterAll(() => server.close());

const ask = (pair = member) => server.guest.post('/auth/code', pair);
const enter = (code: string | undefined, pair = member, key = newDeviceKey().devicePublicKey) =>
  server.guest.post('/auth/verify', { ...pair, code, devicePublicKey: key });

async function mailedCode(pair = member) {
  expect((await ask(pair)).status).toBe(204);
  return (await server.lastCode(pair.email))!;
}

const otherThan = (code: string) => (code === '00000000' ? '00000001' : '00000000');

describe('a one-time code', () => {
  test('opens the account whose number and address match, however they are typed', async () => {
    await ask({ serviceNumber: ' 0010 0001 ', email: ' Member@Example.ORG ' });
    const code = (await server.lastCode(member.email))!;
    const { body } = await enter(`${code.slice(0, 4)} ${code.slice(4)}`);
    const me = await server.guest.get('/me', { authorization: `Bearer ${body.accessToken}` });
    expect(me.body).toMatchObject({ ...member, role: 'member', unitCode: 'А0001', language: 'uk' });
  });

  test.each([
    ['an unknown number', { serviceNumber: '99999999', email: member.email }],
    ['another member’s address', { serviceNumber: '00100001', email: 'editor@example.org' }],
  ])('is mailed for %s too, and only then is the record not found', async (_name, pair) => {
    const code = await mailedCode(pair);
    expect((await enter(otherThan(code), pair)).status).toBe(401);
    expect(await enter(code, pair)).toMatchObject({
      status: 404,
      body: { message: 'Your service record is not found; contact your unit' },
    });
  });

  test('says in Ukrainian that it is the service record that is missing', async () => {
    const pair = { serviceNumber: '404', email: 'nobody@example.org' };
    const request = {
      ...pair,
      code: await mailedCode(pair),
      devicePublicKey: newDeviceKey().devicePublicKey,
    };
    const { body } = await server.guest.post('/auth/verify', request, { 'accept-language': 'uk' });
    expect(body.message).toBe('Запис про вашу службу не знайдено; зверніться до своєї частини');
  });

  test('works once, even for requests that arrive together', async () => {
    const code = await mailedCode();
    const replies = await Promise.all([enter(code), enter(code), enter(code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  test.each([
    [10 * MINUTE - 1, 200],
    [10 * MINUTE, 401],
  ])('after %i ms gives %i', async (wait, status) => {
    const code = await mailedCode();
    server.clock.advance(wait);
    expect((await enter(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries gives %i', async (tries, status) => {
    const code = await mailedCode();
    await Promise.all(Array.from({ length: tries }, () => enter(otherThan(code))));
    expect((await enter(code)).status).toBe(status);
  });

  test('is stored with no trace of itself, the number or the address', async () => {
    const code = await mailedCode();
    const stored = (await server.db.select().from(signInCodes)).flatMap(Object.values).join();
    for (const secret of [code, member.email, member.serviceNumber]) {
      expect(stored).not.toContain(secret);
    }
  });

  test('is not spent on a small-order device key', async () => {
    const code = await mailedCode();
    const identity = Buffer.from([1, ...Array(31).fill(0)]).toString('base64url');
    expect((await enter(code, member, identity)).status).toBe(400);
    expect((await enter(code)).status).toBe(200);
  });

  test('is written, like the errors, in the caller’s language', async () => {
    await server.guest.post('/auth/code', member, { 'accept-language': 'uk-UA,en;q=0.8' });
    expect(server.mail.sent.at(-1)?.subject).toBe('Код для входу');
    const refused = await server.guest.get('/me', { 'accept-language': 'de, uk;q=0.9' });
    expect(refused.body).toEqual({ code: 'signInRequired', message: 'Увійдіть знову' });
  });
});

describe('limits', () => {
  test.each([member, { serviceNumber: '1', email: 'nobody@example.org' }])(
    'stop a seventh code in an hour for $email, and say how long to wait',
    async (pair) => {
      for (let count = 0; count < 6; count++) await mailedCode(pair);
      server.clock.advance(20 * MINUTE);
      const refused = await ask(pair);
      expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '2400']);
      server.clock.advance(40 * MINUTE);
      expect((await ask(pair)).status).toBe(204);
    },
  );

  test('cap the mail to one address without locking its owner out', async () => {
    const before = server.mail.sent.length;
    for (let guess = 0; guess < 25; guess++) {
      expect((await ask({ ...member, serviceNumber: `7${guess}` })).status).toBe(204);
    }
    expect(server.mail.sent.length - before).toBe(10);

    // The owner is answered like the stranger, before a slow mail server has taken the letter.
    let takeLetter = () => {};
    server.mail.slowUntil = new Promise((resolve) => (takeLetter = resolve));
    expect((await ask()).status).toBe(204);
    takeLetter();
    await vi.waitUntil(() => server.mail.sent.length - before === 11, 60_000);
    expect((await enter(await server.lastCode(member.email))).status).toBe(200);
  });

  test('do not let someone who knows only the number spend its owner’s tries', async () => {
    const code = await mailedCode();
    const stranger = { ...member, email: 'stranger@example.org' };
    await ask(stranger);
    for (let count = 0; count < 8; count++) await enter('12345678', stranger);
    expect((await enter(code)).status).toBe(200);
  });

  test('count nothing while the mail server is down, and keep the earlier code', async () => {
    const code = await mailedCode();
    server.mail.down = true;
    for (let count = 0; count < 8; count++) {
      expect(await ask()).toMatchObject({ status: 503, body: { code: 'mailUnavailable' } });
    }
    server.mail.down = false;
    expect((await enter(code)).status).toBe(200);
  });
});
