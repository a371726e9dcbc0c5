import { base64 } from '@scure/base';
import { serverUrl } from '@/lib/utils/serverUrl';
import { publicApi } from './client';

/** The photo as a data URI, which can be stored encrypted and drawn with no network. */
export async function fetchPhoto(photoUrl: string): Promise<string> {
  const { data, headers } = await publicApi.get<ArrayBuffer>(photoUrl, {
    baseURL: serverUrl('/'),
    responseType: 'arraybuffer',
  });
  return `data:${String(headers['content-type'])};base64,${base64.encode(new Uint8Array(data))}`;
}
