import { randomBytes } from 'node:crypto';
import { PASS_ID_BYTES } from '@companion/core/pass/types';
import { readPart, type PartRequest } from '@companion/core/trust/part';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../platform/database';
import type { Client } from '../../testing/client';

/** Withdraws that many passes of nobody's, and gives their ids. */
export async function withdrawStrangers(db: Queryable, count: number): Promise<Buffer[]> {
  const ids = randomBytes(count * PASS_ID_BYTES);
  await db.execute(sql`
    insert into passes (id, kind, withdrawn, keep_until)
    select id, 'document', true, '2100-01-01' from split_pass_ids(${ids}::bytea)
    on conflict do nothing`);
  return Array.from({ length: count }, (_, at) =>
    ids.subarray(at * PASS_ID_BYTES, (at + 1) * PASS_ID_BYTES),
  );
}

export function partPathOf(request: PartRequest): string {
  const given = Object.entries(request).filter(([, value]) => value !== undefined);
  return `/trust/pages?${new URLSearchParams(given)}`;
}

/** A phone's line to the server, which notes how many pages each reply held. */
export class PartLine {
  readonly pageCounts: number[] = [];

  /** `before` runs ahead of each request, with the number of replies so far. */
  constructor(
    private readonly client: Client,
    private readonly before: (replies: number) => unknown = () => {},
  ) {}

  readonly fetchPart = async (request: PartRequest): Promise<Uint8Array> => {
    await this.before(this.pageCounts.length);
    const { body } = await this.client.get(partPathOf(request));
    this.pageCounts.push(readPart(body).pages.length);
    return body;
  };
}
