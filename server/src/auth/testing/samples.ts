import { signOutTokenOf } from '@companion/core/account/signOutToken';
import type { FeatureSamples } from '../../platform/testing/sample';
import { users } from '../../records/tables';
import { newDeviceKey } from '../../testing/client';
import type { TestServer } from '../../testing/testServer';

/** A copy of a demo person's record under a new service number and address. */
export async function newPerson(
  server: TestServer,
  like = 'member@example.org',
): Promise<{ serviceNumber: string; email: string }> {
  const id = crypto.randomUUID();
  const pair = { serviceNumber: String(await server.db.$count(users)), email: `${id}@example.org` };
  await server.db.insert(users).values({ ...(await server.recordOf(like)), ...pair, id });
  return pair;
}

export const authSamples: FeatureSamples = (server, staff) => {
  async function newRefreshToken() {
    const { tokens } = await server.signIn((await newPerson(server)).email);
    return { body: { refreshToken: tokens.refreshToken } };
  }

  return {
    'POST /auth/code': [async () => ({ body: await newPerson(server) })],
    'POST /auth/verify': [
      async () => {
        const pair = await newPerson(server);
        await server.guest.post('/auth/code', pair);
        const { devicePublicKey } = newDeviceKey();
        const code = await server.lastCode(pair.email);
        return { body: { ...pair, code, devicePublicKey, deviceName: 'Pixel' } };
      },
    ],
    'POST /auth/refresh': [newRefreshToken],
    'POST /auth/sign-out': [
      newRefreshToken,
      async () => {
        const { body } = await newRefreshToken();
        return { body: { signOutToken: signOutTokenOf(body.refreshToken) } };
      },
    ],
    'POST /me/code/confirm': [
      async () => {
        await staff.member.post('/me/code');
        return { body: { code: await server.lastCode('member@example.org') } };
      },
    ],
    'PATCH /me': [
      async () => ({ body: { language: 'en', pushToken: 'token', pushService: 'fcm' } }),
    ],
  };
};
