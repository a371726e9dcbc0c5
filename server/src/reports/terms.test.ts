import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { openOffice, sampleTerms, type Office } from './testing/office';
import { accepted, decide, filing, move, outcome, PAYLOADS, submit } from './testing/requests';

let office: Office;
beforeEach(async () => void (office = await openOffice()));
afterEach(() => office.close());

async function offered(query = '', member = office.member): Promise<Record<string, any>> {
  const { body } = await member.get(`/contract-terms${query}`);
  return Object.fromEntries(body.items.map((term: { id: string }) => [term.id, term]));
}

test('terms on offer are listed shortest first, each judged for the caller', async () => {
  const terms = await offered('?startDate=2027-04-30');
  expect(Object.keys(terms)).toEqual([
    'assault-10',
    'basic-24',
    'combat-24',
    'standard-36',
    'standard-60',
  ]);
  expect(terms['assault-10']).toMatchObject({ eligible: true, expectedEnd: '2028-02-29' });
  expect(terms['standard-60']).toMatchObject({ eligible: false, reasons: ['rankCategory'] });

  const nearSixty = await office.signIn('long-name@example.org');
  expect((await offered('', nearSixty))['standard-36']).toMatchObject({
    reasons: ['ageAtEnd'],
    overlapsContract: true,
  });
  expect((await office.member.get('/contract-terms?startDate=9999-12-31')).status).toBe(400);
});

test('an offer ends at midnight in Kyiv', async () => {
  await office.changeTerm('combat-24', { availableTo: '2027-01-06' });
  office.clock.set('2027-01-06T21:59:59Z');
  expect(await offered()).toHaveProperty('combat-24');
  office.clock.advance(1000);
  expect(await offered()).not.toHaveProperty('combat-24');
  expect(await outcome(office.member.post('/reports', filing()))).toBe('409 termInactive');
});

test('a report keeps its term and can be approved after that is changed and retired', async () => {
  const submitted = await submit(office.member);
  await office.changeTerm('combat-24', { months: 30, active: false });
  expect(await decide(office.reviewer, submitted, 'approved')).toMatchObject({
    status: 'approved',
    contract: submitted.contract,
    review: { termOutdated: true },
  });
});

test('a resubmission needs a term on offer, in its present version', async () => {
  const returned = await decide(office.reviewer, await submit(office.member), 'returned');
  const resubmit = (termVersion: number) =>
    move(office.member, returned, 'submitted', { payload: { ...PAYLOADS.contract, termVersion } });
  await office.changeTerm('combat-24', { active: false });
  expect(await outcome(resubmit(1))).toBe('409 termInactive');
  await office.changeTerm('combat-24', { months: 30 });
  expect(await outcome(resubmit(1))).toBe('409 termChanged');
  expect((await accepted(resubmit(2))).contract?.expectedEnd).toBe('2029-07-06');
});

test('the reviewer sees the member, the rule checks and an overlap', async () => {
  const { id } = await submit(await office.signIn('long-name@example.org'));
  expect((await accepted(office.outsideReviewer.get(`/reports/${id}`))).review).toMatchObject({
    member: { serviceNumber: '00100006', birthDate: '1968-02-29', contractEnd: '2027-09-30' },
    checks: ['rankCategory', 'tooYoung', 'startTooLate'].map((rule) => ({ rule, passed: true })),
    overlapsContract: true,
    termOutdated: false,
  });
});

describe('import terms', () => {
  test('raises a version only when what members agree to has changed', async () => {
    const resaved = JSON.stringify(await sampleTerms())
      .normalize('NFD')
      .replaceAll(' ', '\u00A0');
    const same = await office.importTerms(Buffer.from(resaved));
    expect(same.stdout).toContain('0 added, 0 changed, 6 unchanged');

    const rankCategories = ['officer', 'nco', 'private'];
    await office.changeTerm('combat-24', { availableTo: '2030-01-01', rankCategories });
    await office.changeTerm('basic-24', { conditions: { uk: 'Нові', en: 'New' } });
    await office.changeTerm('youth-12', { active: true });
    expect(await offered()).toMatchObject({
      'combat-24': { version: 1, availableTo: '2030-01-01' },
      'basic-24': { version: 2 },
      'youth-12': { version: 1, reasons: ['tooOld'] },
      'assault-10': { version: 1 },
    });
  });

  test('names every fault and takes nothing, unless told to skip bad rows', async () => {
    const [sample] = await sampleTerms();
    const file = [
      { ...sample, id: 'good' },
      { ...sample, id: 'misspelt', maxage: 24 },
      { ...sample, id: 'dotted', months: 0, availableFrom: '01.02.2027' },
      { ...sample, id: 'reversed', minAge: 30, maxAge: 20 },
      { ...sample, id: 'twice' },
      { ...sample, id: 'twice' },
      null,
    ];
    const before = Object.keys(await offered());
    const { code, stderr } = await office.importTerms(file);
    expect(code).toBe(1);
    for (const fault of [
      /row 2: .*"maxage"/,
      /row 3, column months/,
      /row 3, column availableFrom: must be a date/,
      /row 4, column maxAge: is below minAge/,
      /row 5, column id/,
      /row 6, column id/,
      /row 7/,
    ]) {
      expect(stderr).toMatch(fault);
    }

    const rehearsal = await office.importTerms(file, '--skip-bad-rows', '--dry-run');
    expect(rehearsal.stdout).toContain('1 added, 0 changed, 0 unchanged, 6 skipped');
    expect(Object.keys(await offered())).toEqual(before);
    await office.importTerms(file, '--skip-bad-rows');
    expect(Object.keys(await offered()).sort()).toEqual([...before, 'good'].sort());
  });

  test('reads a Windows file when told its encoding', async () => {
    const [sample] = await sampleTerms();
    const [text, uk] = [{ uk: 'x', en: 'x' }, '\xC1\xEE\xE9\xEE\xE2\xE8\xE9'];
    const json = JSON.stringify([{ ...sample, conditions: text, title: { ...text, uk } }]);
    const file = Buffer.from(json, 'latin1');
    expect((await office.importTerms(file)).stderr).toContain('--encoding windows-1251');
    await office.importTerms(file, '--encoding', 'windows-1251');
    expect((await offered())['assault-10'].title.uk).toBe('Бойовий');
  });
});
