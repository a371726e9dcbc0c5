import { takesAway } from '@companion/core/people/statusChange';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { notFound } from '../platform/errors';
import type { Services } from '../platform/services';
import type { ServiceRecord } from '../records/lockRecord';
import { users } from '../records/tables';
import { lockPerson, readReviewer } from './access';
import { auditAct } from './act';
import { applyChange } from './applyChange';
import type { Outcome } from './propose';
import { refuse } from './refuse';
import { personChanges, type ChangeRow } from './tables';

async function lockProposal(
  tx: Queryable,
  caller: Caller,
  id: string,
): Promise<{ proposal: ChangeRow; person: ServiceRecord; decider: ServiceRecord }> {
  const ofUnit = and(eq(personChanges.id, id), eq(personChanges.unitId, caller.unitId));
  const [found] = await tx.select().from(personChanges).where(ofUnit);
  if (!found) throw notFound();
  // The person first, as for every other change to them.
  const person = await lockPerson(tx, caller, found.personId);
  const [proposal = found] = await tx.select().from(personChanges).where(ofUnit).for('update');
  return { proposal, person, decider: await readReviewer(tx, caller) };
}

export function confirmChange(
  { db, clock }: Services,
  caller: Caller,
  id: string,
): Promise<Outcome> {
  return db.transaction(async (tx) => {
    const { proposal, person, decider } = await lockProposal(tx, caller, id);
    if (proposal.proposerId === decider.id) throw refuse('ownProposal');
    const state = 'applied';
    if (proposal.state === state) return { id, state };
    if (proposal.state !== 'awaiting') throw refuse(proposal.state);
    const proposer = await readProposerIfPremisesHold(tx, proposal);
    if (!proposer) throw refuse('lapsed');

    // Before the change itself, which would lapse it.
    const decision = { state, deciderId: decider.id } as const;
    await tx.update(personChanges).set(decision).where(eq(personChanges.id, id));
    await applyChange(tx, person, proposal, {
      at: clock.now(),
      actor: proposer.serviceNumber,
      reason: proposal.reason,
      changeId: id,
      confirmedBy: decider.serviceNumber,
    });
    return { id, state, stopsReviewer: takesAway(proposal.change) && person.role === 'reviewer' };
  });
}

/** The trigger cannot see a proposal that was being made while its author was being stopped. */
async function readProposerIfPremisesHold(
  tx: Queryable,
  { premises, proposerId }: ChangeRow,
): Promise<ServiceRecord | undefined> {
  const parties = Object.keys(premises);
  const expected = sql`${JSON.stringify(premises)}::text::jsonb -> ${users.id}::text`;
  const unchanged = await tx
    .select()
    .from(users)
    .where(and(inArray(users.id, parties), sql`to_jsonb(${users}) @> (${expected})`));
  if (unchanged.length < parties.length) return undefined;
  return unchanged.find(({ id }) => id === proposerId);
}

/** Its author withdraws a proposal; anyone else declines it. */
export function declineChange(
  { db, clock }: Services,
  caller: Caller,
  id: string,
  reason: string,
): Promise<Outcome> {
  return db.transaction(async (tx) => {
    const { proposal, person, decider } = await lockProposal(tx, caller, id);
    const state = proposal.proposerId === decider.id ? 'withdrawn' : 'declined';
    if (proposal.state === state) return { id, state };
    if (proposal.state !== 'awaiting') throw refuse(proposal.state);

    const decision = { state, deciderId: decider.id, comment: reason } as const;
    await tx.update(personChanges).set(decision).where(eq(personChanges.id, id));
    const act = { at: clock.now(), actor: decider.serviceNumber, reason, changeId: id };
    await auditAct(tx, person, act, `change-${state}`);
    return { id, state };
  });
}
