import { z } from 'zod';
import { MAX_SCAN_LENGTH } from '../pass/scannedText';
import { DOCUMENT_KINDS, REASONS, VERDICTS } from '../pass/types';
import { textField } from '../text/field';
import { isoDate, isoTime } from './common';

export const DOCUMENT_STATUSES = ['valid', 'suspended', 'revoked'] as const;
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number];

const holderFields = {
  userId: z.string(),
  fullName: z.string(),
  rankId: z.int(),
  serviceNumber: z.string(),
  /** A path on the server. It needs no token, and lasts a few minutes. */
  photoUrl: z.string().nullable(),
  photoCode: z.string().nullable(),
  syncedAt: isoTime,
};

export const militaryDocument = z.object({
  ...holderFields,
  /** In the caller's language. */
  rank: z.string(),
  unitName: z.string(),
  unitCode: z.string(),
  position: z.string().nullable(),
  birthDate: isoDate,
  issuer: z.string(),
  status: z.enum(DOCUMENT_STATUSES),
  issuedAt: isoTime,
});
export type MilitaryDocument = z.infer<typeof militaryDocument>;

export const defenderId = z.object({
  ...holderFields,
  number: z.string(),
  validUntil: isoDate,
  status: z.enum(['valid', 'expired', 'revoked']),
  /** Suspension concerns the person: the ID stays valid, but shows no code. */
  holderSuspended: z.boolean(),
});
export type DefenderId = z.infer<typeof defenderId>;

export const qrTokenQuery = z.object({ kind: z.enum(DOCUMENT_KINDS) });

export const qrToken = z.object({
  docKind: z.enum(DOCUMENT_KINDS),
  userId: z.string(),
  issuedAt: isoTime,
  expiresAt: isoTime,
  credential: z.string(),
});
export type QrToken = z.infer<typeof qrToken>;

export const trustList = z.object({
  issuedAt: isoTime,
  keys: z.array(z.object({ id: z.string(), publicKey: z.string() })),
  withdrawn: z.string(),
});

export const verifyRequest = z.object({ code: textField(MAX_SCAN_LENGTH) });

export const verifyReply = z.object({
  verdict: z.enum(VERDICTS),
  reason: z.enum(REASONS).nullable(),
  holder: z
    .object({
      kind: z.enum(DOCUMENT_KINDS),
      fullName: z.string(),
      rankId: z.int(),
      photoUrl: z.string().nullable(),
    })
    .nullable(),
});
export type VerifyReply = z.infer<typeof verifyReply>;
