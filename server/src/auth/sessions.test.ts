import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cleanUp } from '../cleanUp';
import type { Member } from '../testing/client';
import { DAY, MINUTE } from '../testing/testClock';
import { startTestServer, type TestServer } from '../testing/testServer';
import { sessions, signInCodes } from './tables';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const refresh = (refreshToken: string) => server.guest.post('/auth/refresh', { refreshToken });
const statusWithoutRefresh = async ({ authorization }: Member) =>
  (await server.guest.get('/me', { authorization })).status;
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
      server.clock.advance(days * DAY);
      expect((await member.get('/me')).status).toBe(200);
    }
    server.clock.advance(90 * DAY);
    expect(await refresh(member.tokens.refreshToken)).toMatchObject(ENDED);
    await cleanUp(server.services);
    expect([await server.db.$count(sessions), await server.db.$count(signInCodes)]).toEqual([0, 0]);
  });
});

describe('devices', () => {
  test('sign-out ends this device at once, closes its event stream, and leaves the others', async () => {
    const phone = await server.signIn('member@example.org');
    const tablet = await server.signIn('member@example.org');
    const stream = await phone.openEvents();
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
});

test('after-restore closes the event streams of a running server', async () => {
  const stream = await (await server.signIn('member@example.org')).openEvents();
  expect((await server.run('after-restore')).code).toBe(0);
  expect(await stream.next()).toBeNull();
});
