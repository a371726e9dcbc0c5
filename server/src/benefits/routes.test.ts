import { endOfKyivDay, kyivDate } from '@companion/core/time/kyiv';
import { expect, it } from 'vitest';
import { readAll, refused, setUpContentServer, titlesAt } from '../editing/testing/contentServer';
import { offerUses } from './tables';

const scene = setUpContentServer();
const claim = (id: string, caller = scene.member) => caller.post(`/offers/${id}/use`);

it('gives each member one code, also to simultaneous requests', async () => {
  const { id } = await scene.create('offers');
  expect(await readAll(scene.member, '/offers')).toMatchObject([{ code: null }]);

  const replies = await Promise.all(Array.from({ length: 6 }, () => claim(id)));
  scene.server.clock.advance(1000);
  const { body: use } = await claim(id);
  expect(use.code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  for (const { body } of replies) expect(body).toEqual(use);
  expect((await scene.member.get(`/offers/${id}`)).body.code).toBe(use.code);

  expect((await scene.other.get(`/offers/${id}`)).body.code).toBeNull();
  expect((await claim(id, scene.other)).body.code).not.toBe(use.code);
});

it("gives the partner's link, and keeps no record of it", async () => {
  const link = 'https://partner.example/знижка?for=you';
  const { id } = await scene.create('offers', { codeMode: 'link', link });
  expect((await claim(id)).body).toMatchObject({ link, code: null });
  expect(await scene.server.db.$count(offerUses)).toBe(0);
});

it('filters by category', async () => {
  await scene.create('offers', { title: 'fuel' });
  await scene.create('offers', { title: 'blood test', category: 'labTests' });
  expect(await titlesAt(scene.member, '/offers?category=labTests')).toEqual(['blood test']);
});

it('hides and refuses an inactive offer, and gives the same code when it is back', async () => {
  const offer = await scene.create('offers');
  const { code } = (await claim(offer.id)).body;
  await scene.editor.put(`/editor/offers/${offer.id}`, { ...offer, active: false });
  expect(await readAll(scene.member, '/offers')).toEqual([]);
  expect((await scene.member.get(`/offers/${offer.id}`)).status).toBe(404);
  expect(await claim(offer.id)).toMatchObject(refused(409, 'offerEnded'));

  await scene.editor.put(`/editor/offers/${offer.id}`, offer);
  expect((await claim(offer.id)).body.code).toBe(code);
});

it('ends an offer at the Kyiv midnight after its last day', async () => {
  const { clock } = scene.server;
  const validUntil = kyivDate(new Date(clock.now().getTime() + 86_400_000));
  const { id } = await scene.create('offers', { validUntil });
  clock.set(new Date(endOfKyivDay(validUntil).getTime() - 1));
  expect((await claim(id)).status).toBe(200);
  clock.advance(1);
  expect(await claim(id)).toMatchObject(refused(409, 'offerEnded'));
  expect(await readAll(scene.member, '/offers')).toEqual([]);
});
