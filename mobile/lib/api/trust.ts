import type { PartRequest } from '@companion/core/trust/part';
import { heldAccessToken } from './bearer';
import { accessTokenAfterRenewals, publicApi } from './client';

export async function fetchPart(params: PartRequest): Promise<Uint8Array> {
  // A member's own pass has the line first. Their token only earns a flood limit of its own.
  const token = heldAccessToken() && (await accessTokenAfterRenewals());
  const { data } = await publicApi.get<ArrayBuffer>('/trust/pages', {
    params,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: 'arraybuffer',
  });
  return new Uint8Array(data);
}
