import type { UploadedPhoto } from '@companion/core/api/people';
import { and, eq, notExists, sql } from 'drizzle-orm';
import type { Api, Caller } from '../platform/api';
import type { Database, Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import { preparePhoto, type Photo } from '../records/portraits';
import { users } from '../records/tables';
import { knownTo } from './access';
import { refuse } from './refuse';
import { AWAITING, personChanges, uploadedPhotos, type ChangeRow } from './tables';

export const PROPOSES_UPLOAD = sql`(${personChanges.change} ->> 'photo')::uuid = ${uploadedPhotos.id}`;

/** Crops a picture as an import would, and keeps it in place of the caller's unproposed ones. */
export async function uploadPhoto(
  api: Api,
  db: Database,
  caller: Caller,
  personId: string,
  picture: Buffer,
): Promise<UploadedPhoto> {
  const [person] = await db.select({ id: users.id }).from(users).where(knownTo(caller, personId));
  if (!person) throw notFound();
  if (person.id === caller.userId) throw refuse('ownRecord');
  const { faces, ...photo } = await api.offload(preparePhoto, picture).catch((error: Error) => {
    throw error.name === 'BadPhoto' ? refuse('badPhoto') : error;
  });

  const id = crypto.randomUUID();
  const proposals = db
    .select()
    .from(personChanges)
    .where(and(eq(personChanges.proposerId, caller.userId), AWAITING, PROPOSES_UPLOAD));
  const own = eq(uploadedPhotos.uploaderId, caller.userId);
  await db.delete(uploadedPhotos).where(and(own, notExists(proposals)));
  await db.insert(uploadedPhotos).values({ id, personId, uploaderId: caller.userId, ...photo });
  return { id, faces, portrait: photo.portrait.toString('base64') };
}

export async function readUpload(
  tx: Queryable,
  id: string,
  { personId, proposerId }: Pick<ChangeRow, 'personId' | 'proposerId'>,
): Promise<Photo> {
  const [upload] = await tx.select().from(uploadedPhotos).where(eq(uploadedPhotos.id, id));
  if (upload?.personId !== personId || upload.uploaderId !== proposerId) throw refuse('photoGone');
  const { image, portrait, hash } = upload;
  return { image, portrait, hash };
}
