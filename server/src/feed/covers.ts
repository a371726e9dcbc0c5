import type { PostInput } from '@companion/core/api/feed';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../platform/database';
import { ApiError } from '../platform/errors';
import { dropImage, mediaUrl } from '../platform/media';
import { media } from '../platform/tables';
import { posts } from './tables';

type Covered = Pick<PostInput, 'coverUrl'>;

const UPLOADS = mediaUrl('');

/** Makes a post that takes an upload and one that lets it go wait for each other. */
async function lockUpload(tx: Queryable, url: string): Promise<boolean> {
  const { data: id } = z.guid().safeParse(url.replace(UPLOADS, ''));
  if (!id) return false;
  const rows = await tx.select({ id: media.id }).from(media).where(eq(media.id, id)).for('update');
  return rows.length > 0;
}

/** Refuses an uploaded cover that no longer exists, and keeps one that does until the commit. */
export async function holdCover(tx: Queryable, { coverUrl }: Covered): Promise<void> {
  if (!coverUrl?.startsWith(UPLOADS) || (await lockUpload(tx, coverUrl))) return;
  throw new ApiError(409, 'coverGone', {
    uk: 'Цієї обкладинки вже немає на сервері. Оберіть її знову або приберіть',
    en: 'This cover is no longer on the server. Choose it again, or remove it',
  });
}

/** A cover's link needs no sign-in, so a picture that was taken down must not stay behind it. */
export async function dropUnusedCover(tx: Queryable, { coverUrl }: Covered): Promise<void> {
  if (!coverUrl || !(await lockUpload(tx, coverUrl))) return;
  const sharing = tx.select({ id: posts.id }).from(posts).where(eq(posts.coverUrl, coverUrl));
  if ((await sharing.limit(1)).length === 0) await dropImage(tx, coverUrl);
}
