import { signOutTokenOf } from '@companion/core/account/signOutToken';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cleanUp } from '../cleanUp';
import { sessions } from '../documents/tables';
import { users } from '../records/tables';
import { newDeviceKey, type Member } from '../testing/client';
import { DAY, HOUR, MINUTE } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { readNewSignIns } from './history';
import { signInCodes } from './tables';
import { passTime } from './testing/passTime';
import { newPerson } from './testing/samples';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const refresh = (refreshToken: string) => server.guest.post('/auth/refresh', { refreshToken });
const statusWithoutRefresh = async ({ authorization }: Member) =>
  (await server.guest.get('/me', { authorization })).status;
const deviceIdOf = async (member: Member): Promise<string> =>
  (await member.get('/devices')).body.items.find(({ current }) => current).id;
const ENDED = { status: 401, body: { code: 'signInEnded' } };

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const member = await server.signIn('member@example.org');
    server.clock.advance(15 * MINUTE - 1000);
    expect(await statusWithoutRefresh(member)).toBe(200);
    server.clock.advance(1000);
    expect(await statusWithoutRefresh(member)).toBe(401);
  });

  test('a refresh rotates, can be repeated if its reply was lost, and then is spent', async () => {
    const first = (await server.signIn('member@example.org')).tokens.refreshToken;
    const lost = (await refresh(first)).body.refreshToken;
    server.clock.advance(5 * DAY);
    const second = (await refresh(first)).body.refreshToken;
    expect(second).toBe(lost);
    expect(second).not.toBe(first);
    const third = (await refresh(second)).body.refreshToken;
    expect(await refresh(first)).toMatchObject(ENDED);
    expect((await refresh(third)).status).toBe(200);
  });

  test('an altered token opens nothing, and neither kind stands in for the other', async () => {
    const { accessToken, refreshToken } = (await server.signIn('member@example.org')).tokens;
    for (const forged of [
      refreshToken.replace('.0.', '.1.'),
      accessToken.slice(0, 200),
      '',
      '..',
    ]) {
      expect(await refresh(forged)).toMatchObject(ENDED);
    }
    const unsigned = accessToken.replace(/[^.]+$/, '');
    for (const token of [refreshToken, unsigned]) {
      expect((await server.guest.get('/me', { authorization: `Bearer ${token}` })).status).toBe(
        401,
      );
    }
  });

  test('a sign-in lasts 90 days from its last use, and is then cleaned up', async () => {
    const member = await server.signIn('member@example.org');
    await member.fetchPass();
    for (const days of [89, 89]) {
      await passTime(server, days * DAY);
      expect((await member.get('/me')).status).toBe(200);
    }
    await passTime(server, 90 * DAY);
    expect(await refresh(member.tokens.refreshToken)).toMatchObject(ENDED);
    await cleanUp(server.services);
    expect([await server.db.$count(sessions), await server.db.$count(signInCodes)]).toEqual([0, 0]);
  });
});

