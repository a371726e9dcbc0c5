import { createHash } from 'node:crypto';
import { openTrustList, type Trust } from '@companion/core/pass/trust';
import type { Sign, TrustList } from '@companion/core/pass/types';
import { sql } from 'drizzle-orm';
import type { Services } from '../platform/services';
import { listKeys, unsealSeed } from './issuerKeys';
import { nodeSigner } from './nodeSignatures';
import { passes } from './tables';

export interface TrustSnapshot {
  list: Omit<TrustList, 'issuedAt'>;
  etag: string;
  trust: Trust;
  issuer: { keyId: Uint8Array; sign: Sign };
}

/** The keys and withdrawals, no older than the revision that the caller has just read. */
export type TrustCache = (revision: string) => Promise<TrustSnapshot>;

export function createTrustCache(services: Services): TrustCache {
  let cached: { revision: string; snapshot: Promise<TrustSnapshot> } | undefined;
  return (revision) => {
    if (cached?.revision !== revision) {
      cached = { revision, snapshot: loadSnapshot(services) };
      cached.snapshot.catch(() => (cached = undefined));
    }
    return cached.snapshot;
  };
}

async function loadSnapshot(services: Services): Promise<TrustSnapshot> {
  const { db, clock } = services;
  const keys = await listKeys(db);
  const active = keys.find((key) => key.state === 'active');
  if (!active) throw new Error('There is no active issuer key');
  const [withdrawn] = await db
    .select({ ids: sql`string_agg(${passes.id}, '' order by ${passes.id})`.mapWith(passes.id) })
    .from(passes)
    .where(sql`${passes.withdrawn}`);

  const list = {
    keys: keys
      .map(({ id, publicKey }) => ({ id, publicKey: publicKey.toString('base64url') }))
      .sort((a, b) => (a.id < b.id ? -1 : 1)),
    withdrawn: withdrawn?.ids?.toString('base64url') ?? '',
  };
  return {
    list,
    etag: `W/"${createHash('sha256').update(JSON.stringify(list)).digest('base64url')}"`,
    trust: openTrustList({ ...list, issuedAt: clock.now().toISOString() }),
    issuer: {
      keyId: Buffer.from(active.id, 'base64url'),
      sign: nodeSigner(unsealSeed(services, active)),
    },
  };
}
