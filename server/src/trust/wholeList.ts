import { promisify } from 'node:util';
import { constants, crc32, deflateRawSync, gzip } from 'node:zlib';
import { PASS_ID_BYTES } from '@companion/core/pass/types';
import { and, eq, gt, sql } from 'drizzle-orm';
import { listKeys } from '../documents/issuerKeys';
import { passes, trustState } from '../documents/tables';
import type { Database } from '../platform/database';

// Few enough that neither the query nor its reply keeps a verdict waiting.
const IDS_PER_QUERY = 20_000;
// Random ids hold no repeats to look for. The stream is left open for the list's last field.
const UNFINISHED = { strategy: constants.Z_HUFFMAN_ONLY, finishFlush: constants.Z_SYNC_FLUSH };

/** The reply of `GET /trust` up to `issuedAt`, the one field that differs between requests. */
export interface WholeList {
  revision: string;
  plain: Buffer;
  gzipped: Buffer;
  checksum: number;
}

export async function readRevision(db: Database): Promise<string> {
  const [state] = await db.select().from(trustState);
  if (!state) throw new Error('The trust state has no row');
  return state.revision;
}

async function* readWithdrawn(db: Database): AsyncGenerator<Buffer> {
  for (let last: Buffer = Buffer.alloc(0); ;) {
    const next = db
      .select({ id: passes.id })
      .from(passes)
      .where(and(eq(passes.withdrawn, sql`true`), gt(passes.id, last)))
      .orderBy(passes.id)
      .limit(IDS_PER_QUERY)
      .as('next');
    const [joined] = await db
      .select({ ids: sql`string_agg(${next.id}, '' order by ${next.id})`.mapWith(passes.id) })
      .from(next);
    if (!joined?.ids) return;
    yield joined.ids;
    last = joined.ids.subarray(-PASS_ID_BYTES);
  }
}

async function buildList(db: Database, revision: string): Promise<WholeList> {
  const keys = (await listKeys(db))
    .map(({ id, publicKey }) => ({ id, publicKey: publicKey.toString('base64url') }))
    .sort((a, b) => (a.id < b.id ? -1 : 1));
  const pieces = [Buffer.from(`{"keys":${JSON.stringify(keys)},"withdrawn":"`)];
  // An id is a whole number of base64 groups, so the pieces join.
  for await (const ids of readWithdrawn(db)) pieces.push(Buffer.from(ids.toString('base64url')));
  const plain = Buffer.concat(pieces);
  const gzipped = await promisify(gzip)(plain, UNFINISHED);
  return { revision, plain, gzipped, checksum: crc32(plain) };
}

/** Gives the list, no older than the revision just read. It is built and compressed once for each. */
export function createWholeListCache(db: Database): (revision: string) => Promise<WholeList> {
  let latest: WholeList | undefined;
  let building: Promise<unknown> = Promise.resolve();
  let next: Promise<WholeList> | undefined;

  async function renew(): Promise<WholeList> {
    next = undefined;
    const revision = await readRevision(db);
    if (latest?.revision !== revision) latest = await buildList(db, revision);
    return latest;
  }

  return async (revision) => {
    if (latest?.revision === revision) return latest;
    // A build under way may have begun before the change, so all who ask meanwhile share one more.
    if (!next) building = next = building.then(renew, renew);
    return next;
  };
}

function endingOf(issuedAt: Date): Buffer {
  return Buffer.from(`","issuedAt":"${issuedAt.toISOString()}"}`);
}

export function plainBodyOf(list: WholeList, issuedAt: Date): Buffer[] {
  return [list.plain, endingOf(issuedAt)];
}

export function gzippedBodyOf(list: WholeList, issuedAt: Date): Buffer[] {
  const ending = endingOf(issuedAt);
  // RFC 1952: the checksum and the length of the whole text.
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(crc32(ending, list.checksum));
  trailer.writeUInt32LE(list.plain.length + ending.length, 4);
  return [list.gzipped, deflateRawSync(ending), trailer];
}
