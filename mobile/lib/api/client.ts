import type { TokenPair } from '@companion/core/api/account';
import { isAxiosError, type InternalAxiosRequestConfig } from 'axios';
import { endRefusedSession, requireSession, type Session } from '@/lib/services/account/session';
import { tabs } from '@/lib/services/storage/tabs';
import { SignedOutError } from '@/lib/device/storage/types';
import { errorCode, errorStatus } from './errors';
import { createHttpClient } from './http';

export { serverUrl } from './http';

/** For routes that need no sign-in. */
export const publicApi = createHttpClient();

/** Sends the member's token and renews it once on a 401. No reply is delivered after its sign-in ends. */
export const api = createHttpClient();

interface MemberRequest extends InternalAxiosRequestConfig {
  // A function, so that axios hands it to the repeated request as it is and not as a copy.
  sentBy?: () => { session: Session; accessToken: string; repeated: boolean };
}

const renewals = new WeakMap<Session, Promise<void>>();

async function rotateTokens(session: Session): Promise<void> {
  const stored = (await session.vault.read<TokenPair>('tokens')) ?? session.tokens;
  try {
    // The stored refresh token is the one to send: another tab may have rotated ours.
    const body = { refreshToken: stored.refreshToken };
    session.tokens = (await publicApi.post<TokenPair>('/auth/refresh', body)).data;
  } catch (error) {
    if (errorStatus(error) !== 401 || errorCode(error) !== 'signInEnded') throw error;
    await endRefusedSession(session);
    throw new SignedOutError();
  }
  // If storage is full, the stored token stays good: the server lets a lost refresh be repeated.
  await Promise.allSettled([session.vault.write('tokens', session.tokens)]);
}

function renewTokens(session: Session): Promise<void> {
  const renewal =
    renewals.get(session) ??
    tabs
      .exclusively(`tokens:${session.id}`, () => rotateTokens(session))
      .finally(() => renewals.delete(session));
  renewals.set(session, renewal);
  return renewal;
}

function checkStillSignedIn(request: MemberRequest | undefined): void {
  if (request?.sentBy?.().session.signal.aborted) throw new SignedOutError();
}

api.interceptors.request.use((request: MemberRequest) => {
  checkStillSignedIn(request);
  const session = requireSession();
  const sender = { session, accessToken: session.tokens.accessToken, repeated: !!request.sentBy };
  request.sentBy = () => sender;
  request.headers.setAuthorization(`Bearer ${sender.accessToken}`);
  return request;
});

api.interceptors.response.use(
  (response) => {
    checkStillSignedIn(response.config);
    return response;
  },
  async (error: unknown) => {
    const request: MemberRequest | undefined = isAxiosError(error) ? error.config : undefined;
    checkStillSignedIn(request);
    const sender = request?.sentBy?.();
    if (!request || !sender || sender.repeated || errorStatus(error) !== 401) throw error;
    if (sender.accessToken === sender.session.tokens.accessToken) await renewTokens(sender.session);
    return api.request(request);
  },
);

/** A token that the server has just accepted, for a request that axios cannot make, such as a stream. */
export async function freshAccessToken(): Promise<string> {
  await api.get('/me');
  return requireSession().tokens.accessToken;
}
