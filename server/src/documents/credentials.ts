import type { QrToken } from '@companion/core/api/documents';
import { issueCredential } from '@companion/core/pass/issue';
import type { DocumentKind } from '@companion/core/pass/types';
import { fullNameOf } from '@companion/core/people/names';
import { and, eq, sql } from 'drizzle-orm';
import { signInRequired } from '../auth/access';
import { sessions } from '../auth/tables';
import type { Caller } from '../platform/api';
import { batchLookups } from '../platform/batching';
import type { Database } from '../platform/database';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { photos, users } from '../records/tables';
import { createPass } from './passes';
import { credentialExpiry } from './standing';
import { passes, trustState } from './tables';
import type { TrustCache } from './trustCache';

export type CredentialIssuer = (caller: Caller, kind: DocumentKind) => Promise<QrToken>;

/** All that a credential is made from, read in one snapshot with the trust revision. */
function holdingLookup(db: Database, kind: DocumentKind) {
  const findHoldings = db
    .select({
      sessionId: sessions.id,
      lastName: users.lastName,
      firstName: users.firstName,
      patronymic: users.patronymic,
      rankId: users.rankId,
      suspended: users.suspended,
      documentIssuedAt: users.documentIssuedAt,
      documentRevoked: users.documentRevoked,
      defenderIdValidUntil: users.defenderIdValidUntil,
      defenderIdRevoked: users.defenderIdRevoked,
      devicePublicKey: sessions.devicePublicKey,
      passId: passes.id,
      photoHash: photos.hash,
      revision: sql<string>`(select ${trustState.revision} from ${trustState})`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(photos, eq(photos.userId, users.id))
    .leftJoin(passes, and(eq(passes.sessionId, sessions.id), eq(passes.kind, kind)))
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('find_holdings');
  return batchLookups(
    (sessionIds) => findHoldings.execute({ sessionIds }),
    (holding) => holding.sessionId,
  );
}

export function createCredentialIssuer(services: Services, trustAt: TrustCache): CredentialIssuer {
  const { db, clock } = services;
  const findHolding = {
    document: holdingLookup(db, 'document'),
    defenderId: holdingLookup(db, 'defenderId'),
  };

  return async function issue({ userId, sessionId, ...rest }, kind): Promise<QrToken> {
    const now = clock.now();
    const holding = await findHolding[kind](sessionId);
    if (!holding) throw signInRequired();
    const { rankId, devicePublicKey, passId, photoHash, revision } = holding;
    const expiresAt = credentialExpiry(holding, kind, now);
    if (expiresAt === null) {
      throw new ApiError(403, 'documentNotValid', {
        uk: 'У вас немає такого чинного документа',
        en: 'You hold no valid document of this kind',
      });
    }
    if (!passId) {
      await db.transaction(async (tx) => {
        // Waits for a revocation or sign-out under way, which could not see the new pass.
        await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('share');
        const own = eq(sessions.id, sessionId);
        const live = await tx.select({ id: sessions.id }).from(sessions).where(own).for('share');
        if (live.length > 0) await createPass(tx, { userId, sessionId, kind });
      });
      return issue({ userId, sessionId, ...rest }, kind);
    }

    const issuedAt = Math.floor(now.getTime() / 1000);
    const fullName = fullNameOf(holding);
    const credential = await issueCredential(
      { issuedAt, expiresAt, passId, devicePublicKey, kind, fullName, rankId, photoHash },
      (await trustAt(revision)).issuer,
    );
    return {
      docKind: kind,
      userId,
      issuedAt: new Date(issuedAt * 1000).toISOString(),
      expiresAt: new Date(expiresAt * 1000).toISOString(),
      credential: Buffer.from(credential).toString('base64url'),
    };
  };
}
