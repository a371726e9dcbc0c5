import { timingSafeEqual } from 'node:crypto';
import type { TokenPair } from '@companion/core/api/account';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Services } from '../platform/services';
import type { SessionGeneration } from './sessions';

export const ACCESS_LIFE_SECONDS = 15 * 60;
const VERIFIED_TOKENS_KEPT = 10_000;

/** Tokens name a sign-in and nothing else. The database says whether it still stands. */
export interface Tokens {
  issue(session: SessionGeneration): TokenPair;
  /** The session id in an `Authorization` header; null if it is absent, forged or expired. */
  readBearer(authorization: string | undefined): string | null;
  readRefresh(token: unknown): SessionGeneration | null;
}

export function createTokens({ secrets, clock }: Pick<Services, 'secrets' | 'clock'>): Tokens {
  const key = secrets.key('access token');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is judged below, by the service's clock.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: VERIFIED_TOKENS_KEPT,
  });
  const nowSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  function refreshTokenOf({ sessionId, generation }: SessionGeneration): string {
    const body = `${sessionId}.${generation}`;
    return `${body}.${secrets.digest('refresh token', body).toString('base64url')}`;
  }

  return {
    issue: (session) => ({
      accessToken: sign({
        sub: session.sessionId,
        jti: String(session.generation),
        exp: nowSeconds() + ACCESS_LIFE_SECONDS,
      }),
      refreshToken: refreshTokenOf(session),
    }),

    readBearer(authorization) {
      const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
      if (!token) return null;
      try {
        const { sub, exp } = verify(token) as { sub: string; exp: number };
        return exp > nowSeconds() ? sub : null;
      } catch {
        return null;
      }
    },

    readRefresh(token) {
      if (typeof token !== 'string') return null;
      const [sessionId = '', generation] = token.split('.', 2);
      const session = { sessionId, generation: Number(generation) };
      const given = Buffer.from(token);
      const expected = Buffer.from(refreshTokenOf(session));
      return given.length === expected.length && timingSafeEqual(given, expected) ? session : null;
    },
  };
}
