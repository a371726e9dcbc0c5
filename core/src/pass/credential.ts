import { encode } from 'cborg';
import { asBytes, asMap, asText, asTuple, asUnsigned, readCbor } from './cbor';
import {
  CREDENTIAL_LIFE_SECONDS,
  DOCUMENT_KINDS,
  KEY_ID_BYTES,
  PASS_ID_BYTES,
  PHOTO_HASH_BYTES,
  PUBLIC_KEY_BYTES,
  SIGNATURE_BYTES,
  type Claims,
} from './types';

// Map keys and values from COSE (RFC 9052), CWT (RFC 8392) and RFC 8747. `holder` is our own.
const HEADER = { algorithm: 1, keyId: 4 };
const CLAIM = { expiresAt: 4, issuedAt: 6, passId: 7, confirmation: 8, holder: -65537 };
const CONFIRMATION_KEY = 1;
const KEY = { type: 1, curve: -1, x: -2 };
const EDDSA = -8;
const OCTET_KEY_PAIR = 1;
const ED25519 = 6;

/** A COSE_Sign1 taken apart. Nothing in it is to be believed until the signature is checked. */
export interface Credential {
  keyId: Uint8Array;
  claims: Claims;
  header: Uint8Array;
  payload: Uint8Array;
  signature: Uint8Array;
}

export function writeHeader(keyId: Uint8Array): Uint8Array {
  return encode(
    new Map<number, unknown>([
      [HEADER.algorithm, EDDSA],
      [HEADER.keyId, keyId],
    ]),
  );
}

export function writeClaims(claims: Claims): Uint8Array {
  const { kind, fullName, rankId, photoHash } = claims;
  const deviceKey = new Map<number, unknown>([
    [KEY.type, OCTET_KEY_PAIR],
    [KEY.curve, ED25519],
    [KEY.x, claims.devicePublicKey],
  ]);
  return encode(
    new Map<number, unknown>([
      [CLAIM.expiresAt, claims.expiresAt],
      [CLAIM.issuedAt, claims.issuedAt],
      [CLAIM.passId, claims.passId],
      [CLAIM.confirmation, new Map([[CONFIRMATION_KEY, deviceKey]])],
      [CLAIM.holder, [DOCUMENT_KINDS.indexOf(kind), fullName, rankId, photoHash]],
    ]),
  );
}

export function writeCredential(
  header: Uint8Array,
  payload: Uint8Array,
  signature: Uint8Array,
): Uint8Array {
  return encode([header, new Map(), payload, signature]);
}

/** The bytes that the issuer signs. */
export function issuerMessage(header: Uint8Array, payload: Uint8Array): Uint8Array {
  return encode(['Signature1', header, new Uint8Array(), payload]);
}

/** Throws unless the bytes have a credential's structure. Checks no signature. */
export function readCredential(bytes: Uint8Array): Credential {
  const parts = asTuple(readCbor(bytes), 4);
  const header = asBytes(parts[0]);
  asMap(parts[1]);
  const payload = asBytes(parts[2]);
  const signature = asBytes(parts[3], SIGNATURE_BYTES);
  return { keyId: readKeyId(header), claims: readClaims(payload), header, payload, signature };
}

function readKeyId(header: Uint8Array): Uint8Array {
  const fields = asMap(readCbor(header));
  if (fields.get(HEADER.algorithm) !== EDDSA) throw new TypeError('Expected EdDSA');
  return asBytes(fields.get(HEADER.keyId), KEY_ID_BYTES);
}

function readDeviceKey(confirmation: unknown): Uint8Array {
  const key = asMap(asMap(confirmation).get(CONFIRMATION_KEY));
  if (key.get(KEY.type) !== OCTET_KEY_PAIR || key.get(KEY.curve) !== ED25519) {
    throw new TypeError('Expected an Ed25519 key');
  }
  return asBytes(key.get(KEY.x), PUBLIC_KEY_BYTES);
}

function readClaims(payload: Uint8Array): Claims {
  const fields = asMap(readCbor(payload));
  const issuedAt = asUnsigned(fields.get(CLAIM.issuedAt));
  const expiresAt = asUnsigned(fields.get(CLAIM.expiresAt));
  if (expiresAt - issuedAt > CREDENTIAL_LIFE_SECONDS) throw new RangeError('Lives over 72 hours');
  const [kindNumber, fullName, rankId, photoHash] = asTuple(fields.get(CLAIM.holder), 4);
  const kind = DOCUMENT_KINDS[asUnsigned(kindNumber)];
  if (!kind) throw new RangeError('Unknown kind of document');
  return {
    issuedAt,
    expiresAt,
    passId: asBytes(fields.get(CLAIM.passId), PASS_ID_BYTES),
    devicePublicKey: readDeviceKey(fields.get(CLAIM.confirmation)),
    kind,
    fullName: asText(fullName),
    rankId: asUnsigned(rankId),
    photoHash: photoHash === null ? null : asBytes(photoHash, PHOTO_HASH_BYTES),
  };
}
