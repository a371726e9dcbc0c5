import { AxiosError, create, isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import { noteServerTime } from '@/lib/stores/clock';
import { noteConnection } from '@/lib/stores/connection';
import { i18n } from '@/lib/utils/i18n';
import { serverUrl } from '@/lib/utils/serverUrl';
import { isUnreachable } from './errors';

const TIMEOUT_MS = 15_000;

const sentAt = new WeakMap<object, number>();

/** Only our server sends `Server-Time`, so a portal's or a proxy's page counts as no answer. */
function acceptOurs(response: AxiosResponse): AxiosResponse {
  const serverTime = Number(response.headers['server-time']);
  if (!serverTime) {
    noteConnection(false);
    throw new AxiosError('The reply is not from our server', AxiosError.ERR_NETWORK);
  }
  noteServerTime(serverTime, sentAt.get(response.config));
  noteConnection(true);
  return response;
}

export function createHttpClient(): AxiosInstance {
  const client = create({
    baseURL: serverUrl('/api'),
    timeout: TIMEOUT_MS,
    allowAbsoluteUrls: false,
  });
  client.interceptors.request.use((request) => {
    request.headers.set('Accept-Language', i18n.language);
    sentAt.set(request, Date.now());
    return request;
  });
  client.interceptors.response.use(acceptOurs, (error: unknown) => {
    if (isAxiosError(error) && error.response) acceptOurs(error.response);
    if (isUnreachable(error)) noteConnection(false);
    throw error;
  });
  return client;
}
