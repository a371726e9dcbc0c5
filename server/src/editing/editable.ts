import type { Page } from '@companion/core/api/common';
import type { EditorResource, Saved } from '@companion/core/api/editing';
import type { SlipFinder } from '@companion/core/editing/slips';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Queryable } from '../platform/database';

export interface Edit {
  editorId: string;
  now: Date;
  /** For something new, if the editor's app chose one. */
  id?: string;
}

/** One kind of content, as its editors see it. For an unknown id, its methods give nothing. */
export interface Editable<Input> {
  name: EditorResource;
  table: PgTable & { id: PgColumn };
  input: z.ZodObject & z.ZodType<Input>;
  slips?: SlipFinder<Input>;
  row: z.ZodObject;
  list(
    db: Queryable,
    cursor: string | undefined,
    now: Date,
  ): Promise<Page<Record<string, unknown>>>;
  read(db: Queryable, id: string): Promise<Saved<Input> | undefined>;
  /** How many members have used it: a survey's responses, or an offer's codes. */
  count?: (db: Queryable, id: string) => Promise<number | undefined>;
  create(db: Queryable, input: Input, edit: Edit): Promise<Saved<Input>>;
  /** Called in a transaction that has locked the row. */
  replace(tx: Queryable, id: string, input: Input, edit: Edit): Promise<Saved<Input> | undefined>;
  /** Removes what only the deleted one used, and no foreign key ties to it. */
  afterDelete?(tx: Queryable, deleted: Saved<Input>): Promise<void>;
}
