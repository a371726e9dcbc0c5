import { POST_KINDS } from '@companion/core/api/feed';
import { boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';
import { users } from '../records/tables';

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    body: text().notNull(),
    kind: text({ enum: POST_KINDS }).notNull(),
    videoUrl: text(),
    coverUrl: text(),
    tags: text().array().notNull(),
    published: boolean().notNull(),
    /** Its place in the feed: when it was written, then when it was first made public. */
    listedAt: instant().notNull(),
    /** It has been public and was then hidden, so showing it again is no news. */
    wasHidden: boolean().notNull().default(false),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (post) => [
    index('posts_by_time').on(post.listedAt, post.id),
    index('posts_by_cover').using('hash', post.coverUrl),
  ],
);

/** The published posts under each tag, in feed order, so that a rare tag costs no scan. */
export const postTags = pgTable(
  'post_tags',
  {
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    tag: text().notNull(),
    listedAt: instant().notNull(),
  },
  (entry) => [
    primaryKey({ name: 'post_tags_key', columns: [entry.postId, entry.tag] }),
    index('post_tags_by_time').on(entry.tag, entry.listedAt, entry.postId),
  ],
);
