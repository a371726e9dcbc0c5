import type { TokenPair } from '@companion/core/api/account';
import { isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { SignedOutError } from '@/lib/device/storage/types';
import { requireBearer, type Bearer } from './bearer';
import { errorCode, errorStatus } from './errors';
import { createHttpClient } from './http';

export { serverUrl } from '@/lib/utils/serverUrl';

/** For routes that need no sign-in. */
export const publicApi = createHttpClient();

/** Sends the member's token and renews it once on a 401. No reply is delivered after its sign-in ends. */
export const api = createHttpClient();

interface MemberRequest extends InternalAxiosRequestConfig {
  // A function, so that axios hands it to the repeated request as it is and not as a copy.
  sentBy?: () => { bearer: Bearer; accessToken: string; repeated: boolean };
}

type Renewal<Reply> = (refreshToken: string) => Promise<Reply>;

/** The last renewal asked for, until it ends. */
const renewals = new WeakMap<Bearer, Promise<unknown>>();

function checkSignedIn(bearer: Bearer | undefined): void {
  if (bearer?.signal.aborted) throw new SignedOutError();
}

async function renew<Reply extends { tokens: TokenPair }>(
  bearer: Bearer,
  send: Renewal<Reply>,
): Promise<Reply> {
  checkSignedIn(bearer);
  try {
    const reply = await send(bearer.tokens.refreshToken);
    await bearer.keepTokens(reply.tokens);
    return reply;
  } catch (error) {
    if (errorStatus(error) === 401 && errorCode(error) === 'signInEnded') await bearer.refused();
    throw error;
  } finally {
    checkSignedIn(bearer);
  }
}

/**
 * Makes a request that spends the refresh token, and keeps the tokens in its reply. Such requests
 * go one at a time, and those of `api` wait for them, so `send` must use `publicApi`.
 */
export async function renewingTokens<Reply extends { tokens: TokenPair }>(
  send: Renewal<Reply>,
): Promise<Reply> {
  const bearer = requireBearer();
  const start = () => renew(bearer, send);
  const renewal = renewals.get(bearer)?.then(start, start) ?? start();
  renewals.set(bearer, renewal);
  try {
    return await renewal;
  } finally {
    if (renewals.get(bearer) === renewal) renewals.delete(bearer);
  }
}

async function refresh(refreshToken: string): Promise<{ tokens: TokenPair }> {
  return { tokens: (await publicApi.post<TokenPair>('/auth/refresh', { refreshToken })).data };
}

/** A renewal's failure is for its own caller to handle. The requests that waited try for themselves. */
async function afterRenewals(bearer: Bearer): Promise<void> {
  const lookAgain = () => afterRenewals(bearer);
  await renewals.get(bearer)?.then(lookAgain, lookAgain);
}

api.interceptors.request.use(async (request: MemberRequest) => {
  const bearer = request.sentBy?.().bearer ?? requireBearer();
  await afterRenewals(bearer);
  checkSignedIn(bearer);
  const sender = { bearer, accessToken: bearer.tokens.accessToken, repeated: !!request.sentBy };
  request.sentBy = () => sender;
  request.headers.setAuthorization(`Bearer ${sender.accessToken}`);
  return request;
});

api.interceptors.response.use(
  (response) => {
    checkSignedIn((response.config as MemberRequest).sentBy?.().bearer);
    return response;
  },
  async (error: unknown) => {
    const request: MemberRequest | undefined = isAxiosError(error) ? error.config : undefined;
    const sender = request?.sentBy?.();
    checkSignedIn(sender?.bearer);
    if (!request || !sender || sender.repeated || errorStatus(error) !== 401) throw error;
    if (sender.accessToken === sender.bearer.tokens.accessToken) {
      await (renewals.get(sender.bearer) ?? renewingTokens(refresh));
    }
    return api.request(request);
  },
);

/** For a request that axios cannot make, such as a stream. */
export async function accessTokenAfterRenewals(): Promise<string> {
  const bearer = requireBearer();
  await afterRenewals(bearer);
  checkSignedIn(bearer);
  return bearer.tokens.accessToken;
}
