import type { Page } from '@companion/core/api/common';
import type { Post, PostCard } from '@companion/core/api/feed';
import { api } from './client';

export async function fetchPosts(params: {
  tag?: string;
  cursor?: string;
}): Promise<Page<PostCard>> {
  return (await api.get('/posts', { params })).data;
}

export async function fetchPostTags(): Promise<string[]> {
  return (await api.get<Page<string>>('/posts/tags')).data.items;
}

export async function fetchPost(id: string): Promise<Post> {
  return (await api.get(`/posts/${encodeURIComponent(id)}`)).data;
}
