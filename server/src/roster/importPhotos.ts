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
import { BadPhoto, preparePhoto, type Photo } from '../records/portraits';
import { photos, users } from '../records/tables';

const MAX_PHOTO_BYTES = 30 * MEGABYTE;
const PROGRESS_PHOTOS = 1000;
const MAX_IGNORED_NAMED = 20;
const MAX_AT_ONCE = 8;
const NAMES_AT_ONCE = 1000;
/** Some cannot be read, but a photo in the wrong format must be a fault and not pass unnoticed. */
const PICTURE = /^[^.].*\.(jpe?g|jfif|png|webp|tiff?|hei[cf]|avif|bmp|gif)$/i;

type Counts = Record<'added' | 'changed' | 'unchanged', number>;

interface OwnedFile {
  name: string;
  userId: string;
  /** The hash of the member's present portrait. */
  stored: Buffer | null;
}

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
      await importPictures(run, folder, await findOwners(run, pictures), counts);
      const ignored = names.filter((name) => !PICTURE.test(name));
      if (ignored.length > 0) {
        const named = ignored.slice(0, MAX_IGNORED_NAMED).map(quoted).join(', ');
        notes.push(`Ignored, as not photos (${ignored.length}): ${named}.`);
      }
    }
    return { counts, notes };
  },
};

/** A file's name cannot hold a slash, so an underscore stands for one. */
function serviceNumberOf(fileName: string): string {
  return normalizeServiceNumber(parse(fileName).name).replaceAll('_', '/');
}

/** Checks every name before any picture is read, which can take hours. */
async function findOwners(run: ImportRun, names: string[]): Promise<OwnedFile[]> {
  const uses = new Map<string, number>();
  for (const number of names.map(serviceNumberOf)) uses.set(number, (uses.get(number) ?? 0) + 1);

  const files: OwnedFile[] = [];
  for (let start = 0; start < names.length; start += NAMES_AT_ONCE) {
    const batch = names.slice(start, start + NAMES_AT_ONCE);
    const found = await run.tx
      .select({ number: users.serviceNumber, userId: users.id, stored: photos.hash })
      .from(users)
      .leftJoin(photos, eq(photos.userId, users.id))
      .where(inArray(users.serviceNumber, batch.map(serviceNumberOf)));
    const owners = new Map(found.map(({ number, ...owner }) => [number, owner]));
    for (const name of batch) {
      const number = serviceNumberOf(name);
      const owner = owners.get(number);
      const reject = (cause: string): void => run.reject(quoted(name), [{ cause }]);
      if (!owner) reject('is not named after a known service number');
      else if (uses.get(number) !== 1) reject('is one of several photos of this member');
      else files.push({ name, ...owner });
    }
  }
  return files;
}

async function importPictures(
  run: ImportRun,
  folder: string,
  files: OwnedFile[],
  counts: Counts,
): Promise<void> {
  const atOnce = Math.min(availableParallelism(), MAX_AT_ONCE);
  for (let start = 0; start < files.length; start += atOnce) {
    const results = await Promise.all(
      files.slice(start, start + atOnce).map(async (file) => {
        try {
          return { file, photo: await preparePhoto(await readPicture(join(folder, file.name))) };
        } catch (error) {
          if (!(error instanceof BadPhoto)) throw error;
          return { file, cause: error.message };
        }
      }),
    );

    for (const [index, { file, photo, cause }] of results.entries()) {
      if (!photo) {
        run.reject(quoted(file.name), [{ cause }]);
      } else if (file.stored?.equals(photo.hash)) {
        counts.unchanged += 1;
      } else {
        await storePhoto(run.tx, file.userId, photo);
        counts[file.stored ? 'changed' : 'added'] += 1;
      }
      const done = start + index + 1;
      if (done % PROGRESS_PHOTOS === 0) run.progress(`${done} of ${files.length} photos read`);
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
