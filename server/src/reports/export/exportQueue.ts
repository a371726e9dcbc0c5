import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { QueueFilter } from '@companion/core/api/reports';
import type { Language } from '@companion/core/people/language';
import { kyivDate } from '@companion/core/time/kyiv';
import { stringify, type Options } from 'csv-stringify/sync';
import { eq, sql } from 'drizzle-orm';
import { recordAudit } from '../../platform/audit';
import type { Queryable } from '../../platform/database';
import type { Services } from '../../platform/services';
import { readActor } from '../locks';
import { inQueue, queueColumns } from '../queue';
import { reports } from '../tables';
import { COLUMNS, type ExportedRow } from './columns';

/** Few enough that writing them keeps no other request waiting. */
const BATCH_SIZE = 100;

export interface CsvForm {
  language: Language;
  delimiter: ',' | ';';
}

/**
 * That part of the reviewer's queue as CSV. Which reports, and their order, are fixed at the start,
 * so a decision made meanwhile neither drops nor repeats a row. A slow reader holds no connection.
 */
export async function exportQueue(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: string,
  filter: QueueFilter,
  form: CsvForm,
): Promise<Readable> {
  const at = clock.now();
  const reviewer = await readActor(db, userId);
  const [found] = await db
    .select({ ids: sql<string[]>`coalesce(json_agg(id order by ${reports.queueRank}, id), '[]')` })
    .from(reports)
    .where(inQueue(reviewer, filter, kyivDate(at)));
  const ids = found?.ids ?? [];
  await recordAudit(db, {
    at,
    actor: reviewer.serviceNumber,
    action: 'reports exported',
    subject: reviewer.unitCode,
    details: { ...filter, reports: ids.length },
  });
  return Readable.from(csvOf(db, ids, form), { objectMode: false });
}

async function* csvOf(
  db: Queryable,
  ids: string[],
  { language, delimiter }: CsvForm,
): AsyncGenerator<string> {
  const dialect: Options = { delimiter, record_delimiter: 'windows', quoted_match: '\n' };
  yield stringify([COLUMNS.map(({ title }) => title[language])], { ...dialect, bom: true });
  for (let first = 0; first < ids.length; first += BATCH_SIZE) {
    const rows = await readRows(db, ids.slice(first, first + BATCH_SIZE));
    yield stringify(
      rows.map((row) => COLUMNS.map(({ cell }) => cell(row, language))),
      dialect,
    );
    // The embedded database answers without ever letting the event loop turn.
    await nextTurn();
  }
}

function readRows(db: Queryable, ids: string[]): Promise<ExportedRow[]> {
  const batch = sql`unnest(${`{${ids.join()}}`}::text::uuid[]) with ordinality as batch (id, place)`;
  return db
    .select({ ...queueColumns, payload: reports.payload, comment: reports.comment })
    .from(reports)
    .innerJoin(batch, eq(reports.id, sql`batch.id`))
    .orderBy(sql`batch.place`);
}
