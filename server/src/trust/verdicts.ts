import { setImmediate as endOfTurn } from 'node:timers/promises';
import type { VerifyReply } from '@companion/core/api/documents';
import { judgeCode, replyOf, type PassState } from '@companion/core/pass/judge';
import type { PassIdentity } from '@companion/core/pass/series';
import type { IssuerKey } from '@companion/core/pass/trust';
import type { Verify } from '@companion/core/pass/types';
import { fullNameOf } from '@companion/core/people/names';
import { eq, sql } from 'drizzle-orm';
import { nodeVerifier, nodeVerify } from '../documents/nodeSignatures';
import { photoUrlOf } from '../documents/photoLinks';
import { issuerKeys, passes } from '../documents/tables';
import { batchLookups, sharingRuns } from '../platform/batching';
import type { Database } from '../platform/database';
import type { Services } from '../platform/services';
import { photos, users } from '../records/tables';

const ALL_KEYS = '';
/** Names the keys that are trusted. An id is a hash of its key. */
const KEY_SET = sql<string>`(select string_agg(id, ' ' order by id) from ${issuerKeys})`;

interface Keys {
  keySet?: string;
  keys: IssuerKey[];
  verify: Verify;
}

function keysLookup(db: Database): () => Promise<Keys> {
  const readKeys = db
    .select({ id: issuerKeys.id, publicKey: issuerKeys.publicKey, keySet: KEY_SET })
    .from(issuerKeys)
    .prepare('read_public_keys');
  const findRows = batchLookups(
    async () => [await readKeys.execute()],
    () => ALL_KEYS,
  );
  return async () => {
    const rows = (await findRows(ALL_KEYS)) ?? [];
    return {
      keySet: rows[0]?.keySet,
      keys: rows.map(({ id, publicKey }) => ({ id: Buffer.from(id, 'base64url'), publicKey })),
      verify: nodeVerifier(rows.map(({ publicKey }) => publicKey)),
    };
  };
}

function passLookup(db: Database) {
  const findPasses = db
    .select({
      id: passes.id,
      withdrawn: passes.withdrawn,
      holder: {
        lastName: users.lastName,
        firstName: users.firstName,
        patronymic: users.patronymic,
        rankId: users.rankId,
      },
      photoOwner: photos.userId,
      keySet: KEY_SET,
    })
    .from(passes)
    .leftJoin(users, eq(users.id, passes.userId))
    .leftJoin(photos, eq(photos.userId, passes.userId))
    .where(sql`${passes.id} = any(${sql.placeholder('passIds')})`)
    .prepare('find_passes');
  return batchLookups(
    (passIds) => findPasses.execute({ passIds: passIds.map((id) => Buffer.from(id, 'hex')) }),
    (pass) => pass.id.toString('hex'),
  );
}

/** Judges by the one pass in the database, so the size of the withdrawal list plays no part. */
export function createJudge(services: Services): (code: string) => Promise<VerifyReply> {
  const findKeys = keysLookup(services.db);
  const findRow = passLookup(services.db);
  const gather = sharingRuns(endOfTurn);
  let lastRead: Keys = { keys: [], verify: nodeVerify };

  async function judgeBy({ keySet, keys, verify }: Keys, code: string) {
    const now = services.clock.now();
    let row: Awaited<ReturnType<typeof findRow>>;
    async function findPass({ passId }: PassIdentity): Promise<PassState> {
      row = await findRow(Buffer.from(passId).toString('hex'));
      // After a restore, a pass that the dump lacks may well have been withdrawn since.
      if (!row) return 'unknown';
      return row.withdrawn ? 'withdrawn' : 'inForce';
    }

    const issuedAt = Math.floor(now.getTime() / 1000);
    const judgement = await judgeCode(code, { issuedAt, keys, findPass }, now, verify);
    return { judgement, row, areKeysCurrent: row !== undefined && row.keySet === keySet };
  }

  return async (code) => {
    // Codes that arrive together are judged together, which wakes the threads once for them all.
    await gather();
    // The pass's row says whether the keys last read still hold, which saves a round trip.
    let outcome = await judgeBy(lastRead, code);
    if (!outcome.areKeysCurrent) {
      lastRead = await findKeys();
      outcome = await judgeBy(lastRead, code);
    }

    const { judgement, row } = outcome;
    // An old screenshot must not tell what has become of its holder.
    if (judgement.verdict !== 'valid' || !judgement.claims || !row?.holder) {
      return replyOf(judgement, null);
    }
    const { holder, photoOwner } = row;
    const claims = { ...judgement.claims, fullName: fullNameOf(holder), rankId: holder.rankId };
    return replyOf({ ...judgement, claims }, photoOwner && photoUrlOf(services, photoOwner));
  };
}
