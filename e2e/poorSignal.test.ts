import type { Page, Route } from '@playwright/test';
import { EDITOR_INPUTS, testQuestions } from '../server/src/editing/testing/inputs';
import type { Member } from '../server/src/testing/client';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline, link, openTab, press, shown } from './support/navigation';

let editor: Member;
let page: Page;

test.beforeEach(async ({ server, openPhone }) => {
  editor = await server.signIn('editor@example.org');
  page = await openPhone();
});

const publish = async (name: keyof typeof EDITOR_INPUTS, changes: object) =>
  (await editor.post(`/editor/${name}`, { ...EDITOR_INPUTS[name], ...changes })).body;

const choose = (name: string) => page.getByRole('radio', { name, exact: true }).click();

const doubleTap = (name: string) =>
  page.getByRole('button', { name, exact: true }).dblclick({ delay: 60 });

test('the longest course is studied offline, a step for each double tap', async ({ signIn }) => {
  const lessons = Array(30).fill({ title: 'Урок', body: 'їжак '.repeat(4000), videoUrl: null });
  const course = await publish('courses', { lessons, questions: testQuestions(1) });
  await signIn(page, 'member@example.org');
  await page.goto(`/training/${course.id}`);
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await goOffline(page);
  await page.reload();

  await doubleTap('Start the course');
  await doubleTap('Next lesson');
  await expect(shown(page, 'Lesson 2 of 30')).toBeVisible();
  await openTab(page, 'Home');
  await expect(link(page, course.title)).toContainText('Lessons done: 1 of 30');

  await openTab(page, 'Document');
  const marked = page.waitForResponse(/complete$/);
  await goOnline(page);
  expect(await (await marked).json()).toMatchObject({ completedLessonIds: [course.lessons[0].id] });
  await expect(page).toHaveURL('/document');

  await page.goto(`/training/${course.id}/test`);
  await choose('Ні');
  await doubleTap('Finish the test');
  await expect(shown(page, 'Test failed')).toBeVisible();
  await press(page, 'Retake the test');
  await choose('Так');
  await press(page, 'Finish the test');
  await expect(shown(page, 'Test passed')).toBeVisible();
  await goOffline(page);
  await page.goto('/training/certificates');
  await expect(shown(page, /^No\. /)).toHaveCount(1);
});

test('offline, a phone has every code, filters what it has, and forgets a deleted offer', async ({
  server,
  signIn,
}) => {
  const otherPhone = await server.signIn('member@example.org');
  const kept = await publish('offers', { title: 'Diesel' });
  const deleted = await publish('offers', { title: 'Petrol' });
  const { code } = (await otherPhone.post(`/offers/${kept.id}/use`)).body;
  await otherPhone.post(`/offers/${deleted.id}/use`);
  for (let at = 0; at < 20; at++) await publish('offers', { category: 'other' });
  await publish('offers', { title: 'Tickets', category: 'travel' });

  await signIn(page, 'member@example.org');
  await page.goto('/benefits');
  await choose('My codes');
  await expect(link(page, 'Petrol')).toBeVisible();
  await editor.delete(`/editor/offers/${deleted.id}`);
  await link(page, 'Petrol').click();
  await expect(shown(page, 'It may have been removed')).toBeVisible();

  await goOffline(page);
  await page.goto('/benefits');
  await choose('Travel');
  await expect(link(page, /./)).toHaveText([/Tickets/]);
  await choose('My codes');
  await expect(link(page, /./)).toHaveText([new RegExp(`Diesel.*${code}`)]);
});

test('half-written answers outlast a restart, and their refusal names the survey', async ({
  signIn,
}) => {
  const questions = [{ text: 'Wishes', kind: 'text', options: [] }];
  const survey = await publish('surveys', { title: 'Meals', questions });
  await signIn(page, 'member@example.org');
  await link(page, 'Meals').click();
  await page.getByRole('textbox').fill('More soup');
  await goOffline(page);
  await page.reload();
  await expect(page.getByRole('textbox')).toHaveValue('More soup');
  await press(page, 'Send answers');
  await expect(shown(page, 'They count if')).toBeVisible();
  await press(page, 'Back');
  await openTab(page, 'Pulse');

  await editor.put(`/editor/surveys/${survey.id}`, { ...survey, status: 'closed' });
  await goOnline(page);
  await shown(page, 'Not sent: answers to "Meals"').last().click();
  await expect(page.getByRole('alert').filter({ hasText: 'More soup' })).toContainText('Meals');
});

test('offline, a survey stops taking answers when its time is up', async ({ server, signIn }) => {
  const closesAt = new Date(server.clock.now().getTime() + 3600_000).toISOString();
  await publish('surveys', { title: 'Meals', closesAt });
  await page.clock.install();
  await signIn(page, 'member@example.org');
  await link(page, 'Meals').click();
  await goOffline(page);
  await page.clock.fastForward('01:01:00');
  await expect(shown(page, 'This survey has closed')).toBeVisible();
  await press(page, 'Back');
  await expect(link(page, /./)).toHaveText([/Show document/]);
});

test('a late reply leaves the member on their document, and moves on when they return', async ({
  signIn,
}) => {
  await signIn(page, 'member@example.org');
  await page.goto('/reports/new/returnAfterLeave');
  const held = new Promise<Route>((hold) => {
    void page.route(/api\/reports/, (route) =>
      route.request().method() === 'GET' ? route.fallback() : hold(route),
    );
  });
  await press(page, 'Save as draft');
  await openTab(page, 'Document');
  await (await held).fallback();
  await expect(shown(page, 'Draft saved')).toBeVisible();
  await expect(page).toHaveURL('/document');

  await openTab(page, 'Reports');
  await expect(page).toHaveURL(/reports\/[\da-f-]{36}/);
});
