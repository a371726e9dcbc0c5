import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changesBetween, termChangesBetween } from './changes';
import { PAYLOAD_SCHEMAS } from './payloads';
import { sampleTerm } from './testing/sampleTerm';
import { tidyText } from './text';
import { transferRefusal } from './transfer';
import type { ReportType } from './transitions';
import { searchUnits } from './unitSearch';

const phone = '+380671234567';
const complete = {
  contract: { termId: 'combat-24', termVersion: 1, phone, consent: true },
  returnAfterLeave: { leftOn: '2026-11-02', reason: 'Хворіла мати', phone },
  corpsTransfer: { targetUnitCode: 'А0002', phone },
};

test('untouched optional fields are dropped, and the rest is stored in one spelling', () => {
  const typed = { targetUnitCode: 'в/ч a-0002', phone: '067 123 45 67', note: '  ' };
  expect(PAYLOAD_SCHEMAS.corpsTransfer.parse(typed)).toEqual(complete.corpsTransfer);
});

test.each<[ReportType, object, string]>([
  ['contract', { termId: '' }, 'termRequired'],
  ['contract', { consent: false }, 'consentRequired'],
  ['contract', { consent: undefined }, 'consentRequired'],
  ['contract', { phone: '067' }, 'phoneInvalid'],
  ['contract', { startDate: '2027-02-29' }, 'dateInvalid'],
  ['contract', { startDate: '9999-12-31' }, 'dateInvalid'],
  ['contract', { note: 'я'.repeat(2001) }, 'textTooLong'],
  ['returnAfterLeave', { leftOn: undefined }, 'dateInvalid'],
  ['returnAfterLeave', { reason: ' \u200B\n' }, 'reasonRequired'],
  ['corpsTransfer', { targetUnitCode: 'в/ч' }, 'unitRequired'],
])('%s, case %#', (type, change, refusal) => {
  const { error } = PAYLOAD_SCHEMAS[type].safeParse({ ...complete[type], ...change });
  expect(error?.issues.map((issue) => issue.message)).toEqual([refusal]);
});

test('tidying keeps letters, line breaks, markup and emoji', () => {
  const text = 'Ґанок, п’ять, обʼєкт\n<b>&amp;</b> 👩‍🚒';
  expect(tidyText(` ${text}\0\r\n`)).toBe(text);
});

test('tidy text is always something that PostgreSQL can store', () => {
  const codeUnit = fc.oneof(fc.nat(0x7f), fc.integer({ min: 0xd700, max: 0xe000 }));
  fc.assert(
    fc.property(fc.array(codeUnit), (units) => {
      expect(tidyText(String.fromCharCode(...units))).not.toMatch(/[\0\p{Surrogate}]/u);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('changes list what was edited, added and removed', () => {
  const before = { ...complete.contract, note: 'Стара' };
  const after = { ...complete.contract, phone: '+380501234567', startDate: '2027-05-01' };
  expect(changesBetween(before, before)).toEqual([]);
  expect(changesBetween(before, after)).toEqual(['startDate', 'phone', 'note']);
});

test.each([
  [{ code: 'А0002', corps: 16 }, null],
  [{ code: 'А0003', corps: 19 }, null],
  [{ code: 'А0001', corps: 16 }, 'ownUnit'],
  [{ code: 'А0004', corps: null }, 'outsideCorps'],
  [{ code: 'А0005', corps: 20 }, 'outsideCorps'],
  [undefined, 'unknownUnit'],
])('a transfer from А0001 to %j: %s', (target, refusal) => {
  expect(transferRefusal(target, 'А0001')).toBe(refusal);
});

test('every field of a term that a member agrees to is compared, and no other', () => {
  const changed = sampleTerm({ months: 36, ageLimit: 60, title: { en: 'Longer', uk: 'Річний' } });
  expect(termChangesBetween(sampleTerm(), changed)).toEqual(['title', 'months', 'ageLimit']);
  const alike = sampleTerm({ active: false, rankCategories: ['officer', 'nco', 'private'] });
  expect(termChangesBetween(sampleTerm(), alike)).toEqual([]);
});

test.each([
  ['93 механізована', ['А0012']],
  ['Механізована  93-тя', ['А0012']],
  ['в/ч a0012', ['А0012']],
  ['бригада 0014', ['А0014']],
  ['', ['А0012', 'А0014']],
  ['93 десантна', []],
])('a search of units for «%s» finds %j', (typed, codes) => {
  const units = [
    { code: 'А0012', name: '93 окрема механізована бригада', corps: 19 },
    { code: 'А0014', name: '7 окрема десантна бригада', corps: 16 },
  ];
  expect(searchUnits(units, typed).map(({ code }) => code)).toEqual(codes);
});
