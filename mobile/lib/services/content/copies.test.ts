import { phone, signInAs, startApp } from '../testing/phone';
import type { PostCard } from '@companion/core/api/feed';
import { cursorPaging, itemsOf } from '@/lib/utils/paging';

const settle = () => jest.advanceTimersByTimeAsync(5000);

/** A capital letter names a post that has the tag. */
const post = (id: string): PostCard => ({
  id,
  title: id,
  kind: 'article',
  coverUrl: null,
  tags: id < 'a' ? ['law'] : [],
  publishedAt: '2027-01-01T00:00:00.000Z',
});

async function launch() {
  await settle();
  const { queryClient, api } = await startApp();
  await settle();
  const copies = jest.requireActual<typeof import('./copies')>('./copies');
  const { listKey, itemKey } = jest.requireActual<typeof import('./section')>('./section');
  const { POSTS } = jest.requireActual<typeof import('./posts')>('./posts');
  const always = { meta: { persist: true }, staleTime: 0 };
  const get = async () => (await api.get('/posts')).data;
  return {
    change: (id: string, title: string) => copies.noteChange(POSTS, { id, title }),
    fetchList(
      ids: string,
      { tag, nextCursor = null }: { tag?: string; nextCursor?: string | null },
    ) {
      const page = async () => ({ items: [...ids].map(post), nextCursor });
      return queryClient.fetchInfiniteQuery({
        ...always,
        ...cursorPaging,
        queryKey: listKey(POSTS, { tag }),
        queryFn: () => copies.learnPage(POSTS, { filter: { tag }, cursor: undefined }, page),
      });
    },
    open: (id: string) =>
      queryClient.fetchQuery({
        ...always,
        queryKey: itemKey(POSTS, id),
        queryFn: () => copies.learnItem(POSTS, id, get),
      }),
    list: (tag?: string) => itemsOf<PostCard>(queryClient.getQueryData(listKey(POSTS, { tag }))),
    listedAt: () => queryClient.getQueryState(listKey(POSTS, {}))?.dataUpdatedAt,
    single: (id: string) => queryClient.getQueryData(itemKey(POSTS, id)),
  };
}

const idsOf = (posts: PostCard[]) => posts.map(({ id }) => id).join('');

let app: Awaited<ReturnType<typeof launch>>;

beforeEach(async () => {
  await signInAs(await startApp(), 'anna');
  app = await launch();
  await app.fetchList('AbCdE', { nextCursor: 'more' });
  await app.fetchList('ACEG', { tag: 'law' });
  phone.answer = () => ({ status: 200, data: { ...post('C'), body: 'Text' } });
  await app.open('C');
});

test('a correction reaches every list, which gets no newer and no larger', async () => {
  const listedAt = app.listedAt();
  await settle();
  const corrected = { ...post('C'), title: 'Corrected' };
  phone.answer = () => ({ status: 200, data: { ...corrected, body: 'Text' } });
  await app.open('C');

  app = await launch();
  expect([app.list()[2], app.list('law')[1]]).toEqual([corrected, corrected]);
  expect(app.listedAt()).toBe(listedAt);
});

test('an item that the server no longer has leaves every list', async () => {
  phone.answer = () => ({ status: 404 });
  await expect(app.open('C')).rejects.toThrow();
  app = await launch();
  expect([idsOf(app.list()), idsOf(app.list('law'))]).toEqual(['AbdE', 'AEG']);
  expect(app.single('C')).toBeUndefined();
});

test('so does one that is missing from its place on a page, but not one pushed off its end', async () => {
  await app.fetchList('xyAbd', { nextCursor: 'more' });
  app = await launch();
  expect(idsOf(app.list('law'))).toBe('AEG');
  expect(app.single('C')).toBeUndefined();
});

test('a filtered list tells nothing of the items outside it', async () => {
  await app.fetchList('AEG', { tag: 'law' });
  expect(idsOf((await launch()).list())).toBe('AbdE');
});

test('a reply from before a change does not undo it', async () => {
  phone.answer = () => {
    app.change('C', 'Changed');
    phone.answer = () => Promise.reject(new Error('The signal is gone'));
    return { status: 200, data: post('C') };
  };
  await expect(app.open('C')).rejects.toThrow();
  expect([app.single('C'), app.list()[2]]).toMatchObject(Array(2).fill({ title: 'Changed' }));
});
