import type { Post, PostCard } from '@companion/core/api/feed';
import { fetchPost, fetchPosts, fetchPostTags } from '@/lib/api/feed';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { useContent, useContentList, type ContentList } from './contentQuery';

const postKeys = {
  list: (tag?: string) => ['posts', 'list', { tag }],
  tags: ['posts', 'tags'],
  one: (id: string) => ['posts', 'one', id],
};

export function usePosts(tag?: string): ContentList<PostCard> {
  return useContentList(postKeys.list(tag), (cursor) => fetchPosts({ tag, cursor }));
}

export function usePostTags(): PageQuery<string[]> {
  return useContent(postKeys.tags, fetchPostTags);
}

export function usePost(id: string): PageQuery<Post> {
  return useContent(postKeys.one(id), () => fetchPost(id));
}
