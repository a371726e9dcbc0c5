import type { Revision } from '@companion/core/api/reports';
import { checkReport, namedUnitCode } from '@companion/core/reports/checks';
import { PAYLOAD_SCHEMAS, type ReportPayload } from '@companion/core/reports/payloads';
import { isRefusal } from '@companion/core/reports/refusals';
import type { ReportType } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import type { Queryable } from '../platform/database';
import type { Actor } from './locks';
import { refuse } from './refuse';
import { findTerm } from './terms';
import { findUnit } from './units';

/** The payload with all that its type needs. Refuses with 400 what is missing or malformed. */
export function completed(type: ReportType, sent: ReportPayload): ReportPayload {
  const { data, error } = PAYLOAD_SCHEMAS[type].safeParse(sent);
  if (!error) return data;
  const refusal = error.issues.map((issue) => issue.message).find(isRefusal);
  throw refusal ? refuse(400, refusal) : error;
}

/** Checks a completed payload as of now, and refuses with 409 the first rule that it breaks. */
export async function acceptRevision(
  tx: Queryable,
  author: Actor,
  payload: ReportPayload,
  now: Date,
): Promise<Revision> {
  const unitCode = namedUnitCode(payload);
  const { breaches, ...asked } = checkReport(payload, {
    author,
    today: kyivDate(now),
    term: payload.termId ? await findTerm(tx, payload.termId) : undefined,
    unit: unitCode ? await findUnit(tx, unitCode) : undefined,
  });
  if (breaches[0]) throw refuse(409, breaches[0].refusal);
  return { payload, ...asked, submittedAt: now.toISOString() };
}
