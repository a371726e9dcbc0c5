import { createHash } from 'node:crypto';
import type { Saved } from '@companion/core/api/editing';
import { SLIPS, type Slip } from '@companion/core/editing/slips';
import { eq } from 'drizzle-orm';
import { ApiError } from '../platform/errors';
import type { Services } from '../platform/services';
import type { Editable } from './editable';

type Desk = Pick<Services, 'db' | 'clock'>;

interface Saving<Input> {
  editorId: string;
  input: Input;
  id?: string;
  /** The `If-Match` header. Without one, the later save wins. */
  ifMatch?: string;
}

/** The entry's `ETag`. It leaves ids out, so a save that is repeated changes nothing. */
export function versionOf<Input>({ input }: Editable<Input>, entry: Input): string {
  const content = JSON.stringify(input.parse(entry), (key, value) =>
    key === 'id' ? undefined : value,
  );
  return `"${createHash('sha256').update(content).digest('base64url')}"`;
}

function refuseSlips([slip]: Slip[] = []): void {
  if (!slip) return;
  const { uk, en } = SLIPS[slip.code];
  const field = slip.path.join('/');
  throw new ApiError(400, slip.code, { uk: `${uk} (${field})`, en: `${en} (${field})` });
}

export function createEntry<Input>(
  { db, clock }: Desk,
  resource: Editable<Input>,
  { editorId, input, id }: Saving<Input>,
): Promise<Saved<Input>> {
  const now = clock.now();
  refuseSlips(resource.slips?.(input, now));
  return resource.create(db, input, { editorId, now, id });
}

/** Gives nothing for an unknown id. */
export function replaceEntry<Input>(
  { db, clock }: Desk,
  resource: Editable<Input>,
  { editorId, input, id, ifMatch = '*' }: Saving<Input> & { id: string },
): Promise<Saved<Input> | undefined> {
  const { table } = resource;
  return db.transaction(async (tx) => {
    await tx.select({ id: table.id }).from(table).where(eq(table.id, id)).for('no key update');
    const before = await resource.read(tx, id);
    if (!before) return undefined;
    const version = versionOf(resource, before);
    // Not compared whole: a proxy that compresses replies puts `W/` before the tag.
    if (ifMatch !== '*' && !ifMatch.includes(version)) {
      if (versionOf(resource, input) === version) return before;
      throw new ApiError(409, 'staleVersion', {
        uk: 'Тим часом збережено новішу версію',
        en: 'A newer version has been saved meanwhile',
      });
    }
    // Read under the lock, so that a survey whose results were just seen cannot be extended.
    const now = clock.now();
    refuseSlips(resource.slips?.(input, now, before));
    return resource.replace(tx, id, input, { editorId, now });
  });
}
