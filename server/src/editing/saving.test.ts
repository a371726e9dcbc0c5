import { EDITOR_RESOURCES } from '@companion/core/api/editing';
import { plusDays } from '@companion/core/reports/calendar';
import { kyivDate } from '@companion/core/time/kyiv';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { hitStats } from '../statistics/tables';
import { createSurvey } from '../surveys/editing';
import { readAll, refused, setUpContentServer, titlesAt } from './testing/contentServer';
import { EDITOR_INPUTS, surveyInput, testQuestions } from './testing/inputs';

const scene = setUpContentServer();

const putIf = (path: string, body: object, version: string) =>
  scene.editor.request('PUT', path, body, { 'if-match': version });

const versionAt = async (path: string) => (await scene.editor.get(path)).headers.get('etag')!;

describe.each(EDITOR_RESOURCES)('two editors of one of the %s', (name) => {
  const change = (count: number) => (name === 'statistics' ? { count } : { title: `№${count}` });

  it('one of two saves from the same version is taken, and the other is told', async () => {
    const saved = await scene.create(name);
    const path = `/editor/${name}/${saved.id}`;
    const version = await versionAt(path);
    const replies = await Promise.all(
      [1, 2].map((count) => putIf(path, { ...saved, ...change(count) }, version)),
    );
    const [taken, told] = replies.sort((a, b) => a.status - b.status);
    expect(told).toMatchObject(refused(409, 'staleVersion'));
    expect((await scene.editor.get(path)).body).toEqual(taken.body);
    expect(await versionAt(path)).toBe(taken.headers.get('etag'));
  });

  it('a save that is repeated after a lost reply is no conflict, behind a proxy too', async () => {
    const { id } = await scene.create(name);
    const path = `/editor/${name}/${id}`;
    const version = `W/${await versionAt(path)}`;
    const save = () => putIf(path, { ...EDITOR_INPUTS[name], ...change(1) }, version);
    expect([(await save()).status, (await save()).status]).toEqual([200, 200]);
  });
});

describe('a saved cover always exists', () => {
  async function upload(): Promise<string> {
    const create = { width: 8, height: 8, channels: 3, background: 'grey' } as const;
    const image = await sharp({ create }).png().toBuffer();
    return (await scene.editor.post('/media', image, { 'content-type': 'image/png' })).body.url;
  }
  const statusOf = async (url: string) => (await fetch(scene.server.url + url)).status;

  it('when a form with the old cover is saved over a new one', async () => {
    const post = await scene.create('posts', { coverUrl: await upload() });
    const path = `/editor/posts/${post.id}`;
    const coverUrl = await upload();
    await scene.editor.put(path, { ...post, coverUrl });

    expect(await scene.editor.put(path, post)).toMatchObject(refused(409, 'coverGone'));
    expect((await scene.editor.get(path)).body.coverUrl).toBe(coverUrl);
    expect(await statusOf(coverUrl)).toBe(200);
  });

  it('when one post takes it just as another lets it go', async () => {
    for (let round = 0; round < 5; round++) {
      const { id, ...post } = await scene.create('posts', { coverUrl: await upload() });
      const [copy] = await Promise.all([
        scene.editor.post('/editor/posts', post),
        scene.editor.delete(`/editor/posts/${id}`),
      ]);
      expect([
        [201, 200],
        [409, 404],
      ]).toContainEqual([copy.status, await statusOf(post.coverUrl)]);
    }
  });
});

it('a post that is hidden and shown again keeps its date and its place', async () => {
  const old = await scene.create('posts', { title: 'Давній' });
  await scene.create('posts', { title: 'Новий' });
  const before = await readAll(scene.member, '/posts');
  for (const published of [false, false, true]) {
    scene.server.clock.advance(1000);
    await scene.editor.put(`/editor/posts/${old.id}`, { ...old, published });
  }
  expect(await readAll(scene.member, '/posts')).toEqual(before);
  expect(await titlesAt(scene.member, '/posts?tag=права')).toEqual(['Новий', 'Давній']);
});

describe('a slip', () => {
  const twins = [{ ...testQuestions(1)[0], options: ['Так, звісно', 'Ні', 'Так,  звісно'] }];

  it.each([
    ['statistics', { date: '0027-01-09' }, 'dateTooEarly'],
    ['statistics', { count: 0.8 }, 'badRequest'],
    ['offers', { validUntil: '0027-01-09' }, 'dateTooEarly'],
    ['courses', { questions: twins }, 'optionRepeated'],
    ['surveys', { questions: twins }, 'optionRepeated'],
    ['surveys', { questions: testQuestions(31) }, 'badRequest'],
  ] as const)('in %s is refused (%#)', async (name, slip, code) => {
    const saved = await scene.create(name, name === 'surveys' ? { status: 'draft' } : {});
    const input = { ...EDITOR_INPUTS[name], ...slip };
    const path = `/editor/${name}`;
    expect(await scene.editor.post(path, input)).toMatchObject(refused(400, code));
    expect(await scene.editor.put(`${path}/${saved.id}`, input)).toMatchObject(refused(400, code));
  });

  it('is a figure for tomorrow in Kyiv, but not for today', async () => {
    const { date } = await scene.create('statistics', { date: kyivDate(scene.server.clock.now()) });
    const tomorrow = { ...EDITOR_INPUTS.statistics, date: plusDays(date, 1) };
    scene.server.clock.advance(-1000);
    const reply = await scene.editor.post('/editor/statistics', tomorrow);
    expect(reply).toMatchObject(refused(400, 'dateInFuture'));
  });

  it('in the last day leaves a survey running, and only closing it ends it', async () => {
    const survey = await scene.create('surveys');
    const path = `/editor/surveys/${survey.id}`;
    const statusNow = async () => (await scene.member.get(`/surveys/${survey.id}`)).body.status;
    const reply = await scene.editor.put(path, { ...survey, closesAt: '2021-01-01T00:00:00Z' });
    expect(reply).toMatchObject(refused(400, 'lastDayPast'));
    expect(await statusNow()).toBe('open');

    await scene.editor.put(path, { ...survey, status: 'closed' });
    expect(await statusNow()).toBe('closed');
  });

  it('that an earlier release stored can be opened, and its survey closed', async () => {
    const { db } = scene.server;
    const figure = { id: crypto.randomUUID(), date: '0027-01-09', category: 'tank', count: 1 };
    await db.insert(hitStats).values(figure);
    expect((await scene.editor.get(`/editor/statistics/${figure.id}`)).body).toEqual(figure);

    const survey = await createSurvey(db, { ...surveyInput, questions: twins });
    const closed = { ...survey, status: 'closed' };
    expect((await scene.editor.put(`/editor/surveys/${survey.id}`, closed)).status).toBe(200);
  });
});

it.each([
  { authorName: '', description: '' },
  { lessons: [] },
  { lessons: [{ title: 'Довіра', body: '', videoUrl: null }] },
  { questions: [] },
  { questions: [{ text: '', kind: 'single' as const, options: ['', ''], correct: [] }] },
])('an unfinished course is saved, but not published (%#)', async (gaps) => {
  const draft = await scene.create('courses', { ...gaps, published: false });
  const path = `/editor/courses/${draft.id}`;
  expect((await scene.editor.get(path)).body).toMatchObject(gaps);
  const reply = await scene.editor.put(path, { ...draft, published: true });
  expect(reply).toMatchObject(refused(400, 'badRequest'));
  expect(reply.body.message).toContain(Object.keys(gaps)[0]);
});
