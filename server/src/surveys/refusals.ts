import { MIN_RESPONSES_FOR_RESULTS } from '@companion/core/surveys/lifecycle';
import { ApiError } from '../platform/errors';

const REFUSALS = {
  badAnswers: {
    status: 400,
    uk: 'Відповіді не відповідають запитанням цього опитування',
    en: "The answers do not fit this survey's questions",
  },
  alreadyAnswered: {
    status: 409,
    uk: 'Ви вже взяли участь у цьому опитуванні',
    en: 'You have already answered this survey',
  },
  surveyClosed: { status: 409, uk: 'Опитування вже завершено', en: 'This survey is closed' },
  resultsPrivate: {
    status: 403,
    uk: 'Результати цього опитування не оприлюднюють',
    en: 'The results of this survey are not public',
  },
  surveyNotClosed: {
    status: 409,
    uk: 'Результати з’являться після завершення опитування',
    en: 'The results are shown once the survey closes',
  },
  tooFewResponses: {
    status: 409,
    uk: `Відповідей менше ніж ${MIN_RESPONSES_FOR_RESULTS}, тому результати приховано заради анонімності`,
    en: `With fewer than ${MIN_RESPONSES_FOR_RESULTS} responses, the results are hidden to keep them anonymous`,
  },
  surveyFrozen: {
    status: 409,
    uk: 'Опитування вже розпочалося: не можна змінити запитання, перенести початок або повернути його в чернетки',
    en: 'The survey has opened: its questions and start cannot change, and it cannot become a draft',
  },
  surveyCannotReopen: {
    status: 409,
    uk: 'Завершене опитування не можна відкрити знову. Створіть нове',
    en: 'A closed survey cannot be reopened. Create a new one',
  },
};

export function refusal(code: keyof typeof REFUSALS): ApiError {
  const { status, ...text } = REFUSALS[code];
  return new ApiError(status, code, text);
}
