import { idParams, pageOf } from '@companion/core/api/common';
import { post, postCard, postsQuery, postTag } from '@companion/core/api/feed';
import { editorRoutes } from '../editing/editorRoutes';
import type { Api } from '../platform/api';
import { wholeList } from '../platform/paging';
import type { Services } from '../platform/services';
import { editablePosts } from './editing';
import { listPosts, listTags, readPost } from './posts';

const config = { access: 'member' } as const;
const tags = ['Feed'];

export function feedRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get(
    '/posts',
    {
      config,
      schema: {
        summary: 'Published posts, newest first',
        tags,
        querystring: postsQuery,
        response: { 200: pageOf(postCard) },
      },
    },
    ({ query }) => listPosts(db, query),
  );

  api.get(
    '/posts/tags',
    {
      config,
      schema: { summary: 'The tags of published posts', tags, response: { 200: pageOf(postTag) } },
    },
    async () => wholeList(await listTags(db)),
  );

  api.get(
    '/posts/:id',
    { config, schema: { summary: 'One post', tags, params: idParams, response: { 200: post } } },
    ({ params }) => readPost(db, params.id),
  );

  editorRoutes(api, services, editablePosts);
}
