import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { readPhotoLink } from '../documents/photoLinks';
import type { Api } from '../platform/api';
import { tooManyRequests } from '../platform/errors';
import type { Services } from '../platform/services';
import type { Tokens } from './tokens';

const CALLERS_TRACKED = 50_000;

/** A sign-in has an allowance of its own, so a flood from its network address never reaches it. */
export async function limitFloods(api: Api, services: Services, tokens: Tokens): Promise<void> {
  function allowanceOf({ headers, body, params, ip }: FastifyRequest): string {
    const { refreshToken } = (body ?? {}) as { refreshToken?: unknown };
    const { link } = params as { link?: string };
    return (
      tokens.readRefresh(refreshToken)?.sessionId ??
      tokens.readSender(headers) ??
      // The face is part of a check, but an image is fetched with no token.
      (link ? readPhotoLink(services, link) : null) ??
      normalizeIP(ip)
    );
  }

  await api.register(rateLimit, {
    max: services.settings.requestsPerMinute,
    timeWindow: 60_000,
    cache: CALLERS_TRACKED,
    keyGenerator: allowanceOf,
    errorResponseBuilder: (_request, { ttl }) => tooManyRequests(ttl),
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
