import { z } from 'zod';
import { DIGEST_LENGTH } from '../sync/digest';
import { textField } from '../text/field';
import { refreshRequest, signInNotice, tokenPair, user } from './account';
import { isoTime } from './common';
import { defenderId, militaryDocument, qrToken } from './documents';
import { contractTerm, report } from './reports';

export const MAX_KNOWN_PARTS = 200;

export const syncRequest = refreshRequest.extend({
  /** The `digestOf` each part that the phone already has. */
  known: z.array(textField(DIGEST_LENGTH)).max(MAX_KNOWN_PARTS).default([]),
  /** Asks for `photoUrl` though the photo code is known. */
  lacksPhoto: z.boolean().optional(),
  /** The `number` of the last sign-in that the phone was told of. */
  seenSignIn: z.int32().min(0).optional(),
});
export type SyncRequest = z.infer<typeof syncRequest>;

/** A part that the phone has comes back as its digest. */
const orDigest = <Part extends z.ZodType>(part: Part) => z.union([z.string(), part]);

const SENT_APART = { photoUrl: true, photoCode: true, syncedAt: true } as const;
export const documentPart = militaryDocument.omit(SENT_APART);
export const defenderIdPart = defenderId.omit(SENT_APART);

export const syncReply = z.object({
  /** Null for a document that is not held or not valid. */
  passes: z.object({ document: qrToken.nullable(), defenderId: qrToken.nullable() }),
  tokens: tokenPair,
  syncedAt: isoTime,
  profile: orDigest(user),
  document: orDigest(documentPart).nullable(),
  defenderId: orDigest(defenderIdPart).nullable(),
  face: orDigest(z.object({ photoCode: z.string() })).nullable(),
  photoUrl: z.string().nullable(),
  reports: z.array(orDigest(report)),
  terms: z.array(orDigest(contractTerm)),
  /** The member's later sign-ins on other devices, oldest first. */
  signIns: z.array(signInNotice),
});
export type SyncReply = z.infer<typeof syncReply>;
