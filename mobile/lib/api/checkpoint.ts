import type { SampleCodes, SampleName } from '@companion/core/api/checkpoint';
import type { VerifyReply } from '@companion/core/api/documents';
import type { TrustList } from '@companion/core/pass/types';
import { heldAccessToken } from './bearer';
import { publicApi } from './client';

export interface TaggedTrustList {
  list: TrustList;
  etag: string | null;
}

const NOT_MODIFIED = 304;

/** The current list. If the one held is still current, it comes back with its age renewed. */
export async function fetchTrustList(held: TaggedTrustList | null): Promise<TaggedTrustList> {
  const { status, data, headers } = await publicApi.get<TrustList>('/trust', {
    headers: held?.etag ? { 'If-None-Match': held.etag } : {},
    validateStatus: (code) => code === 200 || code === NOT_MODIFIED,
  });
  if (held && status === NOT_MODIFIED) {
    const issuedAt = new Date(Number(headers['server-time'])).toISOString();
    return { list: { ...held.list, issuedAt }, etag: held.etag };
  }
  return { list: data, etag: headers.etag ?? null };
}

/** A sign-in only earns a flood limit of its own, so its token goes as it is, and is never renewed. */
export async function askServerVerdict(code: string): Promise<VerifyReply> {
  const token = heldAccessToken();
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await publicApi.post<VerifyReply>('/qr-verify', { code }, { headers })).data;
}

export async function fetchSample(sample: SampleName): Promise<SampleCodes> {
  return (await publicApi.post<SampleCodes>('/demo/samples', { sample })).data;
}
