import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { monthsBetween, plusDays, plusMonths } from './calendar';
import { needsReminder, presentContract, renewalStart } from './myContract';
import { contractOrder, doubtsAbout, type ContractOrder } from './order';
import { overlapsOf, type ContractReport, type RecordedContract } from './overlaps';
import { assessTerm } from './terms';
import { sampleTerm } from './testing/sampleTerm';

const TODAY = '2027-03-15';
const ending = (contractEnd: string | null): RecordedContract => ({
  contractEnd,
  contractOpenEnded: false,
});
const OPEN_ENDED = { contractEnd: null, contractOpenEnded: true };
const order: ContractOrder = {
  number: '45-РС',
  date: TODAY,
  start: '2027-04-01',
  end: '2028-04-01',
};

describe('overlaps', () => {
  const year = (start: string) => ({ start, end: plusMonths(start, 12) });
  const approved: ContractReport = {
    id: 'first',
    status: 'approved',
    registerNumber: 'А0001-2027-1',
    contract: { term: sampleTerm(), expectedStart: TODAY, expectedEnd: '2028-03-15' },
    order: null,
  };

  test.each([
    [ending(null), []],
    [ending(TODAY), []],
    [ending('2027-03-16'), [{ with: 'record', end: '2027-03-16' }]],
    [OPEN_ENDED, [{ with: 'record', end: null }]],
  ])('with the record’s %j', (record, expected) => {
    expect(overlapsOf(year(TODAY), record, [])).toEqual(expected);
  });

  test.each([
    ['2026-03-15', 0],
    ['2026-03-16', 1],
    ['2028-03-14', 1],
    ['2028-03-15', 0],
  ])('of a year from %s with an approved contract that has no order: %i', (start, count) => {
    expect(overlapsOf(year(start), ending(null), [approved])).toHaveLength(count);
  });

  test('an ordered contract counts once, by its order’s dates', () => {
    expect(overlapsOf(year('2028-03-20'), ending(order.end), [{ ...approved, order }])).toEqual([
      {
        with: 'report',
        reportId: 'first',
        registerNumber: 'А0001-2027-1',
        orderNumber: '45-РС',
        start: order.start,
        end: order.end,
      },
    ]);
  });

  test('a report that was not approved does not count', () => {
    expect(overlapsOf(year(TODAY), ending(null), [{ ...approved, status: 'rejected' }])).toEqual(
      [],
    );
  });
});

describe('an order', () => {
  test.each<[Partial<ContractOrder>, string, string[]]>([
    [{}, '2003-01-01', []],
    [{ end: '2028-03-31' }, '2003-01-01', ['length']],
    [{ date: '2027-03-16' }, '2003-01-01', ['datedAhead']],
    [{}, '2009-04-02', ['tooYoung']],
    [{}, '2002-04-01', ['tooOld']],
    [{ end: '2029-04-01' }, '2003-01-01', ['length', 'ageAtEnd']],
  ])('with %j, for someone born on %s, raises %j', (change, birthDate, doubts) => {
    const term = sampleTerm({ minAge: 18, maxAge: 24, ageLimit: 26 });
    const known = { term, member: { birthDate, contractEnd: null }, earlier: null, today: TODAY };
    expect(doubtsAbout({ ...order, ...change }, known)).toEqual(doubts);
  });

  test.each([
    ['2027-03-31', null, false],
    ['2030-01-01', null, true],
    ['2030-01-01', '2029-01-01', true],
    ['2030-01-01', '2030-01-01', false],
    ['2030-01-01', order.end, false],
  ])('over a record that ends on %s and an entry to %s, is doubted: %s', (contractEnd, end, is) => {
    const member = { birthDate: '2003-01-01', contractEnd };
    const earlier = end ? { ...order, end } : null;
    const doubts = doubtsAbout(order, { term: sampleTerm(), member, earlier, today: TODAY });
    expect(doubts).toEqual(is ? ['recordEndsLater'] : []);
  });

  test('has its number stored on one line, without the sign', () => {
    expect(contractOrder.parse({ ...order, number: ' № 12/3\n дск' }).number).toBe('12/3 дск');
  });
});

describe('the member’s own contract', () => {
  test.each([
    [ending(null), 'none', false, null],
    [OPEN_ENDED, 'openEnded', false, null],
    [ending('2028-03-14'), 'running', false, null],
    [ending('2027-06-14'), 'running', false, '2027-06-15'],
    [ending('2027-06-13'), 'running', true, '2027-06-14'],
    [ending(TODAY), 'running', true, '2027-03-16'],
    [ending('2027-03-10'), 'ended', true, TODAY],
    [ending('2025-03-10'), 'ended', false, TODAY],
  ])('%j is %s; reminded: %s; renews from %s', (record, ...expected) => {
    const contract = presentContract(record, TODAY);
    expect([contract.state, needsReminder(contract), renewalStart(contract, TODAY)]).toEqual(
      expected,
    );
  });

  test('a renewal that is offered is neither too late nor an overlap', () => {
    fc.assert(
      fc.property(fc.integer({ min: -400, max: 400 }), (daysLeft) => {
        const record = ending(plusDays(TODAY, daysLeft));
        const start = renewalStart(presentContract(record, TODAY), TODAY);
        fc.pre(start !== null);
        const soldier = { rankId: 2, birthDate: '2000-01-01' };
        const { eligible, expectedEnd: end } = assessTerm(sampleTerm(), soldier, TODAY, start);
        expect([eligible, overlapsOf({ start, end }, record, [])]).toEqual([true, []]);
      }),
      { seed: 1, examples: [[364], [0], [-1]] },
    );
  });

  test('the months left never pass the end, and one more would', () => {
    fc.assert(
      fc.property(fc.nat(800), fc.nat(2000), (offset, days) => {
        const from = plusDays(TODAY, offset);
        const to = plusDays(from, days);
        const months = monthsBetween(from, to);
        return plusMonths(from, months) <= to && to < plusMonths(from, months + 1);
      }),
      { seed: 1 },
    );
  });
});
