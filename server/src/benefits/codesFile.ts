import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { and, eq, gt } from 'drizzle-orm';
import { found } from '../editing/found';
import type { Queryable } from '../platform/database';
import { offers, offerUses } from './tables';

export const CODES_PER_BATCH = 1000;

/**
 * The codes that an offer has issued, as CSV for its partner. They are in alphabetical order, so
 * the file does not tell when each was taken.
 */
export async function codesFile(db: Queryable, offerId: string): Promise<Readable> {
  const [offer] = await db.select({ id: offers.id }).from(offers).where(eq(offers.id, offerId));
  return Readable.from(linesOf(db, found(offer).id), { objectMode: false });
}

async function* linesOf(db: Queryable, offerId: string): AsyncGenerator<string> {
  yield 'code\r\n';
  let after: string | undefined = '';
  while (after !== undefined) {
    const batch: { code: string }[] = await db
      .select({ code: offerUses.code })
      .from(offerUses)
      .where(and(eq(offerUses.offerId, offerId), gt(offerUses.code, after)))
      .orderBy(offerUses.code)
      .limit(CODES_PER_BATCH);
    yield batch.map(({ code }) => `${code}\r\n`).join('');
    after = batch[CODES_PER_BATCH - 1]?.code;
    // The embedded database answers without ever letting the event loop turn.
    await nextTurn();
  }
}
