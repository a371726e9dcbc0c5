import type { Translation } from '../translation';
import type uk from '../uk/surveys';

export default {
  title: 'Surveys',
  filters: { open: 'Open', closed: 'Closed' },
  empty: {
    open: 'No open surveys',
    closed: 'No closed surveys',
    hint: 'New surveys also appear on Home.',
  },
  questions_one: '{{count}} question',
  questions_other: '{{count}} questions',
  responses_one: '{{count}} response',
  responses_other: '{{count}} responses',
  openUntil: 'until {{date}}',
  closedOn: 'closed {{date}}',
  answered: 'You have answered',
  hasResults: 'Results are in',
  anonymous:
    'This survey is anonymous: your answers are stored apart from the record that you took part.',
  question: {
    single: 'Choose one answer',
    multi: 'Choose all that apply',
    scale: '1 is the lowest, 5 the highest',
    text: 'Optional. Leave out names and places.',
    unanswered: 'Answer this question',
  },
  unanswered: 'Not answered yet: {{numbers}}',
  submit: 'Send answers',
  pendingHint:
    'Your answers are saved on this phone and will be sent as soon as there is a connection. They count if that is before {{time}}.',
  pendingTooLate:
    'Your answers could not be sent in time. They will count only if the survey has been extended.',
  pendingUnsure:
    'It is not yet known whether your answers arrived in time. The next connection will tell.',
  answersTo: 'answers to "{{title}}"',
  someAnswers: 'survey answers',
  answeredElsewhere: 'Your earlier answers are the ones that count',
  thanks: 'Thank you, your answers were sent',
  onlyOnce: 'You can take part only once.',
  resultsAfter: 'The results will be here after {{time}}.',
  resultsPrivate: 'Only the organisers see the results.',
  closed: 'This survey has closed',
  tooFew: 'To keep answers anonymous, results are shown only from {{minimum}} responses up.',
  resultsLater: 'Refresh with a connection to see the results.',
  textPrivate: 'To keep them anonymous, only the organisers read what people wrote.',
  comments: 'Written answers',
  noComments: 'No written answers',
  discard: 'Discard answers',
  discardQuestion: 'Discard the unsent answers?',
  point: 'Rated {{point}}',
  chart: 'Chart of answers: {{question}}',
} satisfies Translation<typeof uk>;
