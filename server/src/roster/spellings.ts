// How units write things. Case, spaces, dots, dashes and Latin look-alikes never matter.
import type { Role } from '@companion/core/api/account';
import type { DocumentStatus } from '@companion/core/api/documents';
import { spellingKey } from '../imports/cells';
import type { Spellings } from '../imports/columns';

const anyOf = (...words: RegExp[]): RegExp =>
  new RegExp(words.map(({ source }) => source).join('|'), 'i');

// A journal also has columns on relatives, on the post itself and on service elsewhere. A group
// title counts only from its start, since the row above a header may as well be the table's title.
const FORMER = /попередн|колишн|дівоч|previous|former/;
const RELATIVE = /родич|рідних|сім.[яї]|дружин|батьк[аиі]|матері(?!а)|дитин|діт|контактн\S+ особ/;
const OF_THE_PERSON = {
  unlessNoted: anyOf(FORMER, RELATIVE, /чоловік/),
  unlessUnder: new RegExp(
    `^(?:(?:відомості|дані|про|близьк\\S+|найближч\\S+|член\\S*|склад) )*(?:${RELATIVE.source})`,
    'i',
  ),
};
const OWN_NAME = {
  ...OF_THE_PERSON,
  unlessNoted: anyOf(OF_THE_PERSON.unlessNoted, /відмін|давальн|родов|латин/),
};
const OWN_RANK = {
  unlessNoted: anyOf(FORMER, /штат|шпк|посад/),
  unlessUnder: /^(?:за штатом|по штату|штатна посада$)/i,
};
const OF_THIS_POSTING = {
  unlessNoted: anyOf(FORMER, /звідки|куди/),
  unlessUnder: /^(?:попереднє місце|звідки|куди)/i,
};

export const HEADERS = {
  code: { uk: 'Код', synonyms: ['в/ч', 'Військова частина', 'Код частини', 'Умовне найменування'] },
  name: { uk: 'Назва', synonyms: ['Назва частини', 'Найменування', 'Дійсне найменування'] },
  corps: { uk: 'Корпус', synonyms: ['Армійський корпус'] },

  // A tax number is the key only on the operator's word: the same people may be stored by another.
  service_number: { uk: 'Особистий номер', synonyms: ['Особистий №', 'Особовий номер'] },
  email: {
    uk: 'Електронна пошта',
    synonyms: [
      'E-mail',
      'Ел. пошта',
      'Електронна адреса',
      'Адреса електронної пошти',
      'Email address',
    ],
    ...OF_THE_PERSON,
  },
  full_name: {
    uk: 'ПІБ',
    synonyms: [
      'ПІБ',
      'ПІП',
      "Прізвище, ім'я, по батькові",
      "Прізвище, ім'я та по батькові",
      "Прізвище, власне ім'я, по батькові",
      "Прізвище, власне ім'я та по батькові",
      "Прізвище та ім'я",
    ],
    ...OWN_NAME,
  },
  last_name: { uk: 'Прізвище', synonyms: ['Surname'], ...OWN_NAME },
  first_name: { uk: "Ім'я", synonyms: ["Власне ім'я", 'Given name'], ...OWN_NAME },
  patronymic: { uk: 'По батькові', ...OWN_NAME },
  birth_date: {
    uk: 'Дата народження',
    synonyms: ['Дата народж.', 'Дата нар.', 'Число, місяць, рік народження', 'Date of birth'],
    ...OF_THE_PERSON,
  },
  // «ШПК» is the rank that the post calls for.
  rank: {
    uk: 'Звання',
    synonyms: ['Військове звання', 'в/звання', 'Фактичне звання', 'Звання фактичне'],
    ...OWN_RANK,
  },
  position: {
    uk: 'Посада',
    synonyms: ['Найменування посади', 'Назва посади', 'Займана посада', 'Військова посада'],
    ...OF_THIS_POSTING,
  },
  unit_code: {
    uk: 'Військова частина',
    synonyms: ['в/ч', '№ в/ч', 'Номер в/ч', 'Номер військової частини', 'Код частини'],
    ...OF_THIS_POSTING,
  },
  role: { uk: 'Роль' },
  issuer: { uk: 'Орган видачі' },
  document_status: { uk: 'Статус документа' },
  defender_id_number: { uk: 'Номер ID захисника' },
  defender_id_valid_until: { uk: 'ID захисника дійсний до' },
  contract_end: {
    uk: 'Кінець контракту',
    synonyms: [
      'Дата закінчення контракту',
      'Дата завершення контракту',
      'Закінчення контракту',
      'Контракт до',
    ],
    ...OF_THIS_POSTING,
  },
} satisfies Record<string, Spellings>;

