import { timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { signOutTokenOf } from '@companion/core/account/signOutToken';
import { MAX_TOKEN_LENGTH, type TokenPair } from '@companion/core/api/account';
import { createSigner, createVerifier } from 'fast-jwt';
import type { Services } from '../platform/services';

export const ACCESS_LIFE_SECONDS = 15 * 60;
const SENDER_KNOWN_SECONDS = 3 * 24 * 3600;

interface AccessClaims {
  sub: string;
  exp: number;
}

export interface SessionGeneration {
  sessionId: string;
  generation: number;
}

/** Tokens name a sign-in and nothing else. The database says whether it still stands. */
export interface Tokens {
  issue(session: SessionGeneration): TokenPair;
  /** The session id in a request's `Authorization` header; null if it is absent, forged or expired. */
  readBearer(headers: IncomingHttpHeaders): string | null;
  /**
   * The same, also for a token that expired in the last days: a guard's check does not wait for a
   * renewal. It says whose request this is, and must open nothing.
   */
  readSender(headers: IncomingHttpHeaders): string | null;
  readRefresh(token: unknown): SessionGeneration | null;
  /** The session id in a token that can only end its sign-in. */
  readSignOut(token: unknown): string | null;
}

/** The flood limit reads a token before its request is validated. */
function isTokenLike(token: unknown): token is string {
  return typeof token === 'string' && token.length <= MAX_TOKEN_LENGTH;
}

function namedBy(token: string): SessionGeneration {
  const [sessionId = '', generation] = token.split('.', 2);
  return { sessionId, generation: Number(generation) };
}

function isSame(token: string, genuine: string): boolean {
  const [given, expected] = [Buffer.from(token), Buffer.from(genuine)];
  return given.length === expected.length && timingSafeEqual(given, expected);
}

export function createTokens({ secrets, clock }: Pick<Services, 'secrets' | 'clock'>): Tokens {
  const key = secrets.key('access token');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is judged below, by the service's clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  // The flood limit and the access check both ask, and one verification serves them.
  const bearers = new WeakMap<IncomingHttpHeaders, AccessClaims | null>();
  const nowSeconds = (): number => Math.floor(clock.now().getTime() / 1000);

  function refreshTokenOf({ sessionId, generation }: SessionGeneration): string {
    const body = `${sessionId}.${generation}`;
    return `${body}.${secrets.digest('refresh token', body).toString('base64url')}`;
  }

  function claimsIn(authorization: string): AccessClaims | null {
    const token = authorization.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) return null;
    try {
      return verify(token) as AccessClaims;
    } catch {
      return null;
    }
  }

  function sessionIdIn(headers: IncomingHttpHeaders, graceSeconds: number): string | null {
    if (!headers.authorization) return null;
    if (!bearers.has(headers)) bearers.set(headers, claimsIn(headers.authorization));
    const claims = bearers.get(headers);
    if (!claims) return null;
    const secondsLeft = claims.exp - nowSeconds();
    // A token from a clock that ran months ahead must not last for months.
    return secondsLeft > -graceSeconds && secondsLeft <= 2 * ACCESS_LIFE_SECONDS
      ? claims.sub
      : null;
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

    readBearer: (headers) => sessionIdIn(headers, 0),
    readSender: (headers) => sessionIdIn(headers, SENDER_KNOWN_SECONDS),

    readRefresh(token) {
      if (!isTokenLike(token)) return null;
      const session = namedBy(token);
      return isSame(token, refreshTokenOf(session)) ? session : null;
    },

    readSignOut(token) {
      if (!isTokenLike(token)) return null;
      const session = namedBy(token);
      return isSame(token, signOutTokenOf(refreshTokenOf(session))) ? session.sessionId : null;
    },
  };
}