describe('devices', () => {
  test('sign-out ends this device at once, closes its event stream, and leaves the others', async () => {
    const phone = await server.signIn('member@example.org');
    const tablet = await server.signIn('member@example.org');
    const stream = await server.openEvents(phone);
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect(await stream.next()).toBeNull();
    expect(await statusWithoutRefresh(phone)).toBe(401);
    expect(await refresh(phone.tokens.refreshToken)).toMatchObject(ENDED);
    expect((await tablet.get('/me')).status).toBe(200);
  });

  test('sign-out works with the refresh token alone, and not with nothing', async () => {
    const { refreshToken } = (await server.signIn('member@example.org')).tokens;
    const json = { 'content-type': 'application/json' };
    expect((await server.guest.post('/auth/sign-out', undefined, json)).status).toBe(401);
    expect((await server.guest.post('/auth/sign-out', { refreshToken })).status).toBe(204);
    expect(await refresh(refreshToken)).toMatchObject(ENDED);
  });

  test('the sign-out token ends its sign-in and withdraws its pass, and does nothing else', async () => {
    const phone = await server.signIn('member@example.org');
    const pass = await phone.fetchPass();
    const signOutToken = signOutTokenOf(phone.tokens.refreshToken);
    // The phone never got this reply.
    await refresh(phone.tokens.refreshToken);
    expect(await refresh(signOutToken)).toMatchObject(ENDED);
    const asBearer = { authorization: `Bearer ${signOutToken}` };
    expect((await server.guest.get('/me', asBearer)).status).toBe(401);

    const nextHolder = await server.signIn('reviewer@example.org');
    const forged = signOutToken.replace(/^[^.]+/, await deviceIdOf(nextHolder));
    expect((await nextHolder.post('/auth/sign-out', { signOutToken: forged })).status).toBe(401);
    for (const sender of [nextHolder, server.guest]) {
      expect((await sender.post('/auth/sign-out', { signOutToken })).status).toBe(204);
    }
    expect([await statusWithoutRefresh(phone), await statusWithoutRefresh(nextHolder)]).toEqual([
      401, 200,
    ]);
    const { body } = await server.guest.post('/qr-verify', {
      code: await pass(server.clock.now()),
    });
    expect(body.reason).toBe('withdrawn');
  });

  test('a sixth device signs out the one that was unused for longest, and withdraws its pass', async () => {
    const { email } = await newPerson(server);
    const devices: Member[] = [];
    for (let count = 0; count < 5; count++) devices.push(await server.signIn(email));
    const pass = await devices[1].fetchPass();
    server.clock.advance(HOUR);
    for (const used of [0, 2, 3, 4]) await devices[used].get('/me');

    devices.push(await server.signIn(email));
    const statuses = await Promise.all(devices.map(async (each) => (await each.get('/me')).status));
    expect(statuses).toEqual([200, 401, 200, 200, 200, 200]);
    const { body } = await server.guest.post('/qr-verify', {
      code: await pass(server.clock.now()),
    });
    expect(body.reason).toBe('withdrawn');
  });

  test('a 31st sign-in in a day is refused, though the others have ended', async () => {
    const pair = await newPerson(server);
    for (let count = 0; count < 30; count++) {
      await (await server.signIn(pair.email)).post('/auth/sign-out');
    }
    server.clock.advance(DAY - 5 * MINUTE);
    await server.guest.post('/auth/code', pair);
    const { devicePublicKey } = newDeviceKey();
    const request = { ...pair, devicePublicKey, code: await server.lastCode(pair.email) };
    const refused = await server.guest.post('/auth/verify', request);
    expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '300']);
    server.clock.advance(5 * MINUTE);
    expect((await server.guest.post('/auth/verify', request)).status).toBe(200);
  });

  test('a new sign-in reaches the other devices at once, or later even if it has ended', async () => {
    const { email } = await newPerson(server);
    const { id: userId, unitId, role } = await server.recordOf(email);
    const newsFor = async (device: Member, seen?: number) =>
      readNewSignIns(
        server.db,
        { userId, unitId, role, sessionId: await deviceIdOf(device) },
        seen,
      );
    const own = await server.signIn(email);
    const stream = await server.openEvents(own);

    const intruder = await server.signIn(email);
    const notice = {
      number: 2,
      deviceId: await deviceIdOf(intruder),
      deviceName: null,
      signedInAt: server.clock.now().toISOString(),
    };
    expect(await stream.next()).toEqual({ event: 'signIn', data: notice });
    stream.close();
    expect(await newsFor(intruder)).toEqual([]);
    await intruder.post('/auth/sign-out');
    expect([await newsFor(own), await newsFor(own, 2)]).toEqual([[notice], []]);
  });

  test('a member lists and removes their own devices, and nobody else’s', async () => {
    const lost = await server.signIn('editor@example.org');
    const kept = await server.signIn('editor@example.org');
    const { items } = (await kept.get('/devices')).body;
    expect(items).toHaveLength(2);
    const path = `/devices/${items.find((device) => !device.current).id}`;

    const stranger = await server.signIn('member@example.org');
    expect((await stranger.delete(path)).status).toBe(404);
    expect((await lost.get('/me')).status).toBe(200);
    expect((await kept.delete(path)).status).toBe(204);
    expect((await lost.get('/me')).status).toBe(401);
  });

  test('a push token belongs to its latest sign-in only', async () => {
    const earlier = await server.signIn('member@example.org');
    const later = await server.signIn('reviewer@example.org');
    await earlier.patch('/me', { pushToken: 'one phone' });
    const changed = await later.patch('/me', { pushToken: 'one phone', language: 'en' });
    expect(changed.body).toMatchObject({ pushToken: 'one phone', language: 'en' });
    expect((await earlier.get('/me')).body.pushToken).toBeNull();
  });

  test('a push service comes and goes with its token', async () => {
    const phone = await server.signIn('member@example.org');
    const other = await server.signIn('reviewer@example.org');
    const iPhone = { pushToken: 'a1b2', pushService: 'apns' };
    expect((await phone.patch('/me', { pushService: 'fcm' })).status).toBe(400);

    for (const [caller, change, service] of [
      [phone, { language: 'uk' }, 'apns'],
      [phone, { pushToken: 'of an unnamed service' }, undefined],
      [phone, { pushToken: null }, undefined],
      [other, iPhone, undefined],
    ] as const) {
      expect((await phone.patch('/me', iPhone)).body).toMatchObject(iPhone);
      await caller.patch('/me', change);
      expect((await phone.get('/me')).body.pushService).toBe(service);
    }
  });
});

test.each([
  ['reviewer', 'suspended', '/reports?scope=unit'],
  ['editor', 'suspended', '/editor/posts'],
  ['reviewer', 'frozen', '/reports?scope=unit'],
])('a %s who is %s is only a member meanwhile', async (role, stop, path) => {
  const { email } = await newPerson(server, `${role}@example.org`);
  const officer = await server.signIn(email);
  const setStop = (value: boolean) =>
    server.db
      .update(users)
      .set({ [stop]: value })
      .where(eq(users.email, email));

  await setStop(true);
  expect((await officer.get(path)).status).toBe(403);
  expect((await officer.get('/me')).body).toMatchObject({ role: 'member', withheldRole: role });
  await setStop(false);
  expect((await officer.get(path)).status).toBe(200);
  const { body } = await officer.get('/me');
  expect([body.role, body.withheldRole]).toEqual([role, undefined]);
});

test('after-restore closes the event streams of a running server', async () => {
  const stream = await server.openEvents(await server.signIn('member@example.org'));
  expect((await server.run('after-restore')).code).toBe(0);
  expect(await stream.next()).toBeNull();
});
