import { randomBytes } from 'node:crypto';
import { keyIdOf } from '@companion/core/pass/trust';
import type { Signer } from '@companion/core/trust/records';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../platform/database';
import { OperatorError } from '../platform/errors';
import type { Services } from '../platform/services';
import { nodePublicKey, nodeSigner } from './nodeSignatures';
import { afterLastCredential, KEEP_SECONDS } from './passes';
import { hasRunFor, RUNNING_TIME } from './runningTime';
import { issuerKeys } from './tables';

const SEED_PURPOSE = 'issuer key';

export type IssuerKey = typeof issuerKeys.$inferSelect;

export function unsealSeed(
  { secrets }: Pick<Services, 'secrets'>,
  key: Pick<IssuerKey, 'sealedSeed'>,
): Buffer {
  const seed = secrets.unseal(SEED_PURPOSE, key.sealedSeed);
  if (!seed)
    throw new OperatorError('SECRET_KEY is not the one that protects this database’s keys.');
  return seed;
}

/** Gives the way to sign with the active key, which is unsealed once for as long as it is active. */
export function createActiveSigner(
  services: Pick<Services, 'secrets'>,
): (active?: Pick<IssuerKey, 'id' | 'sealedSeed'> | null) => Signer & { id: string } {
  let signer: (Signer & { id: string }) | undefined;
  return (active) => {
    if (!active) throw new Error('There is no active issuer key');
    if (signer?.id !== active.id) {
      const sign = nodeSigner(unsealSeed(services, active));
      signer = { id: active.id, keyId: Buffer.from(active.id, 'base64url'), sign };
    }
    return signer;
  };
}

export const isActive = ({ state }: IssuerKey): boolean => state === 'active';

/** Oldest first. */
export function listKeys(db: Queryable): Promise<IssuerKey[]> {
  return db.select().from(issuerKeys).orderBy(issuerKeys.publishedAt, issuerKeys.state);
}

/**
 * Runs one change to the keys, alone, and under the right SECRET_KEY. Before and after it there
 * is an active key and a spare, so that offline verifiers know the next key before it signs.
 */
export async function changeKeysIn<Result>(
  tx: Queryable,
  services: Services,
  change: (keys: IssuerKey[]) => Promise<Result>,
): Promise<Result> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('issuer keys'))`);
  await replenish(tx, services);
  const result = await change(await listKeys(tx));
  await replenish(tx, services);
  return result;
}

export function ensureKeys(services: Services): Promise<void> {
  return services.db.transaction((tx) => changeKeysIn(tx, services, async () => {}));
}

async function replenish(tx: Queryable, services: Services): Promise<void> {
  const keys = await listKeys(tx);
  for (const key of keys) unsealSeed(services, key);
  const spares = keys.filter((key) => key.state === 'spare');
  if (!keys.some(isActive)) {
    const next = spares.shift()?.id ?? (await publishKey(tx, services));
    await activateKey(tx, services.clock.now(), next);
  }
  if (spares.length === 0) await publishKey(tx, services);
}

/** Adds a spare to the trust list, and gives its id. */
export async function publishKey(tx: Queryable, services: Services): Promise<string> {
  const seed = randomBytes(32);
  const publicKey = Buffer.from(nodePublicKey(seed));
  const id = Buffer.from(keyIdOf(publicKey)).toString('base64url');
  // A command line would take this id for an option.
  if (id.startsWith('-')) return publishKey(tx, services);
  await tx.insert(issuerKeys).values({
    id,
    publicKey,
    sealedSeed: services.secrets.seal(SEED_PURPOSE, seed),
    state: 'spare',
    publishedAt: services.clock.now(),
  });
  return id;
}

/** Makes the key sign, and retires the one that did. */
export async function activateKey(tx: Queryable, now: Date, id: string): Promise<void> {
  await tx
    .update(issuerKeys)
    .set({ state: 'retired', keepUntil: afterLastCredential(now), agedFrom: RUNNING_TIME })
    .where(eq(issuerKeys.state, 'active'));
  await tx
    .update(issuerKeys)
    .set({ state: 'active', keepUntil: null })
    .where(eq(issuerKeys.id, id));
}

export async function dropKey(tx: Queryable, id: string): Promise<void> {
  await tx.delete(issuerKeys).where(eq(issuerKeys.id, id));
}

export async function dropSpentKeys(db: Queryable, now: Date): Promise<void> {
  const { state, keepUntil, agedFrom } = issuerKeys;
  await db
    .delete(issuerKeys)
    .where(and(eq(state, 'retired'), lt(keepUntil, now), hasRunFor(KEEP_SECONDS, agedFrom)));
}
