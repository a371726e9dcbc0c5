import { kyivDate } from '@companion/core/time/kyiv';
import { expect, it } from 'vitest';
import { readAll, refused, setUpContentServer } from '../editing/testing/contentServer';
import { saveFigures } from './figures';

const scene = setUpContentServer();

const daysAgo = (days: number) =>
  new Date(Date.parse(kyivDate(scene.server.clock.now())) - days * 86_400_000)
    .toISOString()
    .slice(0, 10);

/** A figure a day for each category, oldest first. */
async function saveDays(oldest: number, newest: number, categories = ['tank']) {
  const figures = Array.from({ length: oldest - newest + 1 }, (_, count) =>
    categories.map((category) => ({ date: daysAgo(oldest - count), category, count })),
  ).flat();
  await saveFigures(scene.server.db, figures);
  return figures;
}

it('is empty with no figures', async () => {
  expect(await readAll(scene.member, '/statistics')).toEqual([]);
});

it('takes a blank date, or any other blank filter, for none', async () => {
  const figures = await saveDays(1, 0);
  expect((await scene.member.get('/statistics?from=&to=')).body.items).toEqual(figures);
  for (const name of ['posts', 'offers', 'surveys', 'courses'] as const) {
    await scene.create(name);
    const { body } = await scene.member.get(`/${name}?tag=&category=&status=&scope=&cursor=`);
    expect(body.items, name).toHaveLength(1);
  }
});

it('includes both dates, and pages a long range', async () => {
  const figures = await saveDays(500, 0, ['drone', 'personnel', 'tank']);
  const path = `/statistics?from=${daysAgo(499)}&to=${daysAgo(1)}`;
  expect(await readAll(scene.member, path)).toEqual(figures.slice(3, -3));
});

it('gives by default the 30 days up to the latest figure that is not in the future', async () => {
  const figures = await saveDays(100, 50);
  await saveDays(-2, -2);
  expect(await readAll(scene.member, '/statistics')).toEqual(figures.slice(-30));
});

it('refuses a second figure for one date and category', async () => {
  const tanks = await scene.create('statistics');
  const drones = await scene.create('statistics', { category: 'drone' });
  const exists = refused(409, 'statisticExists');
  expect(await scene.editor.post('/editor/statistics', { ...tanks, id: undefined })).toMatchObject(
    exists,
  );
  expect(await scene.editor.put(`/editor/statistics/${drones.id}`, tanks)).toMatchObject(exists);
});
