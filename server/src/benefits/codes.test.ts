import { expect, it } from 'vitest';
import { readAll, setUpContentServer } from '../editing/testing/contentServer';
import { readableCode } from '../editing/readableCode';
import { users } from '../records/tables';
import type { Member } from '../testing/client';
import { CODES_PER_BATCH } from './codesFile';
import { offerUses } from './tables';

const scene = setUpContentServer();

const take = async (member: Member, id: string): Promise<string> =>
  (await member.post(`/offers/${id}/use`)).body.code;

async function linesOfFile(id: string): Promise<string[]> {
  const { headers, body } = await scene.editor.get(`/editor/offers/${id}/codes`);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  return body.toString().trimEnd().split('\r\n');
}

it('lists all of a member’s codes, past the first page, and nobody else’s', async () => {
  const codes = [];
  for (let at = 0; at < 23; at++) {
    codes.unshift(await take(scene.member, (await scene.create('offers')).id));
  }
  await take(scene.other, (await scene.create('offers')).id);
  for (const change of [{ active: false }, { codeMode: 'link', link: 'https://example.org' }]) {
    const offer = await scene.create('offers');
    await take(scene.member, offer.id);
    await scene.editor.put(`/editor/offers/${offer.id}`, { ...offer, ...change });
  }
  const mine = await readAll(scene.member, '/offers?scope=mine');
  expect(mine.map(({ code }) => code)).toEqual(codes);
});

it('gives editors alone the number of an offer’s codes, and a file of nothing but them', async () => {
  const { id } = await scene.create('offers');
  expect(await linesOfFile(id)).toEqual(['code']);
  const codes = [await take(scene.member, id), await take(scene.other, id)];
  await take(scene.member, (await scene.create('offers')).id);

  expect((await scene.editor.get(`/editor/offers/${id}/count`)).body).toEqual({ count: 2 });
  expect(await linesOfFile(id)).toEqual(['code', ...codes.sort()]);
  for (const part of ['codes', 'count']) {
    expect((await scene.other.get(`/editor/offers/${id}/${part}`)).status).toBe(403);
    const unknown = `/editor/offers/${crypto.randomUUID()}/${part}`;
    expect((await scene.editor.get(unknown)).status).toBe(404);
  }
});

it('a file longer than a batch has each code once', async () => {
  const { db, clock } = scene.server;
  const { id: offerId } = await scene.create('offers');
  const record = await scene.server.recordOf('member@example.org');
  const holders = Array.from({ length: CODES_PER_BATCH + 1 }, (_, at) => ({
    ...record,
    id: crypto.randomUUID(),
    serviceNumber: `H${at}`,
    email: `holder${at}@example.org`,
  }));
  await db.insert(users).values(holders);
  const uses = holders.map(({ id }) => ({
    offerId,
    userId: id,
    code: readableCode(),
    at: clock.now(),
  }));
  await db.insert(offerUses).values(uses);

  expect(await linesOfFile(offerId)).toEqual(['code', ...uses.map(({ code }) => code).sort()]);
});
