const NUL = 'a\u0000b';
const LONE_SURROGATE = 'a\ud800';
/** Marks in the wrong order, which take the square of their number to normalise. */
export const marked = (count: number): string => 'а' + '\u0301\u0323'.repeat(count / 2);
/** Longer than any field, yet within most limits on a body. */
export const OVERLONG = 90_000;
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

const BAD_DATES = ['2027-02-30', '0000-01-01', '0001-01-01', '9999-12-31'];
const BAD_TIMES = BAD_DATES.map((date) => `${date}T23:59:59.999Z`);
const BAD_NUMBERS = [-1, 0.5, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308];
const ODD_TEXTS = [marked(60), marked(1880), '\u0301\u200B\u0323\u202E'.repeat(20), '\uFDFA👩‍👩‍👧'];
const BAD_TEXTS = [
  '',
  ' ',
  ...ODD_TEXTS,
  NUL,
  LONE_SURROGATE,
  'я'.repeat(5000),
  `'"\\%_{},;--`,
  '__proto__',
];
const OTHER_TYPES = [null, true, 1, 'text', [], {}];

function badValuesFor(value: unknown): unknown[] {
  if (typeof value === 'number') return BAD_NUMBERS;
  if (Array.isArray(value)) return [Array(200).fill(value[0]), [value]];
  if (typeof value === 'object') return [{ [marked(OVERLONG)]: 1 }];
  if (typeof value !== 'string') return [];
  const texts = [...BAD_TEXTS, marked(OVERLONG)];
  if (/^\d{4}-\d\d-\d\d/.test(value)) return [...texts, ...BAD_DATES, ...BAD_TIMES];
  return [...texts, NO_SUCH_ID, value.toUpperCase()];
}

export interface Spoiling {
  /** Keys are given by position, since ids among them differ from one sample to the next. */
  place: number[];
  value: unknown;
}

/** Every way to spoil one value of a JSON body, at any depth; `undefined` leaves it out. */
export function spoilingsOf(body: unknown, place: number[] = []): Spoiling[] {
  const own = [undefined, ...OTHER_TYPES, ...badValuesFor(body)].map((value) => ({ place, value }));
  if (typeof body !== 'object' || body === null) return own;
  const children = Object.values(body).slice(0, Array.isArray(body) ? 1 : undefined);
  return [...own, ...children.flatMap((child, at) => spoilingsOf(child, [...place, at]))];
}

export function spoil(body: unknown, { place: [next, ...rest], value }: Spoiling): unknown {
  if (next === undefined) return value;
  const entries = Object.entries(body as object).map(([key, child], at) => [
    key,
    at === next ? spoil(child, { place: rest, value }) : child,
  ]);
  return Array.isArray(body) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** Bodies that are broken as a whole, by content type. */
export const BROKEN_BODIES: [type: string, payload: string | Buffer][] = [
  ['application/json', '{"title":'],
  ['application/json', '{"__proto__":{"role":"editor"}}'],
  ['application/json', '{"version":1e999}'],
  ['application/json', '['.repeat(5000) + ']'.repeat(5000)],
  ['application/json', Buffer.from([0x7b, 0xff, 0xfe, 0x00, 0x7d])],
  ['text/plain', 'text'],
  ['image/png', 'not a picture'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', '--'],
  [';;', '{}'],
];

/** Values for a path or a query, already percent-encoded. */
export const BAD_URL_VALUES = [
  ...[...BAD_TEXTS, ...BAD_DATES, ...BAD_NUMBERS, NO_SUCH_ID]
    .filter((value) => value !== LONE_SURROGATE)
    .map((value) => encodeURIComponent(value)),
  '%ED%A0%80',
  '%',
];

const KEY_PARTS = [...BAD_DATES, ...BAD_TIMES, ...BAD_NUMBERS, NUL, LONE_SURROGATE];

/** Cursors shaped like those of each list, around values that no row has. */
export const FORGED_CURSORS = [
  ...OTHER_TYPES,
  ...KEY_PARTS.flatMap((part) => [part, [part, NO_SUCH_ID], ['2027-01-01', part]]),
].map((key) => Buffer.from(JSON.stringify(key)).toString('base64url'));
