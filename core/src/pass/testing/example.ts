import { base64urlnopad } from '@scure/base';
import { issueCredential } from '../issue';
import { noblePublicKey, nobleSigner } from '../nobleSignatures';
import { presentCode } from '../present';
import { keyIdOf, openTrustList } from '../trust';
import type { Claims } from '../types';
import vectors from './vectors.json';

export { vectors };

const { example } = vectors;

export const issuerSeed = base64urlnopad.decode(example.issuerSeed);
export const deviceSeed = base64urlnopad.decode(example.deviceSeed);
export const issuer = { keyId: keyIdOf(noblePublicKey(issuerSeed)), sign: nobleSigner(issuerSeed) };
export const signAsDevice = nobleSigner(deviceSeed);
export const exampleTrust = openTrustList(vectors.trust);
/** Half a minute into the example code's minute. */
export const shownAt = new Date(example.minute * 60_000 + 30_000);

export const exampleClaims: Claims = {
  issuedAt: example.issuedAt,
  expiresAt: example.expiresAt,
  passId: base64urlnopad.decode(example.passId),
  devicePublicKey: noblePublicKey(deviceSeed),
  kind: 'document',
  fullName: example.fullName,
  rankId: example.rankId,
  photoHash: base64urlnopad.decode(example.photoHash),
};

/** The example holder's code with some claims changed, signed with the vectors' keys. */
export async function exampleCode(changes: Partial<Claims> = {}, at = shownAt): Promise<string> {
  const credential = await issueCredential({ ...exampleClaims, ...changes }, issuer);
  return presentCode(credential, at, signAsDevice);
}
