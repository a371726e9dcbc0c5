import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { Readable } from 'node:stream';
import { normalizeServiceNumber } from '@companion/core/people/identifiers';
import { and, inArray, isNull, sql } from 'drizzle-orm';
import { quoted } from '../imports/faults';
import type { Importer, ImportRun, ImportSummary } from '../imports/run';
import { cannotRead } from '../imports/text';
import { queryRows } from '../platform/database';
import { OperatorError } from '../platform/errors';
import { BadPhoto, type PreparedPhoto } from '../records/portraits';
import { users } from '../records/tables';
import { PHOTOS_AT_ONCE, preparePhotoFile } from './photoFiles';
import { counted, listed, listedAsReplaced } from './summary';

const PROGRESS_PHOTOS = 1000;
const MAX_IGNORED_NAMED = 20;
const NAMES_AT_ONCE = 1000;
/** Some cannot be read, but a photo in the wrong format must be a fault and not pass unnoticed. */
const PICTURE = /^[^.].*\.(jpe?g|jfif|png|webp|tiff?|hei[cf]|avif|bmp|gif)$/i;

const WHY_UNFRAMED = { none: 'no face was found', several: 'has several faces of like size' };

interface OwnedFile {
  name: string;
  userId: string;
}

export const photosImporter: Importer = {
  name: 'photos',
  async apply(run, [folder = '']) {
    const names = await readdir(folder).catch((error: unknown) => {
      throw cannotRead(folder, error);
    });
    const pictures = names.filter((name) => PICTURE.test(name)).sort();
    if (pictures.length === 0) {
      throw new OperatorError(`${folder} has no photos, such as 00100001.jpg, directly in it.`);
    }
    const unframed = await stagePhotos(run, folder, await findOwners(run, pictures));
    run.stopIfRejected();
    const { counts, notes } = await mergePhotos(run);

    const hasNoPhoto = sql`not exists (select from photos where user_id = ${users.id})`;
    const without = await run.tx.$count(users, and(isNull(users.dischargedAt), hasNoPhoto));
    const ignored = names.filter((name) => !PICTURE.test(name));
    const named = ignored.slice(0, MAX_IGNORED_NAMED).map(quoted);
    return {
      counts,
      notes: [
        ...counted('People left with no photo', without),
        ...(named.length > 0
          ? [`Ignored, as not photos (${ignored.length}): ${named.join(', ')}.`]
          : []),
        ...listed('Cropped from the top centre, so look at each', unframed),
        ...notes,
      ],
    };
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
      .select({ number: users.serviceNumber, id: users.id })
      .from(users)
      .where(inArray(users.serviceNumber, batch.map(serviceNumberOf)));
    const owners = new Map(found.map(({ number, id }) => [number, id]));
    for (const name of batch) {
      const number = serviceNumberOf(name);
      const userId = owners.get(number);
      const reject = (cause: string): void => run.reject(quoted(name), [{ cause }]);
      if (!userId) reject('is not named after a known service number');
      else if (uses.get(number) !== 1) reject('is one of several photos of this member');
      else files.push({ name, userId });
    }
  }
  return files;
}

/**
 * Prepares the files into the temporary table `incoming_photos`, which locks nobody's record for the
 * hours that it may take. Gives a summary line for each photo that is not cropped to a face.
 */
async function stagePhotos(run: ImportRun, folder: string, files: OwnedFile[]): Promise<string[]> {
  await run.tx.execute(sql`
    create temporary table incoming_photos (
      name text, user_id uuid, image bytea, portrait bytea, hash bytea) on commit drop`);
  const prepared: AsyncIterable<[OwnedFile, PreparedPhoto | BadPhoto]> = Readable.from(files).map(
    async (file: OwnedFile) => [file, await preparePhotoFile(join(folder, file.name))],
    { concurrency: PHOTOS_AT_ONCE },
  );

  const unframed: string[] = [];
  let done = 0;
  for await (const [{ name, userId }, photo] of prepared) {
    if (++done % PROGRESS_PHOTOS === 0) run.progress(`${done} of ${files.length} photos read`);
    if (photo instanceof BadPhoto) {
      run.reject(quoted(name), [{ cause: photo.message }]);
      continue;
    }
    const { image, portrait, hash, faces } = photo;
    if (faces !== 'one') unframed.push(`${quoted(name)}: ${WHY_UNFRAMED[faces]}`);
    await run.tx.execute(
      sql`insert into incoming_photos values (${name}, ${userId}, ${image}, ${portrait}, ${hash})`,
    );
  }
  await run.tx.execute(sql`analyze incoming_photos (user_id)`);
  return unframed;
}

async function mergePhotos(run: ImportRun): Promise<Required<ImportSummary>> {
  const { tx, restoreReplaced } = run;
  // Not by hash: a file gives another hash whenever the cropping or the encoder changes, so any
  // photo may be the one that an officer replaced.
  const compared = sql`
    select i.*, case
      when p.hash = i.hash then 'unchanged'
      when i.user_id in (select user_id from replaced_values where field = 'photo') then 'replaced'
      when p.hash is null then 'added' else 'changed' end as outcome
    from incoming_photos i left join photos p using (user_id)`;
  const taken = restoreReplaced
    ? sql`outcome <> 'unchanged'`
    : sql`outcome in ('added', 'changed')`;

  // An officer's change takes the same lock, so none comes between the comparison and the write.
  await tx.execute(sql`
    select count(*) from (
      select from users where id in (select user_id from (${compared}) as c where ${taken})
      for no key update) as locked`);
  const outcomes = await queryRows<{ name: string; outcome: string }>(
    tx,
    sql`select name, outcome from (${compared}) as c order by name collate "C"`,
  );
  await tx.execute(sql`
    with stored as (
      insert into photos (user_id, image, portrait, hash)
      select user_id, image, portrait, hash from (${compared}) as c where ${taken}
      on conflict (user_id) do update
      set image = excluded.image, portrait = excluded.portrait, hash = excluded.hash
      returning user_id, encode(hash, 'hex') as value)
    delete from replaced_values
    where field = 'photo' and (user_id, value) in (select * from stored)`);

  const namesOf = (wanted: string): string[] =>
    outcomes.filter(({ outcome }) => outcome === wanted).map(({ name }) => name);
  const replaced = namesOf('replaced').map(
    (name) => `${quoted(name)}: an officer changed this photo`,
  );
  const restored = restoreReplaced ? replaced.length : 0;
  return {
    counts: {
      added: namesOf('added').length,
      changed: namesOf('changed').length + restored,
      unchanged: namesOf('unchanged').length + replaced.length - restored,
      ...(restoreReplaced && { restored }),
    },
    notes: listedAsReplaced(run, replaced),
  };
}
