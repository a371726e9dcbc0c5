import {
  codeRequest,
  refreshRequest,
  signOutRequest,
  signInRequest,
  signInTokens,
  type SignInRequest,
} from '@companion/core/api/account';
import { isUsablePublicKey } from '@companion/core/pass/publicKey';
import { eq } from 'drizzle-orm';
import { noContent, type Api } from '../platform/api';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { signInRequired } from '../platform/signInRequired';
import { users } from '../records/tables';
import { isRecordOf, redeemCode, sendCode } from './codes';
import { endOwnSession, renewSignIn } from './sessions';
import { sessions } from './tables';
import type { SessionGeneration, Tokens } from './tokens';

const tags = ['Signing in'];

export function signInRoutes(api: Api, services: Services, tokens: Tokens): void {
  const { db, clock } = services;
  // The flood limit reads the refresh token in the body, to count the request as its sign-in's.
  const withRefreshToken = {
    config: { access: 'public', rateLimit: { hook: 'preValidation' } },
    bodyLimit: 1024,
  } as const;

  api.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'Mail a one-time code', body: codeRequest, response: noContent },
    },
    async (request, reply) => {
      await sendCode(services, request.body, request);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Sign a device in with the mailed code',
        body: signInRequest,
        response: { 200: signInTokens },
      },
    },
    async ({ body }) => tokens.issue(await signIn(services, body)),
  );

  api.post(
    '/auth/refresh',
    {
      ...withRefreshToken,
      schema: {
        tags,
        summary: 'Trade a refresh token for a new pair; may be repeated if the reply is lost',
        body: refreshRequest,
        response: { 200: signInTokens },
      },
    },
    async ({ body }) => (await renewSignIn(services, tokens, body.refreshToken)).tokens,
  );

  api.post(
    '/auth/sign-out',
    {
      ...withRefreshToken,
      schema: {
        tags,
        summary: 'End this device’s sign-in, named by any one of its three tokens',
        body: signOutRequest.nullish(),
        response: noContent,
      },
    },
    async ({ headers, body }, reply) => {
      const sessionId =
        tokens.readBearer(headers) ??
        tokens.readRefresh(body?.refreshToken)?.sessionId ??
        tokens.readSignOut(body?.signOutToken);
      if (!sessionId) throw signInRequired();
      await endOwnSession(db, clock.now(), eq(sessions.id, sessionId));
      return reply.status(204).send();
    },
  );
}

async function signIn(services: Services, request: SignInRequest): Promise<SessionGeneration> {
  const devicePublicKey = Buffer.from(request.devicePublicKey, 'base64url');
  if (!isUsablePublicKey(devicePublicKey)) {
    throw new ApiError(400, 'badDeviceKey', {
      uk: 'Ключ пристрою непридатний',
      en: 'The device key is not usable',
    });
  }
  if (!(await redeemCode(services, request, request.code))) {
    throw new ApiError(401, 'wrongCode', {
      uk: 'Код неправильний або застарів. Перевірте його чи надішліть новий',
      en: 'The code is wrong or has expired. Check it or ask for a new one',
    });
  }
  return services.db.transaction(async (tx) => {
    // The lock keeps a discharge or a change of address from missing this sign-in.
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(isRecordOf(request))
      .for('share');
    if (!user) {
      throw new ApiError(404, 'recordNotFound', {
        uk: 'Запис про вашу службу не знайдено; зверніться до своєї частини',
        en: 'Your service record is not found; contact your unit',
      });
    }
    const now = services.clock.now();
    const id = crypto.randomUUID();
    await tx.insert(sessions).values({
      id,
      userId: user.id,
      devicePublicKey,
      deviceName: request.deviceName || null,
      signedInAt: now,
      lastUsedAt: now,
    });
    return { sessionId: id, generation: 0 };
  });
}
