// An editor's steps in the console. Each takes a page in English, signed in as an editor, and
// ends on the resource's list. Everything is published unless a step says otherwise.
import { expect, type Locator, type Page } from '@playwright/test';

type Section = 'posts' | 'courses' | 'surveys' | 'offers' | 'statistics';
type Scope = Page | Locator;

export const field = (scope: Scope, label: string): Locator =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export const button = (scope: Scope, name: string): Locator =>
  scope.getByRole('button', { name, exact: true });

/** A lesson's or a question's card, such as `Lesson 2`. */
export const part = (page: Page, name: string): Locator =>
  page.getByRole('group', { name, exact: true });

const choose = (scope: Scope, name: string) => scope.getByRole('radio', { name }).click();
const tick = (scope: Scope, name: string) => scope.getByRole('checkbox', { name }).click();

export async function openNewEntry(page: Page, section: Section): Promise<void> {
  await page.goto(`/console/${section}`);
  await page.getByRole('button', { name: /^New / }).click();
}

export async function openEntry(page: Page, section: Section, title: string): Promise<void> {
  await page.goto(`/console/${section}`);
  await page.getByRole('button', { name: title }).click();
}

async function expectList(page: Page): Promise<void> {
  await expect(page).toHaveURL(/\/console\/[a-z]+$/);
}

export async function saveEntry(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expectList(page);
}

export async function deleteEntry(page: Page, section: Section, title: string): Promise<void> {
  await openEntry(page, section, title);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expectList(page);
}

export async function createPost(
  page: Page,
  post: { title: string; body?: string; tags?: string[]; videoUrl?: string },
): Promise<void> {
  await openNewEntry(page, 'posts');
  await field(page, 'Title').fill(post.title);
  await field(page, 'Text').fill(post.body ?? 'The text of the post.');
  await field(page, 'Tags').fill(post.tags?.join(', ') ?? '');
  if (post.videoUrl) {
    await choose(page, 'Video');
    await field(page, 'Video link').fill(post.videoUrl);
  }
  await tick(page, 'Show to members');
  await saveEntry(page);
}

const KIND_LABELS = {
  single: 'One option',
  multi: 'Several options',
  scale: 'Scale of 1–5',
  text: 'Free text',
};

interface Question {
  text: string;
  kind: keyof typeof KIND_LABELS;
  options?: string[];
  correct?: number[];
}

async function fillQuestions(page: Page, questions: Question[]): Promise<void> {
  for (const [index, { text, kind, options = [], correct = [] }] of questions.entries()) {
    if (index > 0) await button(page, 'Add a question').click();
    const card = part(page, `Question ${index + 1}`);
    await field(card, 'Question text').fill(text);
    if (kind !== 'single') await choose(card, KIND_LABELS[kind]);
    for (const [place, option] of options.entries()) {
      if (place > 1) await button(card, 'Add an option').click();
      await field(card, `Option ${place + 1}`).fill(option);
    }
    for (const place of correct) await tick(card, `Option ${place + 1} is right`);
  }
}

export async function createCourse(
  page: Page,
  course: {
    title: string;
    passPercent?: number;
    lessons?: { title: string; body: string }[];
    /** `correct` holds indexes into `options`; more than one makes a multiple-choice question. */
    questions: { text: string; options: string[]; correct: number[] }[];
  },
): Promise<void> {
  const { lessons = [{ title: 'The first lesson', body: 'The text of the lesson.' }] } = course;
  await openNewEntry(page, 'courses');
  await field(page, 'Title').fill(course.title);
  await field(page, 'Author').fill('Olena Verbytska');
  await field(page, 'Description').fill('What the course teaches.');
  if (course.passPercent) await field(page, 'Pass mark, %').fill(String(course.passPercent));
  for (const [index, { title, body }] of lessons.entries()) {
    if (index > 0) await button(page, 'Add a lesson').click();
    const card = part(page, `Lesson ${index + 1}`);
    await field(card, 'Lesson title').fill(title);
    await field(card, 'Text').fill(body);
  }
  await fillQuestions(
    page,
    course.questions.map((each) => ({
      ...each,
      kind: each.correct.length > 1 ? 'multi' : 'single',
    })),
  );
  await tick(page, 'Show to members');
  await saveEntry(page);
}

/** Open from today for two weeks, with public results. */
export async function createSurvey(
  page: Page,
  survey: { title: string; questions: Question[]; draft?: boolean },
): Promise<void> {
  await openNewEntry(page, 'surveys');
  await field(page, 'Title').fill(survey.title);
  if (!survey.draft) await page.getByRole('radio', { name: /^Open/ }).click();
  await tick(page, 'Show the results to everyone');
  await fillQuestions(page, survey.questions);
  await saveEntry(page);
}

export async function closeSurvey(page: Page, title: string): Promise<void> {
  await openEntry(page, 'surveys', title);
  await button(page, 'Close the survey').click();
  await button(page.getByRole('dialog'), 'Close the survey').click();
  await expectList(page);
}

/** With a personal code, unless it has a link. `category` is its English label. */
export async function createOffer(
  page: Page,
  offer: { title: string; category?: string; link?: string; validUntil?: string },
): Promise<void> {
  await openNewEntry(page, 'offers');
  await field(page, 'Title').fill(offer.title);
  await field(page, 'Partner').fill('Obrii');
  await choose(page, offer.category ?? 'Fuel');
  await field(page, 'Terms').fill('Show the code at the till.');
  if (offer.link) {
    await choose(page, 'Partner’s page');
    await field(page, 'Link').fill(offer.link);
  }
  await field(page, 'Last valid day').fill(offer.validUntil ?? '2099-12-31');
  await tick(page, 'Show to members');
  await saveEntry(page);
}

/** For today, unless it has a date. `category` is its English label. */
export async function createStatistic(
  page: Page,
  figure: { count: number; category?: string; date?: string },
): Promise<void> {
  await openNewEntry(page, 'statistics');
  if (figure.date) await field(page, 'Date').fill(figure.date);
  await field(page, 'Count').fill(String(figure.count));
  await page.getByRole('radio', { name: figure.category ?? 'Personnel', exact: true }).click();
  await saveEntry(page);
}
