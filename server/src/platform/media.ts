import { and, eq, like } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from './database';
import { ApiError } from './errors';
import { redrawImage } from './images';
import { media } from './tables';

export function mediaUrl(id: string): string {
  return `/api/media/${id}`;
}

/** Stores the bytes as they are, and gives their id. */
export async function storeMedia(
  db: Queryable,
  contentType: string,
  content: Buffer,
): Promise<string> {
  const id = crypto.randomUUID();
  await db.insert(media).values({ id, contentType, content });
  return id;
}

/** Stores a photograph redrawn, and gives its id. A request has a worker do the redrawing. */
export async function storeImage(
  db: Queryable,
  image: Buffer,
  redraw = redrawImage,
): Promise<string> {
  const redrawn = await redraw(image);
  if (redrawn) return storeMedia(db, 'image/webp', redrawn);
  throw new ApiError(400, 'badImage', {
    uk: 'Потрібне зображення JPEG, PNG або WebP до 64 мегапікселів',
    en: 'Send a JPEG, PNG or WebP image of up to 64 megapixels',
  });
}

/** Deletes the stored image behind a link. Any other link is left alone. */
export async function dropImage(db: Queryable, url: string): Promise<void> {
  const { data: id } = z.guid().safeParse(url.replace(mediaUrl(''), ''));
  if (id) await db.delete(media).where(and(eq(media.id, id), like(media.contentType, 'image/%')));
}
