import type { QrToken } from '@companion/core/api/documents';
import type { DocumentKind } from '@companion/core/pass/types';
import { base64 } from '@scure/base';
import type { FieldsByKind } from '@/lib/stores/documents';
import { api, publicApi, serverUrl } from './client';
import { errorStatus } from './errors';

const PATHS: Record<DocumentKind, string> = { document: '/document', defenderId: '/defender-id' };

async function nullOn<Data>(status: number, reply: Promise<{ data: Data }>): Promise<Data | null> {
  try {
    return (await reply).data;
  } catch (error) {
    if (errorStatus(error) === status) return null;
    throw error;
  }
}

/** Null when the member has no such document. */
export function fetchFields<Kind extends DocumentKind>(
  kind: Kind,
): Promise<FieldsByKind[Kind] | null> {
  return nullOn(404, api.get<FieldsByKind[Kind]>(PATHS[kind]));
}

/** Null when the server refuses to issue one. */
export function fetchPass(kind: DocumentKind): Promise<QrToken | null> {
  return nullOn(403, api.get<QrToken>('/qr-token', { params: { kind } }));
}

/** The photo as a data URI, which can be stored encrypted and drawn with no network. */
export async function fetchPhoto(photoUrl: string): Promise<string> {
  const { data, headers } = await publicApi.get<ArrayBuffer>(photoUrl, {
    baseURL: serverUrl('/'),
    responseType: 'arraybuffer',
  });
  return `data:${String(headers['content-type'])};base64,${base64.encode(new Uint8Array(data))}`;
}
