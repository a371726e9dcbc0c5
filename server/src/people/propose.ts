import { isDeepStrictEqual } from 'node:util';
import type { ChangeReply, ChangeRequest } from '@companion/core/api/people';
import {
  flagsSetBy,
  missingDocument,
  PEOPLE_STOPPED_PER_HOUR,
  takesAway,
} from '@companion/core/people/statusChange';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { wouldBeSecondRecord } from '../records/addresses';
import { lockPerson, readReviewer } from './access';
import { auditAct } from './act';
import { applyChange } from './applyChange';
import { differencesOf, premisesOf } from './differences';
import { refuse } from './refuse';
import { personChanges } from './tables';
import { readUpload } from './uploads';

const HOUR_MS = 3_600_000;

/** With what the operator is to be warned of: a reviewer's own phone may be in the wrong hands. */
export interface Outcome extends ChangeReply {
  stopsReviewer?: boolean;
  pastHourlyLimit?: boolean;
}

/** Makes a change that takes away, and keeps any other for a second reviewer. */
export function proposeChange(
  { db, clock }: Services,
  caller: Caller,
  personId: string,
  { id, reason, change }: ChangeRequest,
): Promise<Outcome> {
  return db.transaction(async (tx) => {
    const person = await lockPerson(tx, caller, personId);
    // A unit's changes take turns, or two reviewers could stop each other and a burst pass the limit.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`people ${caller.unitId}`}))`);
    const proposer = await readReviewer(tx, caller);
    const asked = { personId: person.id, proposerId: proposer.id, change };

    const [earlier] = await tx.select().from(personChanges).where(eq(personChanges.id, id));
    if (earlier) {
      if (!isDeepStrictEqual(earlier, { ...earlier, ...asked })) throw refuse('idTaken');
      return { id, state: earlier.state };
    }

    const stops = takesAway(change);
    const differences = differencesOf(person, change);
    const missing = missingDocument(person, flagsSetBy(change));
    if (missing) throw refuse(missing);
    if (!stops && differences.length === 0) throw refuse('nothingToChange');
    if ('photo' in change) await readUpload(tx, change.photo, asked);
    if (
      'email' in change &&
      !person.email &&
      (await wouldBeSecondRecord(tx, person, change.email))
    ) {
      throw refuse('secondRecord');
    }

    const at = clock.now();
    const pastHourlyLimit = stops && (await isPastHourlyLimit(tx, asked, at));
    const state = stops && !pastHourlyLimit ? 'applied' : 'awaiting';
    const premises = premisesOf(proposer, person, change);
    const { unitId } = person;
    const stored = await tx
      .insert(personChanges)
      .values({ ...asked, id, unitId, proposedAt: at, reason, differences, premises, state })
      .onConflictDoNothing()
      .returning({ id: personChanges.id });
    if (stored.length === 0) throw refuse('idTaken');

    const act = { at, actor: proposer.serviceNumber, reason, changeId: id };
    if (state === 'applied') await applyChange(tx, person, asked, act);
    else await auditAct(tx, person, act, 'change-proposed', { change });
    return { id, state, pastHourlyLimit, stopsReviewer: stops && person.role === 'reviewer' };
  });
}

async function isPastHourlyLimit(
  tx: Queryable,
  { proposerId, personId }: { proposerId: string; personId: string },
  now: Date,
): Promise<boolean> {
  // Up to an hour ahead too, as the clocks of two processes differ.
  const [since, until] = [new Date(now.getTime() - HOUR_MS), new Date(now.getTime() + HOUR_MS)];
  const stopped = await tx
    .selectDistinct({ id: personChanges.personId })
    .from(personChanges)
    .where(
      and(
        eq(personChanges.proposerId, proposerId),
        between(personChanges.proposedAt, since, until),
        eq(personChanges.state, 'applied'),
        isNull(personChanges.deciderId),
      ),
    );
  return stopped.filter(({ id }) => id !== personId).length >= PEOPLE_STOPPED_PER_HOUR;
}
