import { basename } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import { rowOf, type Fault } from '../imports/faults';
import { listTitles } from '../imports/header';
import type { ImportRun } from '../imports/run';
import { inBatches } from '../platform/cursor';
import { KNOWN_ADDRESSES } from '../records/addresses';
import type { RecordColumn } from './columns';
import type { StagedHeader } from './stageRecords';

/** A fault that shows only beside the stored record `u` or the other rows of the file. */
interface Check {
  column: RecordColumn;
  when: SQL;
  cause: SQL;
}

function needed(column: RecordColumn, when: SQL, purpose: string): Check {
  const empty = sql`i.${sql.identifier(column)} is null`;
  return { column, when: sql`${empty} and ${when}`, cause: sql`${`is needed ${purpose}`}::text` };
}

const isNew = sql`u.id is null`;
const FOR_NEW = 'for a new service number';

const CHECKS: Check[] = [
  {
    column: 'service_number',
    when: sql`twice.service_number is not null`,
    cause: sql`format('"%s" is also in row %s', i.service_number,
      case i.line when twice.first then twice.last else twice.first end)`,
  },
  {
    column: 'service_number',
    when: sql`${isNew} and padded.service_number is not null`,
    cause: sql`format('"%s" has lost the leading zeros of "%s": store the column as text',
      i.service_number, padded.service_number)`,
  },
  {
    column: 'service_number',
    // A record that gets its first address is checked as a new one is.
    when: sql`u.email is null and padded.id is null and same.service_number <> i.service_number`,
    cause: sql`format('"%s" has the address and birth date of "%s": keep to the stored number',
      i.service_number, same.service_number)`,
  },
  {
    column: 'service_number',
    when: sql`u.email is null and shared.email is not null
      and same.email is null and twice.service_number is null`,
    cause: sql`format('"%s" has the address and birth date of row %s: keep to one number',
      i.service_number, case i.line when shared.first then shared.last else shared.first end)`,
  },
  {
    column: 'service_number',
    // A remark such as «уточнюється» or «б/н», where the number is not known.
    when: sql`${isNew} and i.service_number !~ '[0-9]'`,
    cause: sql`format('"%s" has no digit, so it is no number', i.service_number)`,
  },
  ...(['last_name', 'first_name', 'birth_date', 'rank'] as const).map((column) =>
    needed(column, isNew, FOR_NEW),
  ),
  { ...needed('unit_code', isNew, FOR_NEW), when: sql`${isNew} and i.unit_id is null` },
  needed('issuer', sql`i.document_status is not null and u.issuer is null`, 'with a document'),
  needed(
    'defender_id_number',
    sql`i.defender_id_valid_until is not null and u.defender_id_number is null`,
    'with defender_id_valid_until',
  ),
  needed(
    'defender_id_valid_until',
    sql`i.defender_id_number <> coalesce(u.defender_id_number, '')`,
    'with defender_id_number',
  ),
];

/**
 * Rejects the rows of `incoming` that fail a check, and leaves only good rows in it. Gives advice
 * on the fields that rows needed and the file has no column for.
 */
export async function dropBadRecords(
  run: ImportRun,
  path: string,
  header: StagedHeader,
): Promise<string[]> {
  const { tx } = run;
  const causes = CHECKS.map(({ when, cause }) => sql`case when ${when} then ${cause} end`);
  const failing = CHECKS.map(({ when }) => sql`(${when})`);
  await tx.execute(sql`
    create temporary table faulty as
    select distinct on (i.line) i.line, json_build_array(${sql.join(causes, sql`, `)}) as causes
    from incoming i
    left join users u using (service_number)
    left join (
      select service_number, min(line) as first, max(line) as last
      from incoming group by service_number having count(*) > 1
    ) as twice on twice.service_number = i.service_number
    left join users padded
      on ltrim(padded.service_number, '0') = i.service_number
      and (i.email is null or padded.email = i.email or padded.birth_date = i.birth_date)
    left join ${KNOWN_ADDRESSES} as same
      on same.email = i.email and same.birth_date = coalesce(i.birth_date, u.birth_date)
    left join (
      select email, birth_date, min(line) as first, max(line) as last
      from incoming group by birth_date, email having count(*) > 1
    ) as shared on shared.email = i.email and shared.birth_date = i.birth_date
    where not i.rejected and (${sql.join(failing, sql` or `)})`);

  const lacking = new Set<string>();
  const listed = sql`select * from faulty order by line`;
  for await (const rows of inBatches<{ line: number; causes: (string | null)[] }>(tx, listed)) {
    for (const { line, causes } of rows) {
      const faults = CHECKS.flatMap(({ column }, index): Fault[] => {
        const cause = causes[index];
        if (cause && !header.fields.includes(column)) lacking.add(column);
        return cause ? [{ column, cause }] : [];
      });
      run.reject(rowOf(path, line), faults);
    }
  }

  await tx.execute(sql`delete from incoming where rejected`);
  await tx.execute(sql`delete from incoming where line in (select line from faulty)`);
  await tx.execute(sql`drop table faulty`);
  return lacking.size > 0 ? adviceOn([...lacking], path, header.titles) : [];
}

function adviceOn(lacking: string[], path: string, titles: string[]): string[] {
  const [field] = lacking;
  return [
    `${basename(path)} has no column for ${lacking.join(', ')}. ` +
      `Its headers are: ${listTitles(titles)}.`,
    field === 'last_name' || field === 'first_name'
      ? `Name each column as in --column ${field}=HEADER, or --column full_name=HEADER for a ` +
        'whole name. --value FIELD=TEXT gives everyone the same text.'
      : `Name each column as in --column ${field}=HEADER, or give everyone the same text with ` +
        `--value ${field}=TEXT.`,
  ];
}
