import { z } from 'zod';
import { cursorQuery, filter, isoTime } from './common';
import { fault, markdown, optionalMediaLink, requiredText, title } from './editing';

export const POST_KINDS = ['article', 'video'] as const;

const tag = requiredText(40).toLowerCase();

export const postsQuery = cursorQuery.extend({ tag: filter(tag) });

/** `GET /posts?tag=&cursor=`: a page of these, newest first. */
export const postCard = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(POST_KINDS),
  /** An HTTPS link or a path on the server; so is `videoUrl`. */
  coverUrl: z.string().nullable(),
  tags: z.array(z.string()),
  publishedAt: isoTime,
});
export type PostCard = z.infer<typeof postCard>;

/** `GET /posts/{id}` */
export const post = postCard.extend({
  /** Markdown as the editor typed it: whoever draws it sanitises it. */
  body: z.string(),
  videoUrl: z.string().nullable(),
  authorId: z.string(),
});
export type Post = z.infer<typeof post>;

/** `GET /posts/tags`: one page of the published posts' tags, in alphabetical order. */
export const postTag = z.string();

/** `/editor/posts` */
export const postInput = z
  .object({
    title,
    body: markdown,
    kind: z.enum(POST_KINDS),
    videoUrl: optionalMediaLink,
    coverUrl: optionalMediaLink,
    tags: z
      .array(tag)
      .max(8)
      .overwrite((tags) => [...new Set(tags)]),
    published: z.boolean(),
  })
  .refine(({ kind, videoUrl }) => kind !== 'video' || !!videoUrl, fault('videoNeeded', 'videoUrl'));
export type PostInput = z.infer<typeof postInput>;

export const postRow = z.object({
  id: z.string(),
  title: z.string(),
  kind: z.enum(POST_KINDS),
  published: z.boolean(),
  publishedAt: isoTime.nullable(),
});
export type PostRow = z.infer<typeof postRow>;
