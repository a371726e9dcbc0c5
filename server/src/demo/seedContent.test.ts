import type { Offer } from '@companion/core/api/benefits';
import type { PostCard } from '@companion/core/api/feed';
import type { HitStat } from '@companion/core/api/statistics';
import type { Survey } from '@companion/core/api/surveys';
import type { CourseCard } from '@companion/core/api/training';
import { OFFER_CATEGORIES } from '@companion/core/benefits/offers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../testing/testServer';

describe('the demo’s content, as a member sees it', () => {
  let server: TestServer;
  let member: Awaited<ReturnType<TestServer['signIn']>>;
  const read = async (path: string) => (await member.get(path)).body;
  const list = async <Item>(path: string): Promise<Item[]> => (await read(path)).items;

  beforeAll(async () => {
    server = await startTestServer({ seed: 'demo' });
    member = await server.signIn('member@example.org');
  });
  afterAll(() => server.close());

  it('has sample posts whose covers and video are served', async () => {
    const posts = await list<PostCard>('/posts');
    const { videoUrl } = await read(`/posts/${posts.find(({ kind }) => kind === 'video')!.id}`);
    const typeAt = async (path: string | null) =>
      (await fetch(server.url + path, { method: 'HEAD' })).headers.get('content-type');

    expect(posts.length).toBeGreaterThan(5);
    for (const { tags, coverUrl } of posts) {
      expect(tags).toContain('зразок');
      expect(await typeAt(coverUrl)).toBe('image/webp');
    }
    expect(await typeAt(videoUrl)).toBe('video/mp4');
  });

  it('has six courses, the first with a test of ten questions', async () => {
    const courses = await list<CourseCard>('/courses');

    expect(courses).toHaveLength(6);
    expect((await read(`/courses/${courses[0]!.id}`)).questions).toHaveLength(10);
  });

  it('has a survey to answer, and a closed one with results', async () => {
    const [open, closed] = await list<Survey>('/surveys');

    expect(open).toMatchObject({ status: 'open', answered: false });
    expect(closed).toMatchObject({ status: 'closed', hasResults: true });
    expect((await read(`/surveys/${closed!.id}/results`)).questions[0].counts).toEqual([4, 2, 1]);
  });

  it('has an offer in every category', async () => {
    const offers = await list<Offer>('/offers');

    expect(offers.map(({ category }) => category)).toEqual(OFFER_CATEGORIES);
  });

  it('has figures for each of the 30 days up to today', async () => {
    const dates = [...new Set((await list<HitStat>('/statistics')).map(({ date }) => date))];

    expect(dates).toHaveLength(30);
    expect(dates.at(-1)).toBe('2027-01-06');
  });
});