export const ROLE_WORDS: [Role, ...string[]][] = [
  ['member', 'військовослужбовець'],
  ['reviewer'],
  ['editor', 'редактор'],
];

export const STATUS_WORDS: [DocumentStatus, ...string[]][] = [
  ['valid', 'дійсний', 'чинний'],
  ['suspended', 'призупинений', 'призупинено'],
  ['revoked', 'анульований', 'анульовано', 'відкликаний', 'відкликано'],
];

/** Other forms of a word in a rank's name. */
export const RANK_WORDS: Record<string, string[]> = {
  старший: ['ст.', 'старш.'],
  молодший: ['мол.', 'мл.'],
  головний: ['гол.'],
  солдат: ['солд.'],
  сержант: ['серж.'],
  лейтенант: ['лейт.'],
  підполковник: ['підполк.'],
  полковник: ['полк.'],
  генерал: ['ген.'],
  бригадний: ['бриг.'],
  прапорщик: ['прап.'],
  рядовий: ['ряд.'],
  матрос: ['матр.'],
  корабельний: ['кор.'],
  медичної: ['мед.'],
  служби: ['сл.'],
  юстиції: ['юст.'],
  рангу: ['р.'],
  статті: ['ст.'],
  1: ['І', '1-го', '1-ї', 'першого', 'першої'],
  2: ['ІІ', '2-го', '2-ї', 'другого', 'другої'],
  3: ['ІІІ', '3-го', 'третього'],
};

/** Here the dash does matter: «с-т» is a sergeant, and «ст.» is not. Longer ones come first. */
export const RANK_CONTRACTIONS: Record<string, string> = {
  'п/п-к': 'підполковник',
  'п-к': 'полковник',
  'с-т': 'сержант',
  'л-т': 'лейтенант',
  'к-н': 'капітан',
  'м-р': 'майор',
  'пр-к': 'прапорщик',
  'ст-на': 'старшина',
  'м/с': 'медичної служби',
};

/** No first name ends so. */
export const LIKE_A_PATRONYMIC = /(?:[аоеє]вич|[іїое]вна|ілліч|лукич|кузьмич|хомич)$/i;

/** Words that belong to the patronymic before them. */
export const PATRONYMIC_ENDINGS = ['огли', 'оглу', 'кизи', 'гизи', 'кізі'];

function saysOneOf(...phrases: string[]): (cell: unknown) => boolean {
  const keys = new Set(phrases.map(spellingKey));
  const longest = 2 * Math.max(...phrases.map(({ length }) => length));
  return (cell) =>
    typeof cell === 'string' && cell.length <= longest && keys.has(spellingKey(cell));
}

/** In place of a contract's end. */
export const saysOpenEnded = saysOneOf(
  'open',
  'безстроково',
  'безстроковий',
  'до демобілізації',
  'до оголошення демобілізації',
  'до оголошення рішення про демобілізацію',
  'до закінчення особливого періоду',
  'до завершення особливого періоду',
  'до кінця особливого періоду',
  'до закінчення особливого періоду або до оголошення демобілізації',
  'до закінчення особливого періоду або до оголошення рішення про демобілізацію',
  'до закінчення воєнного стану',
);

/** In place of a name or a number. */
export const saysVacant = saysOneOf(
  'вакант',
  '(вакант)',
  'вакансія',
  'вакантна',
  'вакантно',
  'вакантна посада',
  'посада вакантна',
  'vacant',
);

/** In place of a rank. */
export const saysCivilian = saysOneOf(
  ...['працівник', 'працівниця', 'прац.', 'службовець'].flatMap((word) =>
    ['', 'ЗСУ', 'ЗС України', 'Збройних Сил України'].map((of) => `${word} ${of}`),
  ),
  'пр. ЗСУ',
  'державний службовець',
  'держслужбовець',
  'цивільний',
  'цивільна',
  'цивільний працівник',
  'civilian',
);
