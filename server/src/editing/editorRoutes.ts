import { cursorQuery, idParams, pageOf } from '@companion/core/api/common';
import { entryCount, type Saved } from '@companion/core/api/editing';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { noContent, type Api } from '../platform/api';
import type { Services } from '../platform/services';
import type { Editable } from './editable';
import { found } from './found';
import { createEntry, replaceEntry, versionOf } from './saving';

/** A course may hold 30 long lessons, in a script that takes two or three bytes a letter. */
const MAX_INPUT_BYTES = 2 * 1024 * 1024;

/** List, read, create, replace and delete, under `/editor/NAME`. */
export function editorRoutes<Input extends Record<string, unknown>>(
  api: Api,
  services: Services,
  resource: Editable<Input>,
): void {
  const { db, clock } = services;
  const { name, table, count } = resource;
  const path = `/editor/${name}`;
  const config = { access: 'editor' } as const;
  const tags = ['Editor'];
  const body: z.ZodObject = resource.input;
  const saved = body.safeExtend({ id: z.string() });

  function tagged(reply: Pick<FastifyReply, 'header'>, entry: Saved<Input>): Saved<Input> {
    void reply.header('etag', versionOf(resource, entry));
    return entry;
  }

  api.get(
    path,
    {
      config,
      schema: {
        summary: `List ${name}, unpublished ones too`,
        tags,
        querystring: cursorQuery,
        response: { 200: pageOf(resource.row) },
      },
    },
    ({ query }) => resource.list(db, query.cursor, clock.now()),
  );

  api.get(
    `${path}/:id`,
    {
      config,
      schema: {
        summary: `Read one of the ${name}`,
        tags,
        params: idParams,
        response: { 200: saved },
      },
    },
    async ({ params }, reply) => tagged(reply, found(await resource.read(db, params.id))),
  );

  if (count) {
    api.get(
      `${path}/:id/count`,
      {
        config,
        schema: {
          summary: `How many members have used one of the ${name}`,
          tags,
          params: idParams,
          response: { 200: entryCount },
        },
      },
      async ({ params }) => ({ count: found(await count(db, params.id)) }),
    );
  }

  api.post(
    path,
    {
      config,
      bodyLimit: MAX_INPUT_BYTES,
      schema: {
        summary: `Add to the ${name}; with an id, safe to repeat`,
        tags,
        body: body.safeExtend({ id: z.uuid().toLowerCase().optional() }),
        response: { 200: saved, 201: saved },
      },
    },
    async (request, reply) => {
      const { id, ...fields } = request.body as { id?: string };
      const saving = { editorId: request.caller.userId, input: fields as Input, id };
      const replaced = id && (await replaceEntry(services, resource, { ...saving, id }));
      if (replaced) return tagged(reply, replaced);
      return reply.code(201).send(tagged(reply, await createEntry(services, resource, saving)));
    },
  );

  api.put(
    `${path}/:id`,
    {
      config,
      bodyLimit: MAX_INPUT_BYTES,
      schema: {
        summary: `Replace one of the ${name}; with \`If-Match\`, only if it still has that \`ETag\``,
        tags,
        params: idParams,
        body,
        response: { 200: saved },
      },
    },
    async ({ caller, params: { id }, headers, body: input }, reply) => {
      const saving = { editorId: caller.userId, input: input as Input, id };
      const ifMatch = headers['if-match'];
      return tagged(reply, found(await replaceEntry(services, resource, { ...saving, ifMatch })));
    },
  );

  api.delete(
    `${path}/:id`,
    {
      config,
      schema: { summary: `Delete one of the ${name}`, tags, params: idParams, response: noContent },
    },
    async ({ params }, reply) => {
      await db.transaction(async (tx) => {
        const deleted = found(await resource.read(tx, params.id));
        await tx.delete(table).where(eq(table.id, params.id));
        await resource.afterDelete?.(tx, deleted);
      });
      return reply.code(204).send();
    },
  );
}
