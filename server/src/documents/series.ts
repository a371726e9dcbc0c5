import { randomBytes, randomInt } from 'node:crypto';
import { MASK_CHOICES, passIdFrom, seriesOf } from '@companion/core/pass/series';
import { PASS_ID_BYTES, type DocumentKind } from '@companion/core/pass/types';
import { sql, type SQL } from 'drizzle-orm';
import { reusable, type Queryable } from '../platform/database';
import { users } from '../records/tables';
import { passes, seriesState, spentPasses } from './tables';

interface NewPass {
  userId: string;
  sessionId: string;
  devicePublicKey: Buffer;
  kind: DocumentKind;
  root: Buffer;
}

/** Of a row of `users`. A dump that lacks the member's passes comes to the same; see migration 0009. */
export function currentSeries(kind: DocumentKind | SQL, part: 'root' | 'id'): SQL<Buffer> {
  return sql`(current_series(${users.serviceNumber}, ${kind})).${sql.identifier(part)}`.mapWith(
    passes.id,
  );
}

// A device could pick a key that makes its pass's id someone else's series, and sign out to end it.
const findIfFree = reusable((db) => {
  const id = sql.placeholder('id');
  return db
    .select({ free: seriesState.onlyRow })
    .from(seriesState)
    .where(
      sql`not exists (select from ${passes} where id = ${id})
        and not exists (select from ${spentPasses} where id = ${id})
        and not exists (select from ${passes} where series = ${id})`,
    )
    .prepare('find_if_free');
});

async function freeId(tx: Queryable, pass: NewPass): Promise<Buffer> {
  // Taken in order from 0, an id would show that its holder had been stopped before.
  const first = randomInt(MASK_CHOICES);
  for (let step = 0; step < MASK_CHOICES; step++) {
    const id = Buffer.from(passIdFrom(pass.root, pass, (first + step) % MASK_CHOICES));
    if ((await findIfFree(tx).execute({ id })).length > 0) return id;
  }
  // Only for a program that uses one key for sign-in after sign-in.
  return randomBytes(PASS_ID_BYTES);
}

/** Gives the sign-in a pass of this kind, unless it has one. */
export async function createPass(tx: Queryable, pass: NewPass): Promise<void> {
  const { userId, sessionId, kind } = pass;
  const id = await freeId(tx, pass);
  const series = Buffer.from(seriesOf({ ...pass, passId: id }));
  await tx.insert(passes).values({ id, userId, sessionId, kind, series }).onConflictDoNothing();
}
