import type { Page } from '@companion/core/api/common';
import type { Post, PostCard } from '@companion/core/api/feed';
import { and, eq, sql } from 'drizzle-orm';
import { found } from '../editing/found';
import { mapPage, newestFirst } from '../editing/newestFirst';
import { queryRows, type Queryable } from '../platform/database';
import { posts, postTags } from './tables';

const MAX_TAGS_LISTED = 200;

const cardColumns = {
  id: posts.id,
  title: posts.title,
  kind: posts.kind,
  coverUrl: posts.coverUrl,
  tags: posts.tags,
  listedAt: posts.listedAt,
};

export async function listPosts(
  db: Queryable,
  { tag, cursor }: { tag?: string; cursor?: string },
): Promise<Page<PostCard>> {
  const cards = db.select(cardColumns).from(posts);
  const query = tag
    ? newestFirst(postTags.listedAt, postTags.postId, cursor)
    : newestFirst(posts.listedAt, posts.id, cursor);
  const shown = tag
    ? cards
        .innerJoin(postTags, eq(postTags.postId, posts.id))
        .where(and(eq(postTags.tag, tag), query.where))
    : cards.where(and(eq(posts.published, true), query.where));
  const rows = await shown.orderBy(...query.orderBy).limit(query.limit);
  return mapPage(
    query.page(rows, (row) => row.listedAt),
    (row) => ({ ...row, publishedAt: row.listedAt.toISOString() }),
  );
}

export async function readPost(db: Queryable, id: string): Promise<Post> {
  const [row] = await db
    .select()
    .from(posts)
    .where(and(eq(posts.id, id), eq(posts.published, true)));
  const post = found(row);
  return { ...post, publishedAt: post.listedAt.toISOString() };
}

/** Hops along the index from one tag to the next: DISTINCT would read every post's entry. */
export async function listTags(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ tag: string }>(
    db,
    sql`
      with recursive used as (
        select min(tag) as tag from ${postTags}
        union all
        select (select min(tag) from ${postTags} where tag > used.tag) from used where tag is not null
      )
      select tag from used where tag is not null
      order by tag collate "und-x-icu" limit ${MAX_TAGS_LISTED}`,
  );
  return rows.map(({ tag }) => tag);
}
