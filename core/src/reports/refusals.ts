import type { Bilingual } from '../people/language';
import { MAX_DAYS_TO_START } from './terms';
import { MAX_TEXT_LENGTH } from './text';

export const MAX_ORDER_NUMBER_LENGTH = 40;
export const SUBMISSIONS_A_DAY = 30;

/** Every reason to refuse a report, by its error `code`. Forms and the server show the same words. */
export const REFUSALS = {
  termRequired: { uk: 'Оберіть контракт', en: 'Choose a contract' },
  consentRequired: {
    uk: 'Підтвердьте, що погоджуєтеся з умовами контракту',
    en: 'Confirm that you agree to the conditions of the contract',
  },
  phoneInvalid: {
    uk: 'Введіть номер телефону, наприклад 067 123 45 67',
    en: 'Enter a phone number, such as 067 123 45 67',
  },
  dateInvalid: { uk: 'Вкажіть правильну дату', en: 'Enter a valid date' },
  reasonRequired: { uk: 'Вкажіть причину', en: 'Give the reason' },
  unitRequired: { uk: 'Оберіть військову частину', en: 'Choose a unit' },
  textTooLong: {
    uk: `Скоротіть текст до ${MAX_TEXT_LENGTH} знаків`,
    en: `Shorten the text to ${MAX_TEXT_LENGTH} characters`,
  },
  commentRequired: {
    uk: 'Щоб відхилити чи повернути рапорт, додайте коментар',
    en: 'Add a comment to reject or return a report',
  },
  orderNumberInvalid: {
    uk: `Вкажіть номер наказу, до ${MAX_ORDER_NUMBER_LENGTH} знаків`,
    en: `Give the order’s number, in up to ${MAX_ORDER_NUMBER_LENGTH} characters`,
  },
  endBeforeStart: {
    uk: 'Контракт має завершуватися пізніше, ніж починається',
    en: 'The contract must end after it starts',
  },

  termInactive: {
    uk: 'Цей контракт зараз не пропонується. Оберіть інший',
    en: 'This contract is not on offer now. Choose another',
  },
  termChanged: {
    uk: 'Умови контракту змінилися. Прочитайте їх і погодьтеся ще раз',
    en: 'The conditions of this contract have changed. Read them and agree again',
  },
  rankCategory: {
    uk: 'Цей контракт не передбачено для вашого звання',
    en: 'This contract is not open to your rank',
  },
  tooYoung: {
    uk: 'На дату початку ви ще не досягнете потрібного віку',
    en: 'On the start date you will be under the minimum age',
  },
  tooOld: {
    uk: 'На дату початку ваш вік перевищуватиме дозволений',
    en: 'On the start date you will be over the maximum age',
  },
  ageAtEnd: {
    uk: 'Контракт завершився б після досягнення вами граничного віку',
    en: 'The contract would end after you reach the age limit',
  },
  startTooLate: {
    uk: `Контракт має початися протягом ${MAX_DAYS_TO_START} днів`,
    en: `The contract must start within ${MAX_DAYS_TO_START} days`,
  },
  leftInFuture: {
    uk: 'Дата залишення частини не може бути в майбутньому',
    en: 'The date you left cannot be in the future',
  },
  leftBeforeService: {
    uk: 'На цю дату ви ще не могли служити. Перевірте рік',
    en: 'You could not have been serving on that date. Check the year',
  },
  unknownUnit: { uk: 'Такої військової частини не знайдено', en: 'There is no such unit' },
  ownUnit: { uk: 'Ви вже служите в цій частині', en: 'You already serve in this unit' },
  outsideCorps: {
    uk: 'Перевестися можна лише до частини 16-го або 19-го армійського корпусу',
    en: 'You can transfer only to a unit of the 16th or 19th Army Corps',
  },

  openReportExists: {
    uk: 'У вас уже є відкритий рапорт цього типу',
    en: 'You already have an open report of this type',
  },
  staleVersion: {
    uk: 'Рапорт тим часом змінився. Перегляньте його ще раз',
    en: 'The report has changed meanwhile. Look at it again',
  },
  transitionNotAllowed: {
    uk: 'У теперішньому статусі рапорту ця дія неможлива',
    en: 'This cannot be done in the report’s present status',
  },
  notDraft: { uk: 'Цей рапорт уже подано', en: 'This report has already been submitted' },
  notSubmitted: {
    uk: 'Надрукувати можна лише поданий рапорт',
    en: 'Only a submitted report can be printed',
  },
  noOrderDue: {
    uk: 'Наказ вносять лише до погодженого рапорту на контракт',
    en: 'An order can be recorded only for an approved contract report',
  },
  tooManySubmissions: {
    uk: `За добу можна подати не більше ${SUBMISSIONS_A_DAY} рапортів. Спробуйте пізніше`,
    en: `You can submit ${SUBMISSIONS_A_DAY} reports a day at most. Try again later`,
  },
  idTaken: {
    uk: 'Цей ідентифікатор належить іншому рапорту',
    en: 'This id belongs to another report',
  },

  reportNotFound: { uk: 'Рапорт не знайдено', en: 'Report not found' },
  ownReport: {
    uk: 'Власний рапорт розглядати не можна',
    en: 'You cannot review your own report',
  },
  authorOnly: {
    uk: 'Це може зробити лише автор рапорту',
    en: 'Only the report’s author can do this',
  },
  reviewersOnly: {
    uk: 'Черга рапортів доступна лише тим, хто їх розглядає',
    en: 'Only reviewers can see the queue',
  },
} satisfies Record<string, Bilingual>;

export type Refusal = keyof typeof REFUSALS;

export function isRefusal(code: string | undefined): code is Refusal {
  return Object.keys(REFUSALS).some((known) => known === code);
}
