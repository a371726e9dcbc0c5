import type { VerifyReply } from '@companion/core/api/documents';
import { judgeCode, replyOf, type PassState } from '@companion/core/pass/judge';
import { fullNameOf } from '@companion/core/people/names';
import { eq, sql } from 'drizzle-orm';
import { nodeVerify } from '../documents/nodeSignatures';
import { photoUrlOf } from '../documents/photoLinks';
import { issuerKeys, passes } from '../documents/tables';
import { batchLookups } from '../platform/batching';
import type { Database } from '../platform/database';
import type { Services } from '../platform/services';
import { photos, users } from '../records/tables';

const ALL_KEYS = '';

function keysLookup(db: Database) {
  const readKeys = db
    .select({ id: issuerKeys.id, publicKey: issuerKeys.publicKey })
    .from(issuerKeys)
    .prepare('read_public_keys');
  return batchLookups(
    async () => {
      const keys = await readKeys.execute();
      return [keys.map(({ id, publicKey }) => ({ id: Buffer.from(id, 'base64url'), publicKey }))];
    },
    () => ALL_KEYS,
  );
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

  return async (code) => {
    const keys = (await findKeys(ALL_KEYS)) ?? [];
    const now = services.clock.now();
    let row: Awaited<ReturnType<typeof findRow>>;
    async function findPass(passId: Uint8Array): Promise<PassState> {
      row = await findRow(Buffer.from(passId).toString('hex'));
      // After a restore, a pass that the dump lacks may well have been withdrawn since.
      if (!row) return 'unknown';
      return row.withdrawn ? 'withdrawn' : 'inForce';
    }

    const issuedAt = Math.floor(now.getTime() / 1000);
    const judgement = await judgeCode(code, { issuedAt, keys, findPass }, now, nodeVerify);
    // An old screenshot must not tell what has become of its holder.
    if (judgement.verdict !== 'valid' || !judgement.claims || !row?.holder) {
      return replyOf(judgement, null);
    }
    const { holder, photoOwner } = row;
    const claims = { ...judgement.claims, fullName: fullNameOf(holder), rankId: holder.rankId };
    return replyOf({ ...judgement, claims }, photoOwner && photoUrlOf(services, photoOwner));
  };
}
