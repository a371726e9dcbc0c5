import type { Revision } from '@companion/core/api/reports';
import { PAYLOAD_SCHEMAS, type ReportPayload } from '@companion/core/reports/payloads';
import { isRefusal } from '@companion/core/reports/refusals';
import { agreeContract } from '@companion/core/reports/terms';
import { transferRefusal } from '@companion/core/reports/transfer';
import type { ReportType } from '@companion/core/reports/transitions';
import { kyivDate } from '@companion/core/time/kyiv';
import type { z } from 'zod';
import type { Queryable } from '../platform/database';
import type { Actor } from './locks';
import { refuse } from './refuse';
import { findTerm } from './terms';
import { findUnit } from './units';

/** A payload with all that its type needs. */
export type Completed = {
  [Type in ReportType]: { type: Type; payload: z.output<(typeof PAYLOAD_SCHEMAS)[Type]> };
}[ReportType];

/** Refuses with 400 what is missing or malformed. */
export function completed(type: ReportType, sent: ReportPayload): Completed {
  const { data, error } = PAYLOAD_SCHEMAS[type].safeParse(sent);
  if (!error) return { type, payload: data } as Completed;
  const refusal = error.issues.map((issue) => issue.message).find(isRefusal);
  throw refusal ? refuse(400, refusal) : error;
}

/** Applies the rules of the report's type as of now, and refuses with 409 the first one broken. */
export async function acceptRevision(
  tx: Queryable,
  author: Actor,
  { type, payload }: Completed,
  now: Date,
): Promise<Revision> {
  const today = kyivDate(now);
  const plain = { payload, contract: null, requestedUnit: null, submittedAt: now.toISOString() };

  switch (type) {
    case 'contract': {
      const outcome = agreeContract(await findTerm(tx, payload.termId), payload, author, today);
      if ('refusal' in outcome) throw refuse(409, outcome.refusal);
      return { ...plain, contract: outcome.contract };
    }
    case 'returnAfterLeave': {
      if (payload.leftOn > today) throw refuse(409, 'leftInFuture');
      if (!payload.wishedUnitCode) return plain;
      const requestedUnit = await findUnit(tx, payload.wishedUnitCode);
      if (!requestedUnit) throw refuse(409, 'unknownUnit');
      return { ...plain, requestedUnit };
    }
    case 'corpsTransfer': {
      const target = await findUnit(tx, payload.targetUnitCode);
      const refusal = transferRefusal(target, author.unitCode);
      if (refusal) throw refuse(409, refusal);
      return { ...plain, requestedUnit: target ?? null };
    }
  }
}
