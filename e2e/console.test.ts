import {
  button,
  closeSurvey,
  createCourse,
  createOffer,
  createPost,
  createStatistic,
  createSurvey,
  deleteEntry,
  field,
  openEntry,
  part,
  saveEntry,
} from './support/editorConsole';
import { test } from './support/editorFixtures';
import { expect } from './support/fixtures';
import { openFromMenu, shown } from './support/navigation';

test('check 10: a deleted post leaves the feed after a refresh', async ({
  editor,
  openPhone,
  signIn,
}) => {
  await createPost(editor, { title: 'Leave rules' });
  await createPost(editor, { title: 'Posted by mistake' });
  const member = await openPhone();
  await signIn(member, 'member@example.org');
  await member.goto('/pulse');
  await expect(shown(member, 'Posted by mistake')).toBeVisible();

  await deleteEntry(editor, 'posts', 'Posted by mistake');
  await button(member, 'Refresh').click();

  await expect(shown(member, 'Posted by mistake')).toBeHidden();
  await expect(shown(member, 'Leave rules')).toBeVisible();
});

test('a member sees no console, in the menu or by its address', async ({ openPhone, signIn }) => {
  const member = await openPhone();
  await signIn(member, 'member@example.org');
  await button(member, 'Menu').click();
  await expect(shown(member, 'Settings')).toBeVisible();
  await expect(shown(member, 'Editor console')).toBeHidden();

  await member.goto('/console/posts/new');
  await expect(member).toHaveURL('/');
});

test('an edited post shows in the console and on Home with no reload', async ({ editor }) => {
  await createPost(editor, { title: 'First title', tags: ['Rights', 'leave'] });
  await editor.goto('/');
  await button(editor, 'Refresh').click();
  await expect(shown(editor, 'First title')).toBeVisible();
  await openFromMenu(editor, 'Editor console');
  await editor.getByRole('button', { name: /^Posts/ }).click();
  await editor.getByRole('button', { name: 'First title' }).click();
  await expect(field(editor, 'Tags')).toHaveValue('rights, leave');

  await field(editor, 'Title').fill('Second title');
  await saveEntry(editor);

  await editor.getByRole('button', { name: 'Second title' }).click();
  await expect(field(editor, 'Title')).toHaveValue('Second title');
  for (const path of ['/console/posts', '/console', '/']) {
    await button(editor, 'Back').click();
    await expect(editor).toHaveURL(path);
  }
  await expect(shown(editor, 'Second title')).toBeVisible();
});

test('a course keeps its lessons and right answers through an edit', async ({ editor, read }) => {
  await createCourse(editor, {
    title: 'Map reading',
    lessons: ['Scale', 'Symbols', 'Bearings'].map((title) => ({ title, body: 'Text' })),
    questions: [{ text: 'North is', options: ['Left', 'Down', 'Up'], correct: [2] }],
  });
  const [{ id, lessonIds }] = (await read('/courses')).items;

  await openEntry(editor, 'courses', 'Map reading');
  await button(editor, 'Move Lesson 3 up').click();
  await button(editor, 'Remove Lesson 1').click();
  await button(editor.getByRole('dialog'), 'Remove').click();
  await button(part(editor, 'Question 1'), 'Remove option 1').click();
  await saveEntry(editor);

  expect(await read(`/courses/${id}`)).toMatchObject({
    lessons: [
      { id: lessonIds[2], title: 'Bearings' },
      { id: lessonIds[1], title: 'Symbols' },
    ],
    questions: [{ options: ['Down', 'Up'], correct: [1] }],
  });
  await deleteEntry(editor, 'courses', 'Map reading');
  await expect(shown(editor, 'Nothing here yet')).toBeVisible();
});

test('a survey is drafted, opened with its questions frozen, closed and deleted', async ({
  editor,
  read,
}) => {
  await createSurvey(editor, {
    title: 'Meals',
    draft: true,
    questions: [
      { text: 'Rate them', kind: 'scale' },
      { text: 'What is missing?', kind: 'text' },
    ],
  });
  expect((await read('/surveys?status=open')).items).toEqual([]);

  await openEntry(editor, 'surveys', 'Meals');
  const second = part(editor, 'Question 2');
  await second.getByRole('radio', { name: 'Several options' }).click();
  await field(second, 'Option 1').fill('Fruit');
  await field(second, 'Option 2').fill('Tea');
  await editor.getByRole('radio', { name: /^Open/ }).click();
  await saveEntry(editor);
  expect((await read('/surveys?status=open')).items).toMatchObject([
    { questions: [{ kind: 'scale' }, { kind: 'multi', options: ['Fruit', 'Tea'] }] },
  ]);

  await openEntry(editor, 'surveys', 'Meals');
  await expect(shown(editor, 'once a survey has opened')).toBeVisible();
  await expect(field(editor, 'Question text')).toHaveCount(0);
  await closeSurvey(editor, 'Meals');
  await expect(editor.getByRole('button', { name: 'Meals' })).toContainText('Closed');

  await deleteEntry(editor, 'surveys', 'Meals');
  await expect(shown(editor, 'Nothing here yet')).toBeVisible();
});

test('a survey that will open by itself is listed as scheduled', async ({ editor }) => {
  const questions = [{ text: 'Rate them', kind: 'scale' as const }];
  await createSurvey(editor, { title: 'Meals', draft: true, questions });
  await openEntry(editor, 'surveys', 'Meals');
  // A reloaded form has no list beneath it, and must still end on one.
  await expect(editor).toHaveURL(/\/console\/surveys\/.+/);
  await editor.reload();
  await field(editor, 'First day').fill('2099-03-01');
  await field(editor, 'Last day').fill('2099-03-20');
  await editor.getByRole('radio', { name: /^Open/ }).click();
  await saveEntry(editor);
  await expect(editor.getByRole('button', { name: 'Meals' })).toContainText('Scheduled');
});

test('an offer is created, ended and deleted', async ({ editor, read }) => {
  await createOffer(editor, { title: 'Cheaper fuel', link: 'https://example.org/fuel' });
  expect((await read('/offers')).items).toMatchObject([{ category: 'fuel', codeMode: 'link' }]);

  await openEntry(editor, 'offers', 'Cheaper fuel');
  await field(editor, 'Last valid day').fill('2020-01-01');
  await saveEntry(editor);
  await expect(editor.getByRole('button', { name: 'Cheaper fuel' })).toContainText('Expired');
  expect((await read('/offers')).items).toEqual([]);

  await deleteEntry(editor, 'offers', 'Cheaper fuel');
  await expect(shown(editor, 'Nothing here yet')).toBeVisible();
});

test('a figure is created, corrected and deleted', async ({ editor, read }) => {
  await createStatistic(editor, { category: 'Tanks', count: 7, date: '2025-03-01' });

  await openEntry(editor, 'statistics', 'Tanks: 7');
  await field(editor, 'Count').fill('0');
  await saveEntry(editor);
  expect((await read('/statistics')).items).toEqual([
    { date: '2025-03-01', category: 'tank', count: 0 },
  ]);

  await deleteEntry(editor, 'statistics', 'Tanks: 0');
  await expect(shown(editor, 'Nothing here yet')).toBeVisible();
});
