import type { Post, PostCard } from '@companion/core/api/feed';
import { fetchPost, fetchPosts, fetchPostTags } from '@/lib/api/feed';
import type { PageQuery } from '@/lib/hooks/pageQuery';
import { learnItem } from '@/lib/services/content/copies';
import { POSTS } from '@/lib/services/content/posts';
import { itemKey } from '@/lib/services/content/section';
import { useContent, useItems, type ItemList } from './contentQuery';

export function usePosts(tag?: string): ItemList<PostCard> {
  const posts = useItems(POSTS, { tag }, fetchPosts);
  // Offline they may come from several lists.
  return {
    ...posts,
    data: posts.data?.sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt)),
  };
}

export function usePostTags(): PageQuery<string[]> {
  return useContent(['posts', 'tags'], fetchPostTags);
}

export function usePost(id: string): PageQuery<Post> {
  return useContent(itemKey(POSTS, id), () => learnItem(POSTS, id, () => fetchPost(id)));
}
