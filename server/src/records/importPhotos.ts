import { readdir, readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join, parse } from 'node:path';
import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { eq, inArray } from 'drizzle-orm';
import { quoted } from '../imports/faults';
import type { Importer, ImportRun } from '../imports/run';
import { cannotRead, MEGABYTE } from '../imports/text';
import type { Queryable } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { BadPhoto, preparePhoto, type Photo } from './portraits';
import { photos, users } from './tables';

const MAX_PHOTO_BYTES = 30 * MEGABYTE;
const PROGRESS_PHOTOS = 1000;
const MAX_IGNORED_NAMED = 20;
const MAX_AT_ONCE = 8;
/** Some cannot be read, but a photo in the wrong format must be a fault and not pass unnoticed. */
const PICTURE = /^[^.].*\.(jpe?g|jfif|png|webp|tiff?|hei[cf]|avif|bmp|gif)$/i;

type Counts = Record<'added' | 'changed' | 'unchanged', number>;

export const photosImporter: Importer = {
  name: 'photos',
  async apply(run, folders) {
    const counts = { added: 0, changed: 0, unchanged: 0 };
    const notes: string[] = [];
    for (const folder of folders) {
      const names = await readdir(folder).catch((error: unknown) => {
        throw cannotRead(folder, error);
      });
      const pictures = names.filter((name) => PICTURE.test(name)).sort();
      if (pictures.length === 0) {
        throw new OperatorError(`${folder} has no photos, such as 00100001.jpg, directly in it.`);
      }
      await importPictures(run, folder, withoutRepeats(run, pictures), counts);
      const ignored = names.filter((name) => !PICTURE.test(name));
      if (ignored.length > 0) {
        const named = ignored.slice(0, MAX_IGNORED_NAMED).map(quoted).join(', ');
        notes.push(`Ignored, as not photos (${ignored.length}): ${named}.`);
      }
    }
    return { counts, notes };
  },
};

function serviceNumberOf(fileName: string): string {
  return normalizeServiceNumber(parse(fileName).name);
}

function withoutRepeats(run: ImportRun, names: string[]): string[] {
  const uses = new Map<string, number>();
  for (const number of names.map(serviceNumberOf)) uses.set(number, (uses.get(number) ?? 0) + 1);
  return names.filter((name) => {
    const single = uses.get(serviceNumberOf(name)) === 1;
    if (!single) run.reject(quoted(name), [{ cause: 'is one of several photos of this member' }]);
    return single;
  });
}

async function importPictures(
  run: ImportRun,
  folder: string,
  names: string[],
  counts: Counts,
): Promise<void> {
  const atOnce = Math.min(availableParallelism(), MAX_AT_ONCE);
  for (let start = 0; start < names.length; start += atOnce) {
    const batch = names.slice(start, start + atOnce);
    const owners = await run.tx
      .select({ id: users.id, serviceNumber: users.serviceNumber, stored: photos.hash })
      .from(users)
      .leftJoin(photos, eq(photos.userId, users.id))
      .where(inArray(users.serviceNumber, batch.map(serviceNumberOf)));

    const results = await Promise.all(
      batch.map(async (name) => {
        const owner = owners.find(({ serviceNumber }) => serviceNumber === serviceNumberOf(name));
        if (!owner) return { name, cause: 'is not named after a known service number' };
        try {
          return { name, owner, photo: await preparePhoto(await readPicture(join(folder, name))) };
        } catch (error) {
          if (!(error instanceof BadPhoto)) throw error;
          return { name, cause: error.message };
        }
      }),
    );

    for (const [index, { name, owner, photo, cause }] of results.entries()) {
      if (!photo) {
        run.reject(quoted(name), [{ cause }]);
      } else if (owner.stored?.equals(photo.hash)) {
        counts.unchanged += 1;
      } else {
        await storePhoto(run.tx, owner.id, photo);
        counts[owner.stored ? 'changed' : 'added'] += 1;
      }
      const done = start + index + 1;
      if (done % PROGRESS_PHOTOS === 0) run.progress(`${done} of ${names.length} photos read`);
    }
  }
}

async function readPicture(path: string): Promise<Buffer> {
  const unreadable = (): never => {
    throw new BadPhoto('cannot be read');
  };
  const file = await stat(path).catch(unreadable);
  if (!file.isFile() || file.size === 0) throw new BadPhoto('is empty, or not a file');
  if (file.size > MAX_PHOTO_BYTES) {
    throw new BadPhoto(`is over the limit of ${MAX_PHOTO_BYTES / MEGABYTE} MB`);
  }
  return readFile(path).catch(unreadable);
}

export async function storePhoto(db: Queryable, userId: string, photo: Photo): Promise<void> {
  await db
    .insert(photos)
    .values({ userId, ...photo })
    .onConflictDoUpdate({ target: photos.userId, set: photo });
}
