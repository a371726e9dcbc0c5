import {
  codeRequest,
  refreshRequest,
  signOutRequest,
  signInRequest,
  tokenPair,
} from '@companion/core/api/account';
import { eq } from 'drizzle-orm';
import { sessions } from '../documents/tables';
import { noContent, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import { signInRequired } from '../platform/signInRequired';
import { sendCode } from './codes';
import { confirmationRoutes } from './confirmationRoutes';
import { endOwnSession, renewSignIn } from './sessions';
import { signIn } from './signIn';
import type { Tokens } from './tokens';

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
        response: { 200: tokenPair },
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
        response: { 200: tokenPair },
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
        summary: 'End this device’s sign-in, named by its access, refresh or sign-out token',
        body: signOutRequest.nullish(),
        response: noContent,
      },
    },
    async ({ headers, body }, reply) => {
      // The body comes first: a phone may send an earlier holder's token while another is signed in.
      const sessionId = body?.signOutToken
        ? tokens.readSignOut(body.signOutToken)
        : (tokens.readBearer(headers) ?? tokens.readRefresh(body?.refreshToken)?.sessionId);
      if (!sessionId) throw signInRequired();
      await endOwnSession(db, clock.now(), eq(sessions.id, sessionId));
      return reply.status(204).send();
    },
  );

  confirmationRoutes(api, services);
}
