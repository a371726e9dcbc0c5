import type { TokenPair } from '@companion/core/api/account';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { users } from '../records/tables';
import { newDeviceKey } from '../testing/client';
import { HOUR, MINUTE } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { signInCodes } from './tables';
import { newPerson } from './testing/samples';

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

  test('opens nothing for a frozen member, even if it was mailed before the freeze', async () => {
    const pair = await newPerson(server);
    const code = await mailedCode(pair);
    await server.db.update(users).set({ frozen: true }).where(eq(users.email, pair.email));
    for (const each of [code, await mailedCode(pair)]) {
      expect(await enter(each, pair)).toMatchObject({
        status: 404,
        body: { code: 'recordNotFound' },
      });
    }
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

describe('when the mail is slow and the member asks again', () => {
  test.each([0, 1, 2])('letter %i of three works, and ends the others', async (used) => {
    const codes = [await mailedCode(), await mailedCode(), await mailedCode()];
    expect((await enter(codes[used])).status).toBe(200);
    for (const code of codes) expect((await enter(code)).status).toBe(401);
  });

  test('each code keeps its own ten minutes', async () => {
    const first = await mailedCode();
    server.clock.advance(6 * MINUTE);
    const second = await mailedCode();
    server.clock.advance(4 * MINUTE);
    expect([(await enter(first)).status, (await enter(second)).status]).toEqual([401, 200]);
  });

  test('a wrong try counts against each code, and the last says to ask for a new one', async () => {
    const codes = [await mailedCode(), await mailedCode()];
    const messages: string[] = [];
    for (const code of [...Array(5).fill(otherThan(codes[0])), ...codes]) {
      messages.push((await enter(code)).body.message);
    }
    expect(messages).toEqual([
      ...Array(4).fill('The code is wrong or has expired. Check it or ask for a new one'),
      ...Array(3).fill('Too many wrong tries. Ask for a new code'),
    ]);
    const fresh = await mailedCode();
    expect([(await enter(codes[0])).status, (await enter(fresh)).status]).toEqual([401, 200]);
  });

  test('a code in hand works at the limit of letters', async () => {
    const first = await mailedCode();
    for (let count = 0; count < 5; count++) await mailedCode();
    expect([(await ask()).status, (await enter(first)).status]).toEqual([429, 200]);
  });
});

describe('when the reply to a right code is lost', () => {
  const bearer = ({ accessToken }: TokenPair) => ({ authorization: `Bearer ${accessToken}` });

  async function lostSignIn() {
    const pair = await newPerson(server);
    const [code, { devicePublicKey }] = [await mailedCode(pair), newDeviceKey()];
    const send = () => enter(code, pair, devicePublicKey);
    server.clock.advance(4 * MINUTE);
    const replies = await Promise.all([send(), send()]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    return { pair, code, devicePublicKey, send, tokens: replies[0].body as TokenPair };
  }

  test('the very same request signs in, with no second device, and no other request does', async () => {
    const { pair, code, devicePublicKey, send } = await lostSignIn();
    server.clock.advance(6 * MINUTE - 1);
    expect((await enter(code, pair)).status).toBe(401);
    expect((await enter(otherThan(code), pair, devicePublicKey)).status).toBe(401);
    const { body } = await send();
    expect((await server.guest.get('/devices', bearer(body))).body.items).toHaveLength(1);
  });

  test.each<[string, (tokens: TokenPair) => unknown]>([
    ['the code’s ten minutes', () => server.clock.advance(6 * MINUTE)],
    ['a use of the access token', (tokens) => server.guest.get('/me', bearer(tokens))],
    ['a refresh', (tokens) => server.guest.post('/auth/refresh', tokens)],
    ['a sign-out', (tokens) => server.guest.post('/auth/sign-out', tokens)],
  ])('it cannot be repeated after %s', async (_name, act) => {
    const { send, tokens } = await lostSignIn();
    await act(tokens);
    expect(await send()).toMatchObject({ status: 401, body: { code: 'wrongCode' } });
  });
});

describe('a confirmation code', () => {
  const reviewer = { serviceNumber: '00100003', email: 'reviewer@example.org' };
  const WRONG = { status: 409, body: { code: 'wrongCode' } };

  test('works once, on the device that asked, and opens no sign-in', async () => {
    const [phone, other] = [
      await server.signIn(reviewer.email),
      await server.signIn(reviewer.email),
    ];
    const signInCode = await mailedCode(reviewer);
    expect((await phone.post('/me/code')).status).toBe(204);
    expect(server.mail.sent.at(-1)).toMatchObject({
      to: reviewer.email,
      subject: 'Your confirmation code',
    });
    const code = await server.lastCode(reviewer.email);

    expect((await enter(code, reviewer)).status).toBe(401);
    expect(await other.post('/me/code/confirm', { code })).toMatchObject(WRONG);
    expect(await phone.post('/me/code/confirm', { code: signInCode })).toMatchObject(WRONG);
    expect((await phone.post('/me/code/confirm', { code })).status).toBe(204);
    expect(await phone.post('/me/code/confirm', { code })).toMatchObject(WRONG);
    expect((await phone.get('/devices')).body.items).toHaveLength(2);
  });

  test('has five tries too', async () => {
    const phone = await server.signIn(reviewer.email);
    await phone.post('/me/code');
    const code = (await server.lastCode(reviewer.email))!;
    for (let count = 0; count < 5; count++)
      await phone.post('/me/code/confirm', { code: otherThan(code) });
    expect(await phone.post('/me/code/confirm', { code })).toMatchObject(WRONG);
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
