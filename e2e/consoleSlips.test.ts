import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { EDITOR_INPUTS } from '../server/src/editing/testing/inputs';
import { button, field, openEntry, openNewEntry, saveEntry } from './support/editorConsole';
import { test } from './support/editorFixtures';
import { expect } from './support/fixtures';
import { goOffline, goOnline, shown } from './support/navigation';

test('a slip is refused at its field, as it was typed', async ({ editor, server }) => {
  const alerts = editor.getByRole('alert').filter({ hasNotText: 'marked fields' });
  await openNewEntry(editor, 'statistics');
  await field(editor, 'Count').pressSequentially('0.8');
  await button(editor, 'Save').click();
  await expect(alerts).toHaveText([/whole number/]);
  await expect(field(editor, 'Count')).toHaveValue('0.8');
  await field(editor, 'Count').fill('8');
  await field(editor, 'Date').fill('2099-09-01');
  await expect(alerts).toHaveText([/not come yet/]);

  const colleague = await server.signIn('editor@example.org');
  await colleague.post('/editor/surveys', EDITOR_INPUTS.surveys);
  await openEntry(editor, 'surveys', EDITOR_INPUTS.surveys.title);
  await field(editor, 'Last day').fill('2021-01-01');
  await button(editor, 'Save').click();
  await expect(alerts).toHaveText([/already passed/]);
});

test('an unfinished course outlasts a restart, and can be saved', async ({ editor, read }) => {
  await openNewEntry(editor, 'courses');
  await field(editor, 'Title').fill('Map reading');
  await goOffline(editor);
  await editor.reload();
  await expect(field(editor, 'Title')).toHaveValue('Map reading');
  await goOnline(editor);
  await saveEntry(editor);
  expect((await read('/editor/courses')).items).toMatchObject([{ title: 'Map reading' }]);

  await button(editor, 'New course').click();
  await expect(field(editor, 'Title')).toHaveValue('');
});

test('a colleague’s new cover survives a save from an older form', async ({ editor, server }) => {
  const colleague = await server.signIn('editor@example.org');
  const create = { width: 64, height: 36, channels: 3, background: 'grey' } as const;
  const image = await sharp({ create }).png().toBuffer();
  const upload = async () =>
    (await colleague.post('/media', image, { 'content-type': 'image/png' })).body.url;
  const first = { ...EDITOR_INPUTS.posts, coverUrl: await upload() };
  const path = `/editor/posts/${(await colleague.post('/editor/posts', first)).body.id}`;
  await openEntry(editor, 'posts', first.title);
  await field(editor, 'Title').fill('My title');

  const coverUrl = await upload();
  await colleague.put(path, { ...first, coverUrl });
  await button(editor, 'Save').click();
  await expect(shown(editor, 'A newer version has been saved')).toBeVisible();
  await button(editor, 'Add my changes to it').click();
  await saveEntry(editor);
  expect((await colleague.get(path)).body).toMatchObject({ title: 'My title', coverUrl });
});

test('an offer shows how many codes it has issued, and gives them as a file', async ({
  editor,
  server,
}) => {
  const colleague = await server.signIn('editor@example.org');
  const { body: offer } = await colleague.post('/editor/offers', EDITOR_INPUTS.offers);
  const { code } = (await colleague.post(`/offers/${offer.id}/use`)).body;
  await openEntry(editor, 'offers', offer.title);
  await expect(shown(editor, 'Codes issued: 1')).toBeVisible();

  const download = editor.waitForEvent('download');
  await button(editor, 'File for the partner').click();
  expect(await readFile(await (await download).path(), 'utf8')).toBe(`code\r\n${code}\r\n`);
});

test('the limits of a cover and a survey, and a link that is no video, are plain', async ({
  editor,
  server,
}) => {
  await openNewEntry(editor, 'posts');
  const chooser = editor.waitForEvent('filechooser');
  await button(editor, 'Choose an image').click();
  const buffer = Buffer.alloc(16 * 2 ** 20);
  await (await chooser).setFiles({ name: 'cover.png', mimeType: 'image/png', buffer });
  await expect(shown(editor, /too large. Choose a file of up to \d+ MB/)).toBeVisible();

  const colleague = await server.signIn('editor@example.org');
  const questions = Array(30).fill({ text: 'Оцінка', kind: 'scale', options: [] });
  await colleague.post('/editor/surveys', { ...EDITOR_INPUTS.surveys, status: 'draft', questions });
  await openEntry(editor, 'surveys', EDITOR_INPUTS.surveys.title);
  await expect(button(editor, 'Add a question')).toBeDisabled();

  const create = { width: 64, height: 36, channels: 3, background: 'grey' } as const;
  const image = await sharp({ create }).png().toBuffer();
  const { url } = (await colleague.post('/media', image, { 'content-type': 'image/png' })).body;
  const post = { ...EDITOR_INPUTS.posts, kind: 'video', videoUrl: url, coverUrl: null };
  await editor.goto(`/pulse/${(await colleague.post('/editor/posts', post)).body.id}`);
  await expect(shown(editor, 'may not lead to a video file')).toBeVisible();
});
