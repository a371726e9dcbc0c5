import {
  qrToken,
  qrTokenQuery,
  trustList,
  verifyReply,
  verifyRequest,
} from '@companion/core/api/documents';
import { judgeCode, replyOf } from '@companion/core/pass/judge';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../platform/api';
import { batchLookups } from '../platform/batching';
import type { Services } from '../platform/services';
import { photos } from '../records/tables';
import { createCredentialIssuer } from './credentials';
import { nodeVerify } from './nodeSignatures';
import { photoUrlOf } from './photoLinks';
import { passes, trustState } from './tables';
import { createTrustCache, type TrustSnapshot } from './trustCache';

const tags = ['Checkpoint'];
const ONLY_ROW = '';

export function checkpointRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const trustAt = createTrustCache(services);
  const issue = createCredentialIssuer(services, trustAt);
  const readTrustState = db.select().from(trustState).prepare('read_trust_state');
  const findTrustState = batchLookups(
    () => readTrustState.execute(),
    () => ONLY_ROW,
  );
  const findPhotoOwners = db
    .select({ passId: passes.id, userId: photos.userId })
    .from(passes)
    .innerJoin(photos, eq(photos.userId, passes.userId))
    .where(sql`${passes.id} = any(${sql.placeholder('passIds')})`)
    .prepare('find_photo_owners');
  const findPhotoOwner = batchLookups(
    (passIds) => findPhotoOwners.execute({ passIds: passIds.map((id) => Buffer.from(id, 'hex')) }),
    (owner) => owner.passId.toString('hex'),
  );

  async function currentTrust(): Promise<TrustSnapshot> {
    const state = await findTrustState(ONLY_ROW);
    if (!state) throw new Error('The trust state has no row');
    return trustAt(state.revision);
  }

  api.get(
    '/qr-token',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'A credential for this device, good for 72 hours',
        querystring: qrTokenQuery,
        response: { 200: qrToken },
      },
    },
    ({ caller, query }) => issue(caller, query.kind),
  );

  api.get(
    '/trust',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'The issuer keys and withdrawn passes, for judging codes offline',
        response: { 200: trustList, 304: z.undefined().describe('As in `If-None-Match`') },
      },
    },
    async ({ headers }, reply) => {
      const { list, etag } = await currentTrust();
      reply.header('etag', etag);
      if (headers['if-none-match']?.includes(etag.slice('W/'.length))) {
        return reply.status(304).send();
      }
      return { issuedAt: clock.now().toISOString(), ...list };
    },
  );

  api.post(
    '/qr-verify',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Judge a code against the current state. Nothing is recorded',
        body: verifyRequest,
        response: { 200: verifyReply },
      },
    },
    async ({ body }) => {
      const { trust } = await currentTrust();
      const now = clock.now();
      const issuedAt = Math.floor(now.getTime() / 1000);
      const judgement = await judgeCode(body.code, { ...trust, issuedAt }, now, nodeVerify);
      // After a restore the database may not know a good pass: it is valid, with no photo.
      const owner =
        judgement.verdict === 'valid' && judgement.claims
          ? await findPhotoOwner(Buffer.from(judgement.claims.passId).toString('hex'))
          : undefined;
      return replyOf(judgement, owner ? photoUrlOf(services, owner.userId) : null);
    },
  );
}
