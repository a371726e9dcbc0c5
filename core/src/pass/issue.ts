import { issuerMessage, writeClaims, writeCredential, writeHeader } from './credential';
import type { Claims, Sign } from './types';

/** The server's half of a pass: a signed statement that names the holder and their phone's key. */
export async function issueCredential(
  claims: Claims,
  issuer: { keyId: Uint8Array; sign: Sign },
): Promise<Uint8Array> {
  const header = writeHeader(issuer.keyId);
  const payload = writeClaims(claims);
  return writeCredential(header, payload, await issuer.sign(issuerMessage(header, payload)));
}
