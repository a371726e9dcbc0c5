import { EDITOR_RESOURCES } from '@companion/core/api/editing';
import { describe, expect, it } from 'vitest';
import { readAll, setUpContentServer } from './testing/contentServer';
import { courseInput, EDITOR_INPUTS, surveyInput, testQuestions } from './testing/inputs';

const scene = setUpContentServer();

describe.each(EDITOR_RESOURCES)('/editor/%s', (name) => {
  const path = `/editor/${name}`;
  const change = name === 'statistics' ? { count: 9 } : { title: 'Нова назва' };

  it('creates, lists, reads, replaces and deletes', async () => {
    const { editor } = scene;
    const saved = await scene.create(name);
    const one = `${path}/${saved.id}`;
    expect(saved).toMatchObject(EDITOR_INPUTS[name]);
    expect((await editor.get(one)).body).toEqual(saved);

    const changed = { ...saved, ...change };
    expect((await editor.put(one, changed)).body).toEqual(changed);
    expect((await editor.get(one)).body).toEqual(changed);
    expect(await readAll(editor, path)).toMatchObject([{ id: saved.id, ...change }]);

    expect((await editor.delete(one)).status).toBe(204);
    expect(await readAll(editor, path)).toEqual([]);
    for (const reply of [editor.get(one), editor.put(one, changed), editor.delete(one)]) {
      expect((await reply).status).toBe(404);
    }
  });

  it('pages through every row once', async () => {
    const ids = [];
    for (let at = 0; at < 55; at++) {
      const input = name === 'statistics' ? { category: `kind ${at}` } : {};
      ids.push((await scene.create(name, input)).id);
    }
    const listed = await readAll(scene.editor, path);
    expect(listed.map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  it('is closed to members and reviewers', async () => {
    const saved = await scene.create(name);
    const one = `${path}/${saved.id}`;
    for (const caller of [scene.member, scene.other]) {
      const replies = await Promise.all([
        caller.get(path),
        caller.get(one),
        caller.post(path, saved),
        caller.put(one, { ...saved, ...change }),
        caller.delete(one),
      ]);
      expect(replies.map(({ status }) => status)).toEqual([403, 403, 403, 403, 403]);
    }
    expect((await scene.editor.get(one)).body).toEqual(saved);
  });
});

const [question] = testQuestions(1);
const lesson = { ...courseInput.lessons[0], id: crypto.randomUUID() };

it.each([
  ['posts', 'a blank title', { title: '  ' }],
  ['posts', 'a video post with no video', { kind: 'video', videoUrl: '' }],
  ['posts', 'a cover over plain HTTP', { coverUrl: 'http://example.org/a.png' }],
  ['posts', 'a cover from another route', { coverUrl: '/api/media/../me' }],
  ['offers', 'a script for a link', { link: 'javascript:alert(1)' }],
  ['offers', 'a link that hides its host', { link: 'https://partner.example@other.example/' }],
  ['offers', 'a link offer with no link', { codeMode: 'link' }],
  ['courses', 'no questions', { questions: [] }],
  ['courses', 'no right answer', { questions: [{ ...question, correct: [] }] }],
  ['courses', 'a right answer that is no option', { questions: [{ ...question, correct: [2] }] }],
  ['courses', 'two answers to a single choice', { questions: [{ ...question, correct: [0, 1] }] }],
  ['courses', 'one lesson twice', { lessons: [lesson, lesson] }],
  ['surveys', 'a choice of one', { questions: [{ text: '?', kind: 'multi', options: ['Так'] }] }],
  ['surveys', 'closing as it opens', { closesAt: surveyInput.opensAt }],
  ['statistics', 'a negative count', { count: -1 }],
] as const)('%s: refuses %s', async (name, _, change) => {
  const reply = await scene.editor.post(`/editor/${name}`, { ...EDITOR_INPUTS[name], ...change });
  expect(reply.status).toBe(400);
});

it('takes a course as large as the limits allow', async () => {
  const lessons = Array(30).fill({ title: 'Урок', body: 'ї'.repeat(20_000), videoUrl: null });
  const saved = await scene.create('courses', { lessons, questions: testQuestions(50) });
  expect(saved.lessons).toHaveLength(30);
});

it.each(EDITOR_RESOURCES)('adds to the %s once, though the request is repeated', async (name) => {
  const input = { ...EDITOR_INPUTS[name], id: crypto.randomUUID() };
  const add = () => scene.editor.post(`/editor/${name}`, input);
  expect([(await add()).status, (await add()).status]).toEqual([201, 200]);
  expect((await scene.editor.get(`/editor/${name}`)).body.items).toMatchObject([{ id: input.id }]);
});
