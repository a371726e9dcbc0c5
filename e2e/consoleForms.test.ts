import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  button,
  createPost,
  createStatistic,
  field,
  openEntry,
  openNewEntry,
  part,
  saveEntry,
} from './support/editorConsole';
import { test } from './support/editorFixtures';
import { expect } from './support/fixtures';
import { dropReply } from './support/reports';

async function chooseCover(page: Page, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose an image').click();
  await (await chooser).setFiles({ name: 'cover.jpg', mimeType: 'image/jpeg', buffer });
}

test('errors stand beside their fields, and go as they are mended', async ({ editor }) => {
  await openNewEntry(editor, 'courses');
  const [lesson, question] = [part(editor, 'Lesson 1'), part(editor, 'Question 1')];
  await field(lesson, 'Lesson title').fill('Scale');
  await field(lesson, 'Text').fill('Text');
  await field(lesson, 'Video link').fill('http://example.org/scale.mp4');
  await field(question, 'Question text').fill('North is');
  await field(question, 'Option 1').fill('Up');
  await editor.getByRole('checkbox', { name: 'Show to members' }).click();

  await button(editor, 'Save').click();

  await expect(field(editor, 'Title')).toBeFocused();
  await expect(lesson.getByRole('alert')).toHaveText(['Enter a link that starts with https://']);
  await expect(question.getByRole('alert')).toHaveText([
    'Fill in this field',
    'Tick the right option',
  ]);

  await field(question, 'Option 2').fill('Down');
  await question.getByRole('radio', { name: 'Several options' }).click();
  for (const box of await question.getByRole('checkbox').all()) await box.click();
  await expect(question.getByRole('alert')).toHaveCount(0);
  await question.getByRole('radio', { name: 'One option' }).click();
  await expect(question.getByRole('alert')).toHaveText(['Tick only one right option']);
});

test('typed text is not lost without a question', async ({ editor }) => {
  await openNewEntry(editor, 'posts');
  await field(editor, 'Title').fill('Half a thought');

  await button(editor, 'Back').click();
  await button(editor, 'Stay').click();
  await expect(field(editor, 'Title')).toHaveValue('Half a thought');

  await editor.evaluate(() => history.back());
  await button(editor, 'Stay').click();
  await expect(field(editor, 'Title')).toHaveValue('Half a thought');

  await button(editor, 'Back').click();
  await button(editor, 'Leave').click();
  await expect(editor).toHaveURL('/console/posts');
});

test('a save that fails says why and keeps the form', async ({ editor, read }) => {
  await createStatistic(editor, { count: 5, date: '2025-03-01' });
  await openNewEntry(editor, 'statistics');
  await field(editor, 'Date').fill('2025-03-01');
  await field(editor, 'Count').fill('9');
  const notSaved = editor.getByRole('alert').filter({ hasText: 'Not saved' });

  await editor.context().setOffline(true);
  await button(editor, 'Save').click();
  await expect(notSaved).toBeVisible();
  await editor.context().setOffline(false);
  await button(editor, 'Save').click();
  await expect(notSaved).toContainText('already have a figure');

  await field(editor, 'Date').fill('2025-03-02');
  await saveEntry(editor);
  expect((await read('/statistics')).items).toMatchObject([{ count: 5 }, { count: 9 }]);
});

test('saving again after a lost reply makes one entry, with the later text', async ({
  editor,
  read,
}) => {
  await openNewEntry(editor, 'posts');
  await field(editor, 'Title').fill('First wording');
  await field(editor, 'Text').fill('Text');
  await editor.context().route('**/api/editor/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await dropReply(route);
  });
  await button(editor, 'Save').click();
  await expect(editor.getByRole('alert').filter({ hasText: 'Not saved' })).toBeVisible();
  await editor.context().unrouteAll();

  await field(editor, 'Title').fill('Second wording');
  await saveEntry(editor);
  expect((await read('/editor/posts')).items).toMatchObject([{ title: 'Second wording' }]);
});

test('deleting can be called off', async ({ editor, read }) => {
  await createPost(editor, { title: 'Worth keeping' });
  await openEntry(editor, 'posts', 'Worth keeping');

  await button(editor, 'Delete').click();
  await button(editor, 'Cancel').click();
  await button(editor, 'Back').click();

  await expect(editor).toHaveURL('/console/posts');
  expect((await read('/posts')).items).toHaveLength(1);
});

test('a cover is uploaded, and a broken file is refused', async ({ editor, read, server }) => {
  await createPost(editor, { title: 'With a cover' });
  await openEntry(editor, 'posts', 'With a cover');

  await chooseCover(editor, Buffer.from('not an image'));
  await expect(editor.getByRole('alert')).toContainText('JPEG, PNG or WebP');

  const create = { width: 640, height: 360, channels: 3, background: 'grey' } as const;
  await chooseCover(editor, await sharp({ create }).jpeg().toBuffer());
  await expect(editor.getByRole('img', { name: 'Cover' })).toHaveJSProperty('naturalWidth', 640);
  await saveEntry(editor);

  const [{ coverUrl }] = (await read('/posts')).items;
  const cover = await (await fetch(server.url + coverUrl)).arrayBuffer();
  expect(await sharp(cover).metadata()).toMatchObject({ width: 640, height: 360 });
});
