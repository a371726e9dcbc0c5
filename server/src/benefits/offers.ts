import type { Offer, OffersQuery, OfferUse } from '@companion/core/api/benefits';
import type { Page } from '@companion/core/api/common';
import { kyivDate } from '@companion/core/time/kyiv';
import { and, eq, exists, getTableColumns, gte, sql } from 'drizzle-orm';
import { found } from '../editing/found';
import { newestFirst } from '../editing/newestFirst';
import { readableCode } from '../editing/readableCode';
import type { Queryable } from '../platform/database';
import { ApiError } from '../platform/errors';
import { offers, offerUses } from './tables';

export interface Visit {
  userId: string;
  now: Date;
}

const isOnOffer = (now: Date) =>
  sql<boolean>`(${offers.active} and ${gte(offers.validUntil, kyivDate(now))})`;

// Not a join, for which the planner may read every member's code.
function codeOf(db: Queryable, userId: string) {
  const ownCode = and(
    eq(offerUses.offerId, offers.id),
    eq(offerUses.userId, userId),
    eq(offers.codeMode, 'personal'),
  );
  return db.select({ code: offerUses.code }).from(offerUses).where(ownCode);
}

function selectWithCode(db: Queryable, userId: string) {
  const code = codeOf(db, userId);
  return db.select({ ...getTableColumns(offers), code: sql<string | null>`${code}` }).from(offers);
}

export async function listOffers(
  db: Queryable,
  { userId, now }: Visit,
  { category, scope, cursor }: OffersQuery,
): Promise<Page<Offer>> {
  const query = newestFirst(offers.createdAt, offers.id, cursor);
  const hasCode = scope && exists(codeOf(db, userId));
  const rows = await selectWithCode(db, userId)
    .where(and(isOnOffer(now), category && eq(offers.category, category), hasCode, query.where))
    .orderBy(...query.orderBy)
    .limit(query.limit);
  return query.page(rows, (row) => row.createdAt);
}

export async function readOffer(db: Queryable, { userId, now }: Visit, id: string): Promise<Offer> {
  const [offer] = await selectWithCode(db, userId).where(and(eq(offers.id, id), isOnOffer(now)));
  return found(offer);
}

/** Gives the partner's link, or the member's one code. Following a link leaves no record. */
export function claimOffer(db: Queryable, { userId, now }: Visit, id: string): Promise<OfferUse> {
  return db.transaction(async (tx) => {
    const [row] = await tx
      .select({ codeMode: offers.codeMode, link: offers.link, onOffer: isOnOffer(now) })
      .from(offers)
      .where(eq(offers.id, id))
      .for('key share');
    const { codeMode, link, onOffer } = found(row);
    if (!onOffer) {
      throw new ApiError(409, 'offerEnded', {
        uk: 'Ця пропозиція більше не діє',
        en: 'This offer is no longer available',
      });
    }
    if (codeMode === 'link') return { offerId: id, code: null, link, at: now.toISOString() };

    // An update that changes nothing, so that the first code comes back even to a racing request.
    const [use] = await tx
      .insert(offerUses)
      .values({ offerId: id, userId, code: readableCode(), at: now })
      .onConflictDoUpdate({
        target: [offerUses.offerId, offerUses.userId],
        set: { at: offerUses.at },
      })
      .returning();
    const { code, at } = found(use);
    return { offerId: id, code, link, at: at.toISOString() };
  });
}
