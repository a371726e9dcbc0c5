import { pipeline } from 'node:stream/promises';
import { isoDate, isoTime } from '@companion/core/api/common';
import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { and, eq, gt, gte, inArray, type SQL } from 'drizzle-orm';
import type { CommandLine } from './operator';
import type { Queryable } from './database';
import { OperatorError } from './errors';
import { auditLog } from './tables';

const BATCH_SIZE = 2000;

interface AuditOptions {
  since?: string;
  subject?: string;
  action?: string;
}

export function addAuditCommand({ program, operate }: CommandLine): void {
  program
    .command('audit')
    .description('Print the audit log, oldest first, as a line of JSON for each entry')
    .option(
      '--since <time>',
      'from this UTC date or time on, as 2027-01-06 or 2027-01-06T08:00:00Z',
    )
    .option('--subject <subject>', 'only for this service number or key')
    .option('--action <action>', 'only this action, such as "status"')
    .action((options: AuditOptions) =>
      operate(({ services, out }) =>
        pipeline(linesOf(services.db, filterOf(options)), out, { end: false }),
      ),
    );
}

function filterOf({ since, subject, action }: AuditOptions): SQL | undefined {
  if (since && !isoDate.or(isoTime).safeParse(since).success) {
    throw new OperatorError(`--since ${since} is not like 2027-01-06 or 2027-01-06T08:00:00Z.`);
  }
  return and(
    since ? gte(auditLog.at, new Date(since)) : undefined,
    subject ? inArray(auditLog.subject, [subject, normalizeServiceNumber(subject)]) : undefined,
    action ? eq(auditLog.action, action) : undefined,
  );
}

async function* linesOf(db: Queryable, filter: SQL | undefined): AsyncGenerator<string> {
  for (let after = 0; ;) {
    const entries = await db
      .select()
      .from(auditLog)
      .where(and(filter, gt(auditLog.id, after)))
      .orderBy(auditLog.id)
      .limit(BATCH_SIZE);
    const last = entries.at(-1);
    if (!last) return;
    yield entries.map((entry) => `${JSON.stringify(entry)}\n`).join('');
    after = last.id;
  }
}
