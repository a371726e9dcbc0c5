import { expect, it } from 'vitest';
import { readAll, setUpContentServer, titlesAt } from '../editing/testing/contentServer';
import { mediaUrl, storeMedia } from '../platform/media';

const scene = setUpContentServer();
const feed = (query = '') => titlesAt(scene.member, `/posts${query}`);
const underTag = (tag: string) => feed(`?tag=${encodeURIComponent(tag)}`);

it('shows a post as it was written, with its author and date', async () => {
  const { published: _, ...saved } = await scene.create('posts', { body: '<b>a</b> & *b*' });
  expect((await scene.member.get(`/posts/${saved.id}`)).body).toEqual({
    ...saved,
    authorId: (await scene.server.recordOf('editor@example.org')).id,
    publishedAt: scene.server.clock.now().toISOString(),
  });
});

it('pages newest first, with and without a tag', async () => {
  const titles = Array.from({ length: 45 }, (_, at) => String(at));
  for (const title of titles) {
    await scene.create('posts', { title, tags: Number(title) % 2 ? [] : ['Парні', 'парні'] });
  }
  titles.reverse();
  expect(await feed()).toEqual(titles);
  expect(await underTag('ПАРНІ')).toEqual(titles.filter((title) => Number(title) % 2 === 0));
});

it('hides a draft and its tags, and puts it on top once published', async () => {
  const draft = await scene.create('posts', { title: 'draft', tags: ['їжа'], published: false });
  await scene.create('posts', { title: 'public', tags: ['явка', 'житло'] });
  expect(await feed()).toEqual(['public']);
  expect(await underTag('їжа')).toEqual([]);
  expect(await readAll(scene.member, '/posts/tags')).toEqual(['житло', 'явка']);
  expect((await scene.member.get(`/posts/${draft.id}`)).status).toBe(404);

  scene.server.clock.advance(1000);
  await scene.editor.put(`/editor/posts/${draft.id}`, { ...draft, published: true });
  expect(await feed()).toEqual(['draft', 'public']);
  expect(await readAll(scene.member, '/posts/tags')).toEqual(['житло', 'їжа', 'явка']);
});

it('keeps a corrected post in its place, under its new tags', async () => {
  const first = await scene.create('posts', { title: 'first', tags: ['old'] });
  await scene.create('posts', { title: 'second', tags: ['new'] });
  scene.server.clock.advance(1000);
  await scene.editor.put(`/editor/posts/${first.id}`, { ...first, tags: ['new'] });
  expect(await underTag('new')).toEqual(['second', 'first']);
  expect(await underTag('old')).toEqual([]);
});

it('drops a deleted post from the feed and the tags', async () => {
  const { id } = await scene.create('posts');
  await scene.editor.delete(`/editor/posts/${id}`);
  expect(await feed()).toEqual([]);
  expect(await readAll(scene.member, '/posts/tags')).toEqual([]);
});

it('stops serving a cover once no post has it', async () => {
  const upload = async () =>
    mediaUrl(await storeMedia(scene.server.db, 'image/webp', Buffer.from('picture')));
  const [shared, replacement] = [await upload(), await upload()];
  const served = () =>
    Promise.all([shared, replacement].map(async (url) => (await fetch(scene.server.url + url)).ok));
  const first = await scene.create('posts', { coverUrl: shared });
  const second = await scene.create('posts', { coverUrl: shared });

  await scene.editor.delete(`/editor/posts/${first.id}`);
  expect(await served()).toEqual([true, true]);
  await scene.editor.put(`/editor/posts/${second.id}`, { ...second, coverUrl: replacement });
  expect(await served()).toEqual([false, true]);
  await scene.editor.delete(`/editor/posts/${second.id}`);
  expect(await served()).toEqual([false, false]);
});
