import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../platform/database';
import { OperatorError, rootCause } from '../platform/errors';
import { auditLog } from '../platform/tables';
import { reappliedEntries } from './tables';

const BATCH_SIZE = 2000;

const savedEntry = z.object({
  id: z.int(),
  at: z.iso.datetime().transform((time) => new Date(time)),
  actor: z.string(),
  action: z.string(),
  subject: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** A line that `audit` printed. */
export type SavedEntry = z.infer<typeof savedEntry>;

export function fingerprintOf({ id, at, actor, action, subject }: SavedEntry): Buffer {
  return createHash('sha256')
    .update(JSON.stringify([id, at, actor, action, subject]))
    .digest();
}

/** The file's entries that the database neither has nor has reapplied, in order and in batches. */
export async function* lostEntries(db: Queryable, path: string): AsyncGenerator<SavedEntry[]> {
  let batch: SavedEntry[] = [];
  for await (const entry of entriesOf(path)) {
    if (batch.push(entry) < BATCH_SIZE) continue;
    yield await lostAmong(db, batch);
    batch = [];
  }
  yield await lostAmong(db, batch);
}

async function lostAmong(db: Queryable, entries: SavedEntry[]): Promise<SavedEntry[]> {
  const ids = entries.map(({ id }) => id);
  const rows = await db.select().from(auditLog).where(inArray(auditLog.id, ids));
  const stored = new Map(rows.map((row) => [row.id, row]));
  // An id alone proves nothing: a restored database gives the lost ids to new entries.
  const absent = entries.filter((entry) => !isDeepStrictEqual(entry, stored.get(entry.id)));
  const lost = new Map(absent.map((entry) => [fingerprintOf(entry).toString('hex'), entry]));
  const reapplied = await db
    .select()
    .from(reappliedEntries)
    .where(inArray(reappliedEntries.fingerprint, absent.map(fingerprintOf)));
  for (const { fingerprint } of reapplied) lost.delete(fingerprint.toString('hex'));
  return [...lost.values()];
}

async function* entriesOf(path: string): AsyncGenerator<SavedEntry> {
  let lineNumber = 0;
  let isEmpty = true;
  for await (const line of linesOf(path)) {
    lineNumber += 1;
    // Trimming also takes off a byte-order mark.
    const text = line.trim();
    if (!text) continue;
    isEmpty = false;
    yield parseEntry(text, `Line ${lineNumber} of ${path}`);
  }
  if (isEmpty) throw new OperatorError(`${path} is empty. Nothing was changed.`);
}

function parseEntry(text: string, place: string): SavedEntry {
  try {
    return savedEntry.parse(JSON.parse(text));
  } catch {
    throw new OperatorError(`${place} is not an entry as "audit" prints it. Nothing was changed.`);
  }
}

async function* linesOf(path: string): AsyncGenerator<string> {
  const input = createReadStream(path);
  try {
    yield* createInterface({ input, crlfDelay: Infinity });
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${rootCause(error).message}`);
  } finally {
    input.destroy();
  }
}
