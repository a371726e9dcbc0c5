import type { QrToken } from '@companion/core/api/documents';
import { issueCredential } from '@companion/core/pass/issue';
import type { DocumentKind } from '@companion/core/pass/types';
import { fullNameOf } from '@companion/core/people/names';
import { credentialExpiry } from '@companion/core/people/status';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../platform/api';
import { batchLookups } from '../platform/batching';
import type { Database } from '../platform/database';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import { signInRequired } from '../platform/signInRequired';
import { photos, users } from '../records/tables';
import { createActiveSigner } from './issuerKeys';
import { afterLastCredential, LATEST_CLOCK } from './passes';
import { createPass, currentSeries } from './series';
import { issuerKeys, passes, sessions } from './tables';

/** Null when the caller holds no valid document of that kind. */
export type CredentialSigner = (caller: Caller, kind: DocumentKind) => Promise<QrToken | null>;

/** All that a credential is made from, read in one snapshot with the key that signs. */
function holdingLookup(db: Database, kind: DocumentKind) {
  const findHoldings = db
    .select({
      sessionId: sessions.id,
      lastName: users.lastName,
      firstName: users.firstName,
      patronymic: users.patronymic,
      rankId: users.rankId,
      suspended: users.suspended,
      frozen: users.frozen,
      dischargedAt: users.dischargedAt,
      documentIssuedAt: users.documentIssuedAt,
      documentRevoked: users.documentRevoked,
      defenderIdValidUntil: users.defenderIdValidUntil,
      defenderIdRevoked: users.defenderIdRevoked,
      devicePublicKey: sessions.devicePublicKey,
      latestClock: sql`${LATEST_CLOCK}`.mapWith(sessions.lastUsedAt),
      passId: passes.id,
      photoHash: photos.hash,
      key: { id: issuerKeys.id, sealedSeed: issuerKeys.sealedSeed },
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(photos, eq(photos.userId, users.id))
    .leftJoin(passes, and(eq(passes.sessionId, sessions.id), eq(passes.kind, kind)))
    .leftJoin(issuerKeys, sql`${issuerKeys.state} = 'active'`)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('find_holdings');
  return batchLookups(
    (sessionIds) => findHoldings.execute({ sessionIds }),
    (holding) => holding.sessionId,
  );
}

export function createCredentialSigner(services: Services): CredentialSigner {
  const { db, clock } = services;
  const findHolding = {
    document: holdingLookup(db, 'document'),
    defenderId: holdingLookup(db, 'defenderId'),
  };
  const signerFor = createActiveSigner(services);

  /** Stores what a later withdrawal needs: the pass, and how late its credentials were signed. */
  async function prepare({ userId, sessionId }: Caller, kind: DocumentKind): Promise<void> {
    await db.transaction(async (tx) => {
      // Waits for a revocation or sign-out under way, which could not see the new pass.
      await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('share');
      const [live] = await tx
        .update(sessions)
        .set({ latestClock: sql`greatest(${LATEST_CLOCK}, ${clock.now()}::timestamptz)` })
        .from(users)
        .where(and(eq(sessions.id, sessionId), eq(users.id, userId)))
        .returning({
          devicePublicKey: sessions.devicePublicKey,
          root: currentSeries(kind, 'root'),
        });
      if (live) await createPass(tx, { userId, sessionId, kind, ...live });
    });
  }

  return async function signFor(caller, kind): Promise<QrToken | null> {
    const now = clock.now();
    const holding = await findHolding[kind](caller.sessionId);
    if (!holding) throw signInRequired();
    const { rankId, devicePublicKey, passId, photoHash, key } = holding;
    const expiresAt = credentialExpiry(holding, kind, now);
    if (expiresAt === null) return null;
    if (!passId || expiresAt * 1000 > afterLastCredential(holding.latestClock).getTime()) {
      await prepare(caller, kind);
      return signFor(caller, kind);
    }

    const issuedAt = Math.floor(now.getTime() / 1000);
    const fullName = fullNameOf(holding);
    const credential = await issueCredential(
      { issuedAt, expiresAt, passId, devicePublicKey, kind, fullName, rankId, photoHash },
      signerFor(key),
    );
    return {
      docKind: kind,
      userId: caller.userId,
      issuedAt: new Date(issuedAt * 1000).toISOString(),
      expiresAt: new Date(expiresAt * 1000).toISOString(),
      credential: Buffer.from(credential).toString('base64url'),
    };
  };
}

/** As `createCredentialSigner`, but refuses a caller with no valid document of that kind. */
export function createCredentialIssuer(
  services: Services,
): (caller: Caller, kind: DocumentKind) => Promise<QrToken> {
  const signFor = createCredentialSigner(services);
  return async (caller, kind) => {
    const token = await signFor(caller, kind);
    if (token) return token;
    throw new ApiError(403, 'documentNotValid', {
      uk: 'У вас немає такого чинного документа',
      en: 'You hold no valid document of this kind',
    });
  };
}
