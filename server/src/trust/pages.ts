import { writePart, type PartRequest } from '@companion/core/trust/part';
import {
  countUpTo,
  keySetOf,
  signHead,
  signPage,
  type Signer,
} from '@companion/core/trust/records';
import { desc, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { createActiveSigner, isActive, listKeys } from '../documents/issuerKeys';
import { passes } from '../documents/tables';
import type { Database, Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { unpagedWithdrawals, withdrawalPages as pages } from './tables';

// About 10 MB: the pages of a million withdrawals.
const SIGNED_PAGES_KEPT = 10_000;

type PageRow = typeof pages.$inferSelect;

const secondsOf = (time: Date): number => Math.floor(time.getTime() / 1000);

/** Null for a mark that this database never gave, or whose page has changed or gone since. */
function numberOf(mark: number | undefined): SQL {
  return sql`(select max(number) from ${pages} where mark = ${mark ?? null})`;
}

/** Both ends of the list and the pages asked for, in one snapshot. No row if the list is empty. */
function readPages(db: Database, { upTo, after, afterFull, limit }: PartRequest) {
  const last = db.select().from(pages).orderBy(desc(pages.number)).limit(1).as('last');
  const top = upTo === undefined ? sql`${last.number}` : numberOf(upTo);
  const held = sql`greatest(${numberOf(after)}, ${numberOf(afterFull)}, ${top} - ${limit}::int)`;
  return db
    .select({
      firstPage: sql<number>`(select min(number) from ${pages})`,
      last: { number: last.number, mark: last.mark, withdrawn: last.withdrawn },
      page: pages,
    })
    .from(last)
    .leftJoin(pages, sql`${pages.number} > ${held} and ${pages.number} <= ${top}`)
    .orderBy(desc(pages.number));
}

/** Signs as it sends, so nothing signed by a stolen key or under a wrong clock is ever stored. */
export function createPartWriter(
  services: Services,
): (request: PartRequest, date: Date) => Promise<Buffer> {
  const { db } = services;
  const signerFor = createActiveSigner(services);
  const signedPages = new LRUCache<string, Promise<Uint8Array>, [PageRow, Signer]>({
    max: SIGNED_PAGES_KEPT,
    memoMethod: (_name, _stale, { context: [page, signer] }) =>
      signPage({ ...page, writtenAt: secondsOf(page.writtenAt) }, signer),
  });

  return async (request, date) => {
    const issuedAt = secondsOf(date);
    const keys = await listKeys(db);
    const rows = await readPages(db, request);
    const signer = signerFor(keys.find(isActive));

    const { firstPage = 0, last } = rows[0] ?? {};
    const ends = { firstPage, count: last ? countUpTo(last) : 0, mark: last?.mark ?? 0 };
    const head = await signHead({ ...ends, issuedAt, keySet: keySetOf(keys) }, signer);
    const signed: Uint8Array[] = [];
    // One at a time: verdicts need the same threads.
    for (const { page } of rows) {
      if (!page) continue;
      signed.push(await signedPages.memo(`${signer.id} ${page.mark}`, { context: [page, signer] }));
    }
    return Buffer.from(writePart(keys, head, signed));
  };
}

/**
 * Drops the oldest pages once the clean-up has deleted their passes. A pass that far outlasts its
 * neighbours, as one signed under a wrong clock does, moves to the end instead of holding them all.
 */
export async function dropSpentPages(db: Queryable): Promise<void> {
  const isKept = sql`(select true from ${passes} where ${passes.id} = listed.id)`;
  const idsOfPage = sql`select from split_pass_ids(page.withdrawn) as listed`;
  await db.execute(sql`
    with dropped as (
      delete from ${pages} where number <= (
        select max(number) from ${pages} as page
        where number < (select max(number) from ${pages})
          and case when written_at < now() - interval '4 days'
            then exists (${idsOfPage} where ${isKept} is null)
            else not exists (${idsOfPage} where ${isKept}) end)
      returning withdrawn)
    insert into ${unpagedWithdrawals} (withdrawn)
    select string_agg(listed.id, '') from dropped, split_pass_ids(dropped.withdrawn) as listed
    where ${isKept} having count(*) > 0`);
}
