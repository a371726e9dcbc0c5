import type { SampleCodes, SampleName } from '@companion/core/api/checkpoint';
import type { VerifyReply } from '@companion/core/api/documents';
import { heldAccessToken } from './bearer';
import { publicApi } from './client';

/** A sign-in only earns a flood limit of its own, so its token goes as it is, and is never renewed. */
export async function askServerVerdict(code: string): Promise<VerifyReply> {
  const token = heldAccessToken();
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return (await publicApi.post<VerifyReply>('/qr-verify', { code }, { headers })).data;
}

export async function fetchSample(sample: SampleName): Promise<SampleCodes> {
  return (await publicApi.post<SampleCodes>('/demo/samples', { sample })).data;
}
