import type { Queryable } from '../platform/database';
import type { Photo } from './portraits';
import { photos } from './tables';

export async function storePhoto(db: Queryable, userId: string, photo: Photo): Promise<void> {
  await db
    .insert(photos)
    .values({ userId, ...photo })
    .onConflictDoUpdate({ target: photos.userId, set: photo });
}
