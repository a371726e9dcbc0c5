import type { Page } from '@playwright/test';
import { surveyResponses } from '../server/src/surveys/tables';
import { closeSurvey, createSurvey, field, openEntry, saveEntry } from './support/editorConsole';
import { expect, test } from './support/fixtures';
import { goOffline, link, openFromMenu, press, shown } from './support/navigation';

const TITLE = 'Food in the unit';
let editor: Page;

test.beforeEach(async ({ openPhone, signIn }) => {
  editor = await openPhone();
  await signIn(editor, 'editor@example.org');
  await createSurvey(editor, {
    title: TITLE,
    questions: [
      { text: 'Is there enough?', kind: 'single', options: ['Enough', 'Too little'] },
      { text: 'What is missing?', kind: 'multi', options: ['Fruit', 'Fish', 'Coffee'] },
      { text: 'How good is it?', kind: 'scale' },
      { text: 'Anything else?', kind: 'text' },
    ],
  });
});

const refusal = (page: Page) => page.getByRole('alert').filter({ hasText: 'More soup' });

async function answer(page: Page) {
  await page.getByRole('radio', { name: 'Too little' }).click();
  await page.getByRole('checkbox', { name: 'Coffee' }).click();
  await page.getByRole('checkbox', { name: 'Fruit' }).click();
  await page.getByRole('radio', { name: '4', exact: true }).click();
  await page.getByRole('textbox', { name: 'Anything else?' }).fill('More soup');
  await press(page, 'Send answers');
}

test('check 9: a second attempt at a survey is refused, and the response names nobody', async ({
  server,
  openPhone,
  signIn,
}) => {
  const [phone, otherPhone] = [await openPhone(), await openPhone()];
  for (const page of [phone, otherPhone]) {
    await signIn(page, 'member@example.org');
    await link(page, TITLE).click();
    await expect(shown(page, 'Is there enough?')).toBeVisible();
  }

  await answer(phone);
  await expect(shown(phone, 'your answers were sent')).toBeVisible();
  await phone.reload();
  await expect(shown(phone, 'You can take part only once')).toBeVisible();

  await answer(otherPhone);
  await expect(refusal(otherPhone)).toContainText(/Not sent.*already/);
  await expect(shown(otherPhone, 'Your earlier answers are the ones that count')).toBeVisible();

  const stored = await server.db.select().from(surveyResponses);
  expect(stored).toHaveLength(1);
  expect(Object.values(stored[0]!.answers)).toEqual(
    expect.arrayContaining([[1], [0, 2], 4, 'More soup']),
  );
  expect(JSON.stringify(stored)).not.toContain((await server.recordOf('member@example.org')).id);
});

test('answers given offline wait through a restart, and then arrive', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await expect(link(page, TITLE)).toBeVisible();
  await goOffline(page);

  await link(page, TITLE).click();
  await answer(page);
  await expect(shown(page, 'Pending sending')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Pending sending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(page, 'your answers were sent')).toBeVisible();
  expect(await server.db.select().from(surveyResponses)).toHaveLength(1);
});

test('answers whose reply was lost count once and show as sent', async ({
  server,
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  let dropped = false;
  await page.route(
    '**/answers',
    async (route) => {
      dropped = (await route.fetch()).ok();
      await route.abort();
    },
    { times: 1 },
  );

  await link(page, TITLE).click();
  await answer(page);
  await expect(shown(page, 'your answers were sent')).toBeVisible();
  expect(dropped).toBe(true);
  expect(await server.db.select().from(surveyResponses)).toHaveLength(1);
});

test('answers that come after the closing are "Not sent", with the text intact', async ({
  openPhone,
  signIn,
}) => {
  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await link(page, TITLE).click();
  await goOffline(page);
  await answer(page);
  await closeSurvey(editor, TITLE);

  await page.context().setOffline(false);
  await expect(refusal(page)).toContainText('Not sent');
  await expect(shown(page, 'only from 5 responses up')).toBeVisible();
  await press(page, 'Discard answers');
  await press(page, 'Delete');
  await expect(shown(page, 'Not sent')).toHaveCount(0);
});

test('a closed survey charts its results, and only editors read what was written', async ({
  server,
  openPhone,
  signIn,
}) => {
  for (const [place, name] of [
    'member',
    'id-only',
    'reviewer',
    'reviewer2',
    'reviewer3',
  ].entries()) {
    const member = await server.signIn(`${name}@example.org`);
    const [survey] = (await member.get('/surveys')).body.items;
    const given = [[place === 0 ? 0 : 1], [0], 5, `Remark ${place}`];
    const answers = Object.fromEntries(
      given.map((value, index) => [survey.questions[index].id, value]),
    );
    await member.post(`/surveys/${survey.id}/answers`, { id: crypto.randomUUID(), answers });
  }
  await closeSurvey(editor, TITLE);

  const page = await openPhone();
  await signIn(page, 'member@example.org');
  await openFromMenu(page, 'Surveys');
  await page.getByRole('radio', { name: 'Closed' }).click();
  await link(page, TITLE).click();
  await expect(page.getByRole('img', { name: /^Chart of answers/ })).toHaveCount(3);
  await expect(shown(page, '4 · 80%')).toBeVisible();
  await expect(shown(page, 'Written answers')).toHaveCount(0);

  await editor.goto(page.url());
  await press(editor, 'Written answers');
  await expect(shown(editor, /^Remark \d/)).toHaveCount(5);
});

test('members are given the last day that the editor chose, in any time zone', async ({
  openPhone,
  signIn,
}) => {
  await openEntry(editor, 'surveys', TITLE);
  await field(editor, 'Last day').fill('2099-03-20');
  await saveEntry(editor);

  const page = await openPhone({ timezoneId: 'Pacific/Kiritimati' });
  await signIn(page, 'member@example.org');
  await expect(link(page, TITLE)).toContainText('until 20.03.2099');
});

test('an editor is told why a private survey with few responses has no results', async () => {
  await openEntry(editor, 'surveys', TITLE);
  await editor.getByRole('checkbox', { name: 'Show the results to everyone' }).click();
  await saveEntry(editor);
  await closeSurvey(editor, TITLE);

  await editor.goto('/surveys');
  await editor.getByRole('radio', { name: 'Closed' }).click();
  await link(editor, TITLE).click();
  await expect(shown(editor, 'only from 5 responses up')).toBeVisible();
});
