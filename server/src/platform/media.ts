import { and, eq, like } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from './database';
import { ApiError } from './errors';
import { media } from './tables';

const MAX_IMAGE_PIXELS = 64_000_000;
const STORED_IMAGE_SIDE = 1280;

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

/** Stores an image upright, scaled down and without its metadata, and gives its id. */
export async function storeImage(db: Queryable, image: Buffer): Promise<string> {
  return storeMedia(db, 'image/webp', await redraw(image));
}

/** Deletes the stored image behind a link. Any other link is left alone. */
export async function dropImage(db: Queryable, url: string): Promise<void> {
  const { data: id } = z.guid().safeParse(url.replace(mediaUrl(''), ''));
  if (id) await db.delete(media).where(and(eq(media.id, id), like(media.contentType, 'image/%')));
}

async function redraw(image: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const picture = sharp(image, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true });
    // A drawing's filters can cost minutes to render, whatever its size.
    if ((await picture.metadata()).format === 'svg') throw new Error('not a photograph');
    return await picture
      .resize(STORED_IMAGE_SIDE, STORED_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    throw new ApiError(400, 'badImage', {
      uk: 'Потрібне зображення JPEG, PNG або WebP до 64 мегапікселів',
      en: 'Send a JPEG, PNG or WebP image of up to 64 megapixels',
    });
  }
}
