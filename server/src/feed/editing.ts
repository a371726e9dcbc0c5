import type { Saved } from '@companion/core/api/editing';
import { postInput, postRow, type PostInput } from '@companion/core/api/feed';
import { eq } from 'drizzle-orm';
import type { Edit, Editable } from '../editing/editorRoutes';
import { mapPage, newestFirst } from '../editing/newestFirst';
import type { Queryable } from '../platform/database';
import { dropImage } from '../platform/media';
import { posts, postTags } from './tables';

export const editablePosts: Editable<PostInput> = {
  name: 'posts',
  table: posts,
  input: postInput,
  row: postRow,
  create: createPost,
  afterDelete: dropUnusedCover,

  async list(db, cursor) {
    const { id, title, kind, published, listedAt } = posts;
    const query = newestFirst(listedAt, id, cursor);
    const rows = await db
      .select({ id, title, kind, published, listedAt })
      .from(posts)
      .where(query.where)
      .orderBy(...query.orderBy)
      .limit(query.limit);
    return mapPage(
      query.page(rows, (row) => row.listedAt),
      (row) => ({ ...row, publishedAt: row.published ? row.listedAt.toISOString() : null }),
    );
  },

  async read(db, id) {
    const [post] = await db.select().from(posts).where(eq(posts.id, id));
    return post;
  },

  replace: (db, id, input, { now }) =>
    db.transaction(async (tx) => {
      const [before] = await tx.select().from(posts).where(eq(posts.id, id)).for('update');
      if (!before) return undefined;
      // A correction keeps the post's date; publishing a draft puts it at the top.
      const listedAt = input.published && !before.published ? now : before.listedAt;
      await tx
        .update(posts)
        .set({ ...input, listedAt })
        .where(eq(posts.id, id));
      await tx.delete(postTags).where(eq(postTags.postId, id));
      await listUnderTags(tx, id, input, listedAt);
      if (before.coverUrl !== input.coverUrl) await dropUnusedCover(tx, before);
      return { ...input, id };
    }),
};

export async function createPost(
  db: Queryable,
  input: PostInput,
  { editorId, now, id = crypto.randomUUID() }: Edit,
): Promise<Saved<PostInput>> {
  const post = { ...input, id };
  await db.transaction(async (tx) => {
    await tx.insert(posts).values({ ...post, listedAt: now, authorId: editorId });
    await listUnderTags(tx, post.id, input, now);
  });
  return post;
}

async function listUnderTags(
  tx: Queryable,
  postId: string,
  { published, tags }: PostInput,
  listedAt: Date,
): Promise<void> {
  if (!published || tags.length === 0) return;
  await tx.insert(postTags).values(tags.map((tag) => ({ postId, tag, listedAt })));
}

/** A cover's link needs no sign-in, so a picture that was taken down must not stay behind it. */
async function dropUnusedCover(
  tx: Queryable,
  { coverUrl }: Pick<PostInput, 'coverUrl'>,
): Promise<void> {
  if (!coverUrl) return;
  const sharing = tx.select({ id: posts.id }).from(posts).where(eq(posts.coverUrl, coverUrl));
  if ((await sharing.limit(1)).length === 0) await dropImage(tx, coverUrl);
}
