import type { PostCard } from '@companion/core/api/feed';
import type { Section } from './section';

export const POSTS: Section<PostCard, { tag?: string }> = {
  name: 'posts',
  belongs: ({ tags }, { tag }) => !tag || tags.includes(tag),
};
