import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';
import { courseInput, testQuestions } from '../server/src/editing/testing/inputs';
import type { TestServer } from '../server/src/testing/testServer';
import { createCourse, deleteEntry } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { link, openTab, press, shown } from './support/navigation';

const questions = [...'ABCDEFGHIJ'].map((letter) => ({
  text: `Question ${letter}?`,
  options: ['Right', 'Wrong'],
  correct: [0],
}));

const option = (page: Page, question: string, name: string) =>
  page.getByRole('group', { name: question }).getByRole('radio', { name });

async function publishOneQuestionCourse(server: TestServer) {
  const editor = await server.signIn('editor@example.org');
  const { body: course } = await editor.post('/editor/courses', {
    ...courseInput,
    questions: testQuestions(1),
  });
  return { editor, course };
}

async function takeTest(page: Page, rightCount: number) {
  for (const [index, { text }] of questions.entries()) {
    await option(page, text, index < rightCount ? 'Right' : 'Wrong').click();
  }
  await press(page, 'Finish the test');
}

test('check 8: 6 of 10 fails a 70% test, and a retake with 8 earns the certificate', async ({
  openPhone,
  signIn,
}) => {
  const editor = await openPhone();
  await signIn(editor, 'editor@example.org');
  await createCourse(editor, { title: 'Military leadership', passPercent: 70, questions });

  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openTab(page, 'Training');
  await link(page, 'Military leadership').click();
  await press(page, 'Start the course');
  await expect(shown(page, 'The text of the lesson.')).toBeVisible();
  await press(page, 'Go to the test');

  await takeTest(page, 6);
  await expect(shown(page, 'Test failed')).toBeVisible();
  await expect(shown(page, '6 of 10 right: 60%')).toBeVisible();
  await expect(shown(page, /^No\. /)).toHaveCount(0);

  await press(page, 'Retake the test');
  await takeTest(page, 8);
  await expect(shown(page, 'Test passed')).toBeVisible();
  await expect(shown(page, 'Коваленко Олександр')).toBeVisible();
  const number = await shown(page, /^No\. /).innerText();

  const download = page.waitForEvent('download');
  await press(page, 'Save as an image');
  const picture = sharp(await (await download).path());
  expect((await picture.metadata()).width).toBeGreaterThan(1000);
  expect((await picture.stats()).channels[0]).toMatchObject({ min: 0, max: 255 });

  await press(page, 'Back to the course');
  await expect(link(page, 'best score 80%')).toBeVisible();
  await press(page, 'Back');
  await expect(link(page, 'Military leadership')).toContainText('Course completed');

  // The certificate outlives its course.
  await deleteEntry(editor, 'courses', 'Military leadership');
  await press(page, 'My certificates');
  await expect(shown(page, /^No\. /)).toHaveText([number]);
});

test('a test keeps its answers through a gap, a lost network and a slip of the thumb', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'editor@example.org');
  await createCourse(page, { title: 'Adaptation', questions: questions.slice(0, 2) });
  await page.goto('/training');
  await link(page, 'Adaptation').click();
  await link(page, 'pass mark').click();

  await option(page, 'Question A?', 'Right').click();
  await press(page, 'Finish the test');
  await expect(shown(page, 'Not answered yet: 2')).toBeVisible();

  await press(page, 'Back');
  await press(page, 'Stay');

  await option(page, 'Question B?', 'Right').click();
  await page.context().setOffline(true);
  await press(page, 'Finish the test');
  await expect(page.getByRole('alert').filter({ hasText: /connection/i })).toBeVisible();

  await page.context().setOffline(false);
  await press(page, 'Finish the test');
  await expect(shown(page, '2 of 2 right: 100%')).toBeVisible();
});

test('a question added during a test is shown, and the answers so far stay', async ({
  server,
  openPhone,
  signIn,
}) => {
  const { editor, course } = await publishOneQuestionCourse(server);
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await page.goto(`/training/${course.id}/test`);
  await option(page, 'Запитання 1', 'Так').click();

  await editor.put(`/editor/courses/${course.id}`, { ...course, questions: testQuestions(2) });
  await press(page, 'Finish the test');
  await expect(shown(page, 'The test has just been changed')).toBeVisible();
  await option(page, 'Запитання 2', 'Так').click();
  await press(page, 'Finish the test');
  await expect(shown(page, '2 of 2 right: 100%')).toBeVisible();
});

test('a slow reply from before a test does not take its result away', async ({
  server,
  openPhone,
  signIn,
}) => {
  const { course } = await publishOneQuestionCourse(server);
  const page = await openPhone({ serviceWorkers: 'block' });
  await signIn(page, 'member@example.org');
  await page.goto(`/training/${course.id}`);
  await expect(link(page, 'pass mark')).toBeVisible();

  const heldReplies: (() => Promise<unknown>)[] = [];
  const hold = async (route: Route) => {
    const response = await route.fetch();
    heldReplies.push(() => route.fulfill({ response }));
  };
  await page.route(`/api/courses/${course.id}`, hold, { times: 1 });
  await press(page, 'Refresh');
  await expect.poll(() => heldReplies).toHaveLength(1);

  await link(page, 'pass mark').click();
  await option(page, 'Запитання 1', 'Так').click();
  await press(page, 'Finish the test');
  await expect(shown(page, 'Test passed')).toBeVisible();
  await heldReplies[0]();
  await press(page, 'Back to the course');
  await expect(link(page, 'best score 100%')).toBeVisible();
});
