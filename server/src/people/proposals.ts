import { isoTime, type Page } from '@companion/core/api/common';
import type { Proposal, Someone } from '@companion/core/api/people';
import { fullNameOf } from '@companion/core/people/names';
import { and, desc, eq, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Caller } from '../platform/api';
import type { Queryable } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import type { ServiceRecord } from '../records/lockRecord';
import { photos, replacedValues, users } from '../records/tables';
import { AWAITING, personChanges, uploadedPhotos } from './tables';
import { PROPOSES_UPLOAD } from './uploads';

const PAGE_SIZE = 30;
const SHOWN_FOR_A_PERSON = 10;

const proposers = alias(users, 'proposers');
const others = alias(personChanges, 'others');

const WARNING = sql<Proposal['warning']>`case
  when exists (
    select from ${replacedValues} where ${replacedValues.userId} = ${personChanges.personId}
    and ${replacedValues.field} = 'email'
    and ${replacedValues.value} = ${personChanges.change} ->> 'email'
  ) then 'formerAddress'
  when ${personChanges.change} = '{"frozen": false}' and exists (
    select from ${personChanges} as ${others} where ${others.personId} = ${personChanges.personId}
    and ${others.state} = 'awaiting' and ${others.change} ? 'email'
  ) then 'addressAwaits' end`;

/** What waits for a second reviewer in the caller's unit, oldest first. */
export async function listAwaiting(
  db: Queryable,
  caller: Caller,
  cursor: string | undefined,
): Promise<Page<Proposal>> {
  const after = readCursor(cursor, z.tuple([isoTime, z.uuid()]));
  const order = sql`${personChanges.proposedAt}, ${personChanges.id}`;
  const rest = after ? sql`(${order}) > (${after[0]}, ${after[1]})` : undefined;
  const found = await readProposals(db, caller, and(AWAITING, rest), order, PAGE_SIZE + 1);
  return toPage(found, PAGE_SIZE, ({ proposedAt, id }) => [proposedAt, id]);
}

export function proposalsFor(db: Queryable, caller: Caller, personId: string): Promise<Proposal[]> {
  const notApplied = and(eq(personChanges.personId, personId), ne(personChanges.state, 'applied'));
  const order = sql`${desc(AWAITING)}, ${desc(personChanges.proposedAt)}`;
  return readProposals(db, caller, notApplied, order, SHOWN_FOR_A_PERSON);
}

/** Never those about the caller, who has no say in them. */
async function readProposals(
  db: Queryable,
  { unitId, userId }: Caller,
  where: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<Proposal[]> {
  const rows = await db
    .select({
      proposal: personChanges,
      person: users,
      proposer: proposers,
      warning: WARNING,
      oldPortrait: photos.portrait,
      newPortrait: uploadedPhotos.portrait,
    })
    .from(personChanges)
    .innerJoin(users, eq(users.id, personChanges.personId))
    .innerJoin(proposers, eq(proposers.id, personChanges.proposerId))
    .leftJoin(uploadedPhotos, and(AWAITING, PROPOSES_UPLOAD))
    .leftJoin(photos, eq(photos.userId, uploadedPhotos.personId))
    .where(and(eq(personChanges.unitId, unitId), ne(personChanges.personId, userId), where))
    .orderBy(order)
    .limit(limit);

  return rows.map(({ proposal, person, proposer, warning, oldPortrait, newPortrait }) => {
    const [from = null, to = null] = [oldPortrait, newPortrait].map((portrait) =>
      portrait?.toString('base64'),
    );
    return {
      ...proposal,
      person: someoneOf(person),
      proposer: someoneOf(proposer),
      proposedAt: proposal.proposedAt.toISOString(),
      differences:
        'photo' in proposal.change ? [{ field: 'photo', from, to }] : proposal.differences,
      warning,
    };
  });
}

function someoneOf({ id, serviceNumber, rankId, ...name }: ServiceRecord): Someone {
  return { id, serviceNumber, rankId, fullName: fullNameOf(name) };
}
