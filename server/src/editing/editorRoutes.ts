import { cursorQuery, idParams, pageOf, type Page } from '@companion/core/api/common';
import type { EditorResource, Saved } from '@companion/core/api/editing';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { noContent, type Api } from '../platform/api';
import type { Queryable } from '../platform/database';
import type { Services } from '../platform/services';
import { found } from './found';

/** A course may hold 30 long lessons, in a script that takes two or three bytes a letter. */
const MAX_INPUT_BYTES = 2 * 1024 * 1024;

export interface Edit {
  editorId: string;
  now: Date;
  /** For something new, if the editor's app chose one. */
  id?: string;
}

/** One kind of content, as its editors see it. `read` and `replace` give nothing for an unknown id. */
export interface Editable<Input> {
  name: EditorResource;
  table: PgTable & { id: PgColumn };
  input: z.ZodObject & z.ZodType<Input>;
  row: z.ZodObject;
  list(
    db: Queryable,
    cursor: string | undefined,
    now: Date,
  ): Promise<Page<Record<string, unknown>>>;
  read(db: Queryable, id: string): Promise<Saved<Input> | undefined>;
  create(db: Queryable, input: Input, edit: Edit): Promise<Saved<Input>>;
  replace(db: Queryable, id: string, input: Input, edit: Edit): Promise<Saved<Input> | undefined>;
  /** Removes what only the deleted one used, and no foreign key ties to it. */
  afterDelete?(tx: Queryable, deleted: Saved<Input>): Promise<void>;
}

/** List, read, create, replace and delete, under `/editor/NAME`. */
export function editorRoutes<Input extends Record<string, unknown>>(
  api: Api,
  { db, clock }: Services,
  resource: Editable<Input>,
): void {
  const { name, table } = resource;
  const path = `/editor/${name}`;
  const config = { access: 'editor' } as const;
  const tags = ['Editor'];
  const body: z.ZodObject = resource.input;
  const saved = body.safeExtend({ id: z.string() });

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
    async ({ params }) => found(await resource.read(db, params.id)),
  );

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
      const input = fields as Input;
      const edit = { editorId: request.caller.userId, now: clock.now(), id };
      const replaced = id && (await resource.replace(db, id, input, edit));
      return replaced || reply.code(201).send(await resource.create(db, input, edit));
    },
  );

  api.put(
    `${path}/:id`,
    {
      config,
      bodyLimit: MAX_INPUT_BYTES,
      schema: {
        summary: `Replace one of the ${name}`,
        tags,
        params: idParams,
        body,
        response: { 200: saved },
      },
    },
    async (request) => {
      const edit = { editorId: request.caller.userId, now: clock.now() };
      return found(await resource.replace(db, request.params.id, request.body as Input, edit));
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
