import { Readable } from 'node:stream';
import {
  qrToken,
  qrTokenQuery,
  trustList,
  verifyReply,
  verifyRequest,
} from '@companion/core/api/documents';
import { partQuery } from '@companion/core/api/trust';
import { negotiate } from '@fastify/accept-negotiator';
import { z } from 'zod';
import { createCredentialIssuer } from '../documents/credentials';
import { createPassRecall } from '../documents/spentPasses';
import type { Api } from '../platform/api';
import type { Services } from '../platform/services';
import { goFirst } from '../platform/turns';
import { createPartWriter } from './pages';
import { createJudge } from './verdicts';
import { createWholeListCache, gzippedBodyOf, plainBodyOf, readRevision } from './wholeList';

const tags = ['Checkpoint'];

export function checkpointRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const issue = createCredentialIssuer(services);
  const judge = createJudge(services);
  const wholeListAt = createWholeListCache(db);
  const writePart = createPartWriter(services);
  const recallPasses = createPassRecall(db);

  /** Taken before a list is read, so that it holds every withdrawal that matters from then on. */
  async function dateList(): Promise<Date> {
    const now = clock.now();
    await recallPasses(now);
    return now;
  }

  api.get(
    '/qr-token',
    {
      config: { access: 'member' },
      // The reply is built field by field, so checking it against its schema would only cost time.
      serializerCompiler: () => (token) => JSON.stringify(token),
      schema: {
        tags,
        summary: 'A credential for this device, good for 72 hours',
        querystring: qrTokenQuery,
        response: { 200: qrToken },
      },
    },
    ({ caller, query }) => issue(caller, query.kind),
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
    ({ body }) => goFirst(judge(body.code)),
  );

  api.get(
    '/trust',
    {
      config: { access: 'public' },
      compress: false,
      schema: {
        tags,
        summary: 'The issuer keys and withdrawn passes, for judging codes offline',
        response: { 200: trustList, 304: z.undefined().describe('As in `If-None-Match`') },
      },
    },
    async ({ headers }, reply) => {
      const issuedAt = await dateList();
      const revision = await readRevision(db);
      if (headers['if-none-match']?.includes(`"${revision}"`)) {
        return reply.header('etag', `W/"${revision}"`).status(304).send();
      }
      const list = await wholeListAt(revision);
      const encoding = negotiate(headers['accept-encoding'] ?? '', ['gzip']);
      const body = (encoding ? gzippedBodyOf : plainBodyOf)(list, issuedAt);
      return reply
        .type('application/json; charset=utf-8')
        .headers({
          etag: `W/"${list.revision}"`,
          vary: 'accept-encoding',
          'content-length': body.reduce((sum, piece) => sum + piece.length, 0),
          ...(encoding && { 'content-encoding': encoding }),
        })
        .send(Readable.from(body) as never);
    },
  );

  api.get(
    '/trust/pages',
    {
      config: { access: 'public' },
      compress: false,
      schema: {
        tags,
        summary: 'The keys, and the signed pages of withdrawals that the caller lacks, as CBOR',
        querystring: partQuery,
      },
    },
    async ({ query }, reply) => {
      const part = await writePart(query, await dateList());
      return reply.type('application/cbor').send(part);
    },
  );
}
