import type { OfferInput } from '@companion/core/api/benefits';
import type { EditorResource } from '@companion/core/api/editing';
import type { PostInput } from '@companion/core/api/feed';
import type { HitStat } from '@companion/core/api/statistics';
import type { SurveyInput } from '@companion/core/api/surveys';
import type { CourseInput, TestQuestionInput } from '@companion/core/api/training';

const postInput: PostInput = {
  title: 'Відпустка: п’ять кроків',
  body: '# Крок 1\n\nНапишіть **рапорт**.',
  kind: 'article',
  videoUrl: null,
  coverUrl: 'https://example.org/cover.webp',
  tags: ['права'],
  published: true,
};

/** The second option is always the right one. */
export const testQuestions = (length: number): TestQuestionInput[] =>
  Array.from({ length }, (_, at) => ({
    text: `Запитання ${at + 1}`,
    kind: 'single',
    options: ['Ні', 'Так'],
    correct: [1],
  }));

export const courseInput: CourseInput = {
  title: 'Військове лідерство',
  authorName: 'Олена Коваль',
  description: 'Для командирів відділень',
  passPercent: 70,
  published: true,
  lessons: ['Довіра', 'Наказ', 'Розбір'].map((title) => ({ title, body: title, videoUrl: null })),
  questions: testQuestions(10),
};

export const surveyInput: SurveyInput = {
  title: 'Харчування',
  opensAt: '2020-01-01T00:00:00.000Z',
  closesAt: '2120-01-01T00:00:00.000Z',
  status: 'open',
  resultsPublic: true,
  questions: [
    { text: 'Чи вистачає?', kind: 'single', options: ['Так', 'Ні'] },
    { text: 'Чого бракує?', kind: 'multi', options: ['Овочів', 'Фруктів', 'Риби'] },
    { text: 'Оцінка', kind: 'scale', options: [] },
    { text: 'Побажання', kind: 'text', options: [] },
  ],
};

const offerInput: OfferInput = {
  category: 'fuel',
  partner: 'Мережа «Приклад»',
  title: 'Знижка на пальне',
  terms: 'Покажіть код на касі.',
  codeMode: 'personal',
  link: null,
  validUntil: '2120-01-01',
  active: true,
};

const statInput: HitStat = { date: '2026-03-01', category: 'tank', count: 4 };

export const EDITOR_INPUTS = {
  posts: postInput,
  courses: courseInput,
  surveys: surveyInput,
  offers: offerInput,
  statistics: statInput,
} satisfies Record<EditorResource, object>;
