import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { RecordStatus, ServiceStatus } from '@companion/core/people/status';

// The rules of core's `people/status`, for statements that judge many records at once. Each takes
// `users` or an alias of it. A test holds them to core's answers.

type Columns<Status> = Record<keyof Status, SQLWrapper>;

/** As `isServing`: only then does a reviewer or an editor have the role's powers. */
export function serving(person: Columns<ServiceStatus>): SQL {
  return sql`(not ${person.suspended} and not ${person.frozen} and ${person.dischargedAt} is null)`;
}

/** As `stoppedPasses(record).includes(kind)`. */
export function stopsPass(record: Columns<RecordStatus>, kind: SQLWrapper): SQL {
  return sql`(not ${serving(record)} or case ${kind}
    when 'document' then ${record.documentRevoked} else ${record.defenderIdRevoked} end)`;
}
