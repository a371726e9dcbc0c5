import type { Report } from '@companion/core/api/reports';
import type { ReportStatus } from '@companion/core/reports/transitions';
import type { Typing } from '@/lib/stores/reportTyping';
import {
  displacedBy,
  entriesOf,
  formStart,
  openEntryOf,
  replacesUnseen,
  type OutgoingReport,
} from './entries';

const report = (id: string, status: ReportStatus, updatedAt = '2027-01-01') =>
  ({
    id,
    type: 'contract',
    status,
    version: 2,
    updatedAt,
    payload: { note: 'saved', consent: true },
  }) as Report;

const pending = (id: string) =>
  ({
    id,
    queuedAt: '2027-01-02',
    refusal: null,
    shown: { type: 'contract', payload: { note: 'outgoing', consent: true } },
  }) as OutgoingReport;
const refused = (id: string) => ({ ...pending(id), refusal: { code: 'no', message: 'No' } });
const typed = (reportId: string): Typing => ({ reportId, values: { note: 'typed' } });

test('reports are grouped with what needs the member first, newest first within a group', () => {
  const reports = [
    report('old', 'approved', '2026-01-01'),
    report('new', 'approved', '2026-06-01'),
    report('back', 'returned'),
  ];
  const ids = entriesOf(reports, [pending('p'), refused('r')]).map(({ id }) => id);
  expect(ids).toEqual(['r', 'back', 'p', 'new', 'old']);
});

test.each<[ReportStatus, string]>([
  ['draft', 'pending'],
  ['returned', 'pending'],
  ['submitted', 'submitted'],
  ['approved', 'approved'],
])('an outgoing report that the server holds as %s shows once, as %s', (status, stage) => {
  expect(entriesOf([report('a', status)], [pending('a')])).toMatchObject([{ stage }]);
});

type Case = [string, Report[], OutgoingReport[], Typing | null, unknown];

test.each<Case>([
  ['nothing', [], [], null, ['fresh', undefined, undefined]],
  ['typing', [], [], typed('t'), ['t', 'typed', undefined]],
  ['a draft', [report('a', 'draft')], [], null, ['a', 'saved', true]],
  ['a draft and typing', [report('a', 'draft')], [], typed('t'), ['a', 'typed', undefined]],
  [
    'a draft and an emptied form',
    [report('a', 'draft')],
    [],
    { reportId: 't', values: { note: '' } },
    ['a', 'saved', true],
  ],
  ['a returned report', [report('a', 'returned')], [], null, ['a', 'saved', false]],
  ['its own typing', [report('a', 'returned')], [], typed('a'), ['a', 'typed', undefined]],
  ['another’s typing', [report('a', 'returned')], [], typed('t'), ['a', 'saved', false]],
  ['a refused report', [], [refused('a')], null, ['a', 'outgoing', false]],
  [
    'a refused, closed one',
    [report('a', 'rejected')],
    [refused('a')],
    null,
    ['fresh', 'outgoing', false],
  ],
  [
    'typing of a closed one',
    [report('a', 'approved')],
    [],
    typed('a'),
    ['fresh', undefined, undefined],
  ],
  [
    'typing of a withdrawn one',
    [report('a', 'withdrawn')],
    [],
    typed('a'),
    ['fresh', 'typed', undefined],
  ],
  ['a submitted report', [report('a', 'submitted')], [], null, 'blocked'],
  ['one in review, one refused', [report('a', 'inReview')], [refused('b')], null, 'blocked'],
  ['a pending report', [], [pending('a')], typed('a'), 'blocked'],
])('the form opens rightly with %s', (_, reports, outbox, typing, expected) => {
  const entries = entriesOf(reports, outbox, { contract: typing });
  const open = openEntryOf(entries, 'contract');
  const { reportId, values } = formStart({
    entries,
    continued: open?.entry,
    typing,
    freshId: 'fresh',
  });
  expect(open?.blocks ? 'blocked' : [reportId, values.note, values.consent]).toEqual(expected);
  expect(openEntryOf(entries, 'corpsTransfer')).toBeUndefined();
});

function edit(
  editedId: string,
  reports: Report[],
  outbox: OutgoingReport[],
  typing: Typing | null,
): Typing {
  const entries = entriesOf(reports, outbox, { contract: typing });
  const continued = openEntryOf(entries, 'contract', editedId)?.entry;
  return formStart({ entries, continued, editedId, typing, freshId: 'fresh' });
}

test('typing remembers the draft that it began from, not the one saved elsewhere since', () => {
  const draft = [report('a', 'draft')];
  expect(edit('a', draft, [], null).draftVersion).toBe(2);
  expect(edit('a', draft, [], { ...typed('a'), draftVersion: 1 }).draftVersion).toBe(1);
});

test.each<[ReportStatus, Typing | null, boolean]>([
  ['draft', null, false],
  ['draft', { ...typed('a'), draftVersion: 2 }, false],
  ['draft', { ...typed('deleted'), draftVersion: 2 }, true],
  ['returned', null, false],
  ['returned', { ...typed('a'), draftVersion: 1 }, true],
])('a %s report opened with %j warns of replacing it: %s', (status, typing, warns) => {
  const open = report('a', status);
  const editedId = typing?.reportId === 'deleted' ? 'kept-contract' : 'a';
  expect(replacesUnseen(edit(editedId, [open], [], typing), open)).toBe(warns);
});

test.each<[string, Typing | null, string | undefined]>([
  ['draft', null, undefined],
  ['draft', typed('draft'), undefined],
  ['draft', typed('t'), 'kept-contract'],
  ['kept-contract', typed('t'), undefined],
  ['refused', typed('draft'), 'draft'],
  ['refused', { ...typed('draft'), replaces: 'refused' }, undefined],
  ['refused', typed('refused'), undefined],
])('editing “%s” beside %j would erase the text of %s', (editedId, typing, erased) => {
  const [reports, outbox] = [[report('draft', 'draft')], [refused('refused')]];
  const entries = entriesOf(reports, outbox, { contract: typing });
  const start = edit(editedId, reports, outbox, typing);
  expect(displacedBy(start, 'contract', { entries, typing })?.id).toBe(erased);
});

test.each<ReportStatus>(['draft', 'returned'])(
  '"Edit" opens the text that was on screen, although another report is open as %s',
  (status) => {
    const [reports, outbox] = [[report('b', status)], [refused('a')]];
    const start = edit('a', reports, outbox, null);
    expect(start).toEqual({
      reportId: 'b',
      values: { note: 'outgoing', consent: false },
      replaces: 'a',
    });
    expect(edit('a', reports, outbox, { ...start, ...typed('b') }).values.note).toBe('typed');
    expect(edit('b', reports, outbox, null).values.note).toBe('saved');
    expect(edit('b', reports, [], typed('t')).values.note).toBe('saved');
    expect(edit('kept-contract', reports, [], typed('t')).values.note).toBe('typed');
  },
);

test.each<[Report[], Typing, unknown[]]>([
  [[], typed('a'), [['kept', 'typed']]],
  [[], { reportId: 'a', values: { note: '' } }, []],
  [[report('a', 'draft')], typed('a'), [['draft', 'typed']]],
  [[report('a', 'submitted')], typed('a'), [['submitted', 'saved']]],
  [
    [report('a', 'withdrawn')],
    typed('a'),
    [
      ['kept', 'typed'],
      ['withdrawn', 'saved'],
    ],
  ],
])('kept text is listed, case %#', (reports, contract, listed) => {
  const entries = entriesOf(reports, [], { contract });
  expect(entries.map(({ stage, content }) => [stage, content.payload.note])).toEqual(listed);
});
