import { defenderId, militaryDocument, qrToken } from '@companion/core/api/documents';
import type { DocumentKind } from '@companion/core/pass/types';
import { z } from 'zod';
import type { Held } from './documents';
import { declareStored, type Stored } from './storage/declare';

type StoredDocument = Stored<{ held: Held | null }, 'signIn'>;

function declareDocument(kind: DocumentKind, fields: z.ZodType<Held['fields']>): StoredDocument {
  const held = z.object({ fields, pass: qrToken.nullable(), photo: z.string().nullable() });
  return declareStored({
    name: `held:${kind}`,
    owner: 'signIn',
    schema: z.object({ held: held.nullable() }),
    version: 1,
  });
}

export const storedDocuments: Record<DocumentKind, StoredDocument> = {
  document: declareDocument('document', militaryDocument),
  defenderId: declareDocument('defenderId', defenderId),
};
