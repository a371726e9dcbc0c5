import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { Api } from '../platform/api';
import { tooManyRequests } from '../platform/errors';
import type { Services } from '../platform/services';
import type { Tokens } from './tokens';

const CALLERS_TRACKED = 50_000;

/** A sign-in has an allowance of its own, so a flood from its network address never reaches it. */
export async function limitFloods(api: Api, { settings }: Services, tokens: Tokens): Promise<void> {
  await api.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: 60_000,
    cache: CALLERS_TRACKED,
    keyGenerator: ({ caller, headers, body, ip }) =>
      caller?.sessionId ??
      tokens.readBearer(headers) ??
      tokens.readRefresh((body as { refreshToken?: unknown } | null)?.refreshToken)?.sessionId ??
      normalizeIP(ip),
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
