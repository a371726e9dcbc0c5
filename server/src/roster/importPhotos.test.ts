import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPhotoCode } from '@companion/core/pass/photo';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPortrait } from '../demo/portraits';
import { amendRecord } from '../records/amendRecord';
import { preparePhoto } from '../records/portraits';
import { photos, users } from '../records/tables';
import { scene } from '../records/testing/scene';
import { fieldFile } from './testing/journal';
import { NEW_RECORD_HEADER, newRecord, openRegistry } from './testing/registry';

const registry = openRegistry();
const face = (seed: string) => drawPortrait(seed, { feminine: false });
const storedPhotos = () => registry.server.db.select().from(photos).orderBy(photos.userId);

function importPhotos(name: string, files: Record<string, Buffer | string>, ...flags: string[]) {
  for (const [file, content] of Object.entries(files)) {
    registry.folder.write(join(name, file), content);
  }
  return registry.server.run('import', 'photos', join(registry.folder.path, name), ...flags);
}

test('a photo is turned upright, loses its metadata, and withdraws no pass', async () => {
  const { number, member, verdicts } = await registry.enlist();
  // Black on the left of the file, which its orientation tag says is the top.
  const sideways = await sharp({
    create: { width: 400, height: 600, channels: 3, background: 'black' },
  })
    .extend({ right: 400, background: 'white' })
    .png()
    .toBuffer();
  const original = await sharp(sideways)
    .withMetadata({ orientation: 6, exif: { IFD0: { ImageDescription: 'Position 48.59N' } } })
    .jpeg()
    .toBuffer();
  expect(original.includes('48.59N')).toBe(true);

  const { stdout } = await importPhotos('one', { [`${number}.JPG`]: original, 'Thumbs.db': '' });
  expect(stdout).toContain('1 added, 0 changed, 0 unchanged');
  expect(stdout).toContain('"Thumbs.db"');
  expect(await verdicts()).toEqual(['valid', 'valid']);

  const { photoUrl, photoCode } = (await member.get('/document')).body;
  const image = Buffer.from(await (await fetch(registry.server.url + photoUrl)).arrayBuffer());
  for (const stored of [image, Buffer.from(readPhotoCode(photoCode)!)]) {
    const { exif, xmp, icc, width, height } = await sharp(stored).metadata();
    expect([exif, xmp, icc, width / height]).toEqual([undefined, undefined, undefined, 3 / 4]);
    const corners = await sharp(stored)
      .resize(2, 2, { fit: 'fill' })
      .threshold()
      .greyscale()
      .raw()
      .toBuffer();
    expect([...corners]).toEqual([0, 0, 255, 255]);
  }

  expect((await importPhotos('one', {})).stdout).toContain('0 added, 0 changed, 1 unchanged');
  const replaced = await importPhotos('two', { [`${number}.png`]: await face('new') });
  expect(replaced.stdout).toContain('0 added, 1 changed');
});

test('one bad file stops the import, unless it is skipped', async () => {
  const before = await storedPhotos();
  const jpeg = await sharp(await face('a'))
    .jpeg()
    .toBuffer();
  const files = {
    '00100001.jpg': jpeg,
    '00100002.jpg': jpeg.subarray(0, jpeg.length / 2),
    '00100003.jpg': jpeg,
    '0010 0003.png': jpeg,
    '00100004.png': '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"/>',
    '00100005.jpg': await sharp(jpeg).resize(20).toBuffer(),
    '00100006.jpg': '',
    '100007.jpg': jpeg,
  };
  const { code, stderr } = await importPhotos('mixed', files);
  expect(code).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    '"0010 0003.png": is one of several photos of this member',
    '"00100003.jpg": is one of several photos of this member',
    '"100007.jpg": is not named after a known service number',
    expect.stringMatching(/^"00100002.jpg": is not a whole JPEG/),
    expect.stringMatching(/^"00100004.png": is not a whole JPEG/),
    expect.stringMatching(/^"00100005.jpg": is too small/),
    expect.stringMatching(/^"00100006.jpg": is empty/),
    expect.stringMatching(/^Nothing was imported: 7 bad/),
  ]);
  expect(await storedPhotos()).toEqual(before);

  const { stdout } = await importPhotos('mixed', {}, '--skip-bad-rows');
  expect(stdout).toContain('0 added, 1 changed, 0 unchanged, 7 skipped');
});

test('an underscore in a file’s name stands for a slash in the service number', async () => {
  await registry.change(NEW_RECORD_HEADER, 'АВ/7,slash@example.org,Новак,Іван,01.02.2000,2,А0001');
  const { stdout } = await importPhotos('slash', { 'ab_7.png': await face('slash') });
  expect(stdout).toContain('1 added');
});

test('a folder that is absent or holds no photo is refused', async () => {
  expect((await importPhotos('absent', {})).stderr).toContain('does not exist');
  expect((await importPhotos('nested', { 'unit/1.jpg': '' })).stderr).toContain('has no photos');
});

test('the summary lists the photos with no one face, and counts the people with none', async () => {
  const numbers = ['61', '62', '63', '64'];
  await registry.change(NEW_RECORD_HEADER, ...numbers.map(newRecord));
  const { stdout } = await importPhotos('faces', {
    '61.png': await face('61'),
    '62.jpg': readFileSync(fieldFile('header-warning.jpg')),
    '63.png': await scene([{ left: 0 }, { left: 600 }]),
  });
  const without = (await registry.server.db.$count(users)) - (await storedPhotos()).length;
  expect(stdout.trim().split('\n')).toEqual([
    'Imported photos: 3 added, 0 changed, 0 unchanged.',
    `People left with no photo: ${without}.`,
    'Cropped from the top centre, so look at each: 2.',
    '"62.jpg": no face was found',
    '"63.png": has several faces of like size',
  ]);
});

test('a photo that an officer replaced comes back only with --restore-replaced', async () => {
  const { db, recordOf } = registry.server;
  await registry.change(NEW_RECORD_HEADER, newRecord('65'));
  await importPhotos('old', { '65.png': await face('old') });
  const asImported = await storedPhotos();
  const { id } = await recordOf('n65@example.org');
  const photo = await preparePhoto(await face('new'));
  await db.transaction((tx) => amendRecord(tx, id, { photo }));
  const asAmended = await storedPhotos();

  expect((await importPhotos('old', {})).stdout).toMatch(/Held back as replaced.*: 1.\n"65.png"/);
  expect(await storedPhotos()).toEqual(asAmended);
  expect((await importPhotos('old', {}, '--restore-replaced')).stdout).toContain('1 restored');
  expect(await storedPhotos()).toEqual(asImported);
});
