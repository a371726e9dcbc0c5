/** A kind's index is its number in the credential. */
export const DOCUMENT_KINDS = ['document', 'defenderId'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const VERDICTS = ['valid', 'invalid', 'expired'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const REASONS = [
  'notOurs',
  'malformed',
  'unknownKey',
  'badSignature',
  'withdrawn',
  'clockWrong',
  'passExpired',
  'staleCode',
] as const;
export type Reason = (typeof REASONS)[number];

export const CREDENTIAL_LIFE_SECONDS = 72 * 3600;
export const CLOCK_TOLERANCE_SECONDS = 120;
export const KEY_ID_BYTES = 4;
export const PASS_ID_BYTES = 6;
export const PHOTO_HASH_BYTES = 16;
export const PUBLIC_KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const MAX_PORTRAIT_BYTES = 900;

/** What the issuer signs. Times are Unix seconds. */
export interface Claims {
  issuedAt: number;
  expiresAt: number;
  passId: Uint8Array;
  devicePublicKey: Uint8Array;
  kind: DocumentKind;
  fullName: string;
  rankId: number;
  photoHash: Uint8Array | null;
}

/** The trust list as `GET /api/trust` sends it. */
export interface TrustList {
  issuedAt: string;
  keys: { id: string; publicKey: string }[];
  withdrawn: string;
}

export type Sign = (message: Uint8Array) => Uint8Array | Promise<Uint8Array>;

export type Verify = (
  signature: Uint8Array,
  message: Uint8Array,
  publicKey: Uint8Array,
) => boolean | Promise<boolean>;
