import { offerInput, offerRow, type OfferInput } from '@companion/core/api/benefits';
import type { Saved } from '@companion/core/api/editing';
import { offerSlips } from '@companion/core/editing/slips';
import { eq } from 'drizzle-orm';
import type { Edit, Editable } from '../editing/editable';
import { newestFirst } from '../editing/newestFirst';
import type { Queryable } from '../platform/database';
import { offers, offerUses } from './tables';

export const editableOffers: Editable<OfferInput> = {
  name: 'offers',
  table: offers,
  input: offerInput,
  slips: offerSlips,
  row: offerRow,
  create: createOffer,

  async list(db, cursor) {
    const query = newestFirst(offers.createdAt, offers.id, cursor);
    const rows = await db
      .select()
      .from(offers)
      .where(query.where)
      .orderBy(...query.orderBy)
      .limit(query.limit);
    return query.page(rows, (row) => row.createdAt);
  },

  async read(db, id) {
    const [offer] = await db.select().from(offers).where(eq(offers.id, id));
    return offer;
  },

  async count(db, id) {
    const codes = db.$count(offerUses, eq(offerUses.offerId, id));
    const [offer] = await db.select({ codes }).from(offers).where(eq(offers.id, id));
    return offer?.codes;
  },

  async replace(db, id, input) {
    const [offer] = await db.update(offers).set(input).where(eq(offers.id, id)).returning();
    return offer;
  },
};

export async function createOffer(
  db: Queryable,
  input: OfferInput,
  { now, id = crypto.randomUUID() }: Edit,
): Promise<Saved<OfferInput>> {
  const offer = { ...input, id };
  await db.insert(offers).values({ ...offer, createdAt: now });
  return offer;
}
