import { sql } from 'drizzle-orm';
import { queryRows, type Queryable } from '../platform/database';
import { serving } from '../records/status';
import { users } from '../records/tables';

/** Summary lines that name the units in which somebody's report could not be decided. */
export async function unitsShortOfReviewers(db: Queryable): Promise<string[]> {
  const short = await queryRows<{ code: string; reviewers: number }>(
    db,
    sql`select code, reviewers from units join (
          select unit_id,
            (count(*) filter (where role = 'reviewer' and ${serving(users)}))::int as reviewers
          from users where discharged_at is null group by unit_id
        ) as staffed on unit_id = id
        where reviewers < 2 order by code collate "C"`,
  );
  const headings = [
    'Units with no reviewer',
    'Units with one reviewer, whose own reports nobody can decide',
  ];
  return headings.flatMap((heading, count) => {
    const codes = short.filter(({ reviewers }) => reviewers === count).map(({ code }) => code);
    return codes.length > 0 ? [`${heading}: ${codes.join(', ')}.`] : [];
  });
}
