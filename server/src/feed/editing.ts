import type { Saved } from '@companion/core/api/editing';
import { postInput, postRow, type PostInput } from '@companion/core/api/feed';
import { eq } from 'drizzle-orm';
import type { Edit, Editable } from '../editing/editable';
import { mapPage, newestFirst } from '../editing/newestFirst';
import type { Queryable } from '../platform/database';
import { dropUnusedCover, holdCover } from './covers';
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

  async replace(tx, id, input, { now }) {
    const [before] = await tx.select().from(posts).where(eq(posts.id, id));
    if (!before) return undefined;
    await holdCover(tx, input);
    const isNews = input.published && !before.published && !before.wasHidden;
    const listedAt = isNews ? now : before.listedAt;
    const wasHidden = before.wasHidden || (before.published && !input.published);
    await tx
      .update(posts)
      .set({ ...input, listedAt, wasHidden })
      .where(eq(posts.id, id));
    await tx.delete(postTags).where(eq(postTags.postId, id));
    await listUnderTags(tx, id, input, listedAt);
    if (before.coverUrl !== input.coverUrl) await dropUnusedCover(tx, before);
    return { ...input, id };
  },
};

export async function createPost(
  db: Queryable,
  input: PostInput,
  { editorId, now, id = crypto.randomUUID() }: Edit,
): Promise<Saved<PostInput>> {
  const post = { ...input, id };
  await db.transaction(async (tx) => {
    await holdCover(tx, input);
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
