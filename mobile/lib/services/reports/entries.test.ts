import type { Report } from '@companion/core/api/reports';
import type { ReportStatus } from '@companion/core/reports/transitions';
import { entriesOf, formStart, openEntryOf, type QueuedReport, type Typing } from './entries';

const report = (id: string, status: ReportStatus, updatedAt = '2027-01-01') =>
  ({
    id,
    type: 'contract',
    status,
    updatedAt,
    payload: { note: 'saved', consent: true },
  }) as Report;

const pending = (id: string) =>
  ({
    id,
    queuedAt: '2027-01-02',
    refusal: null,
    shown: { type: 'contract', payload: { note: 'queued', consent: true } },
  }) as QueuedReport;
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
])('a queued report that the server holds as %s shows once, as %s', (status, standing) => {
  expect(entriesOf([report('a', status)], [pending('a')])).toMatchObject([{ standing }]);
});

type Case = [string, Report[], QueuedReport[], Typing | null, unknown];

test.each<Case>([
  ['nothing', [], [], null, ['fresh', undefined, undefined]],
  ['typing', [], [], typed('t'), ['t', 'typed', undefined]],
  ['a draft', [report('a', 'draft')], [], null, ['a', 'saved', true]],
  ['a draft and typing', [report('a', 'draft')], [], typed('t'), ['a', 'typed', undefined]],
  ['a returned report', [report('a', 'returned')], [], null, ['a', 'saved', false]],
  ['its own typing', [report('a', 'returned')], [], typed('a'), ['a', 'typed', undefined]],
  ['another’s typing', [report('a', 'returned')], [], typed('t'), ['a', 'saved', false]],
  ['a refused report', [], [refused('a')], null, ['a', 'queued', false]],
  [
    'a refused, closed one',
    [report('a', 'rejected')],
    [refused('a')],
    null,
    ['fresh', 'queued', false],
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
])('the form opens rightly with %s', (_, reports, queue, typing, expected) => {
  const entries = entriesOf(reports, queue);
  const open = openEntryOf(entries, 'contract');
  const { reportId, values } = formStart(entries, open?.entry, typing, 'fresh');
  expect(open?.blocks ? 'blocked' : [reportId, values.note, values.consent]).toEqual(expected);
  expect(openEntryOf(entries, 'corpsTransfer')).toBeUndefined();
});
