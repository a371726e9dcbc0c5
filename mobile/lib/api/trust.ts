import type { PartRequest } from '@companion/core/trust/part';
import { heldAccessToken } from './bearer';
import { publicApi } from './client';

export async function fetchPart(params: PartRequest): Promise<Uint8Array> {
  // It only earns a signed-in guard a flood limit of their own.
  const token = heldAccessToken();
  const { data } = await publicApi.get<ArrayBuffer>('/trust/pages', {
    params,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
