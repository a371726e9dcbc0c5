import type { PartRequest } from '@companion/core/trust/part';
import { publicApi } from './client';

export async function fetchPart(params: PartRequest): Promise<Uint8Array> {
  const options = { params, responseType: 'arraybuffer' } as const;
  return new Uint8Array((await publicApi.get<ArrayBuffer>('/trust/pages', options)).data);
}
