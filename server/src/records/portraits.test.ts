import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { MAX_PORTRAIT_BYTES } from '@companion/core/pass/types';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { serverPath } from '../paths';
import { fieldFile } from '../roster/testing/journal';
import { frame } from './framing';
import { preparePhoto } from './portraits';
import { facesIn, scene } from './testing/scene';

test.each([
  ['off the centre', [{ left: 880 }]],
  ['small and low', [{ left: 200, top: 520, width: 330 }]],
  [
    'with a passer-by',
    [
      { left: 700, width: 660 },
      { left: 50, width: 300 },
    ],
  ],
])('a face %s fills the portrait, and is in the middle of the photo', async (_, people) => {
  const { faces, image, portrait } = await preparePhoto(await scene(people));
  expect(faces).toBe('one');
  const [[inPortrait], [inImage]] = [await facesIn(portrait), await facesIn(image)];
  expect(inPortrait.height).toBeGreaterThan(0.5);
  expect(inImage.height).toBeLessThan(0.45);
  for (const { middle } of [inPortrait, inImage]) expect(Math.abs(middle - 0.5)).toBeLessThan(0.1);
});

test.each([
  ['grey', (picture: sharp.Sharp) => picture.toColourspace('b-w').png()],
  ['of 16 bits', (picture: sharp.Sharp) => picture.toColourspace('rgb16').png()],
  ['for print', (picture: sharp.Sharp) => picture.toColourspace('cmyk').jpeg()],
  [
    'sideways',
    (picture: sharp.Sharp) => picture.rotate(-90).withMetadata({ orientation: 6 }).jpeg(),
  ],
])('the face is found in a picture that is %s', async (_, save) => {
  const original = await save(sharp(await scene([{ left: 880 }]))).toBuffer();
  expect((await preparePhoto(original)).faces).toBe('one');
});

test('with no face, or two of like size, both copies are the top centre', () => {
  const face = { left: 10, top: 700, width: 90, height: 100 };
  const top = { left: 0, top: 0, width: 600, height: 800 };
  const tall = { width: 600, height: 1000 };
  expect(frame(tall, [])).toEqual({ faces: 'none', image: top, portrait: top });
  expect(
    frame({ width: 1000, height: 800 }, [face, { ...face, left: 400, height: 80 }]),
  ).toMatchObject({ faces: 'several', portrait: { ...top, left: 200 } });
});

test('a crop stays within the picture, wherever the face is', () => {
  const side = fc.integer({ min: 1, max: 1600 });
  const place = fc.double({ min: -200, max: 1600, noNaN: true });
  const face = fc.record({ left: place, top: place, width: side, height: side });
  fc.assert(
    fc.property(
      fc.record({ width: side, height: side }),
      fc.array(face, { maxLength: 2 }),
      (size, faces) => {
        const { image, portrait } = frame(size, faces);
        for (const { left, top, width, height } of [image, portrait]) {
          const margins = [left, top, size.width - left - width, size.height - top - height];
          expect(
            [...margins, width - 1, height - 1].every((n) => Number.isInteger(n) && n >= 0),
          ).toBe(true);
        }
      },
    ),
    { seed: 9 },
  );
});

test('a JPEG whose header draws a warning is taken, but none that has lost pixels', async () => {
  const warned = readFileSync(fieldFile('header-warning.jpg'));
  await expect(sharp(warned).toBuffer()).rejects.toThrow('Invalid SOS parameters');
  expect((await preparePhoto(warned)).portrait.length).toBeGreaterThan(0);

  const whole = await sharp(await scene([{ left: 400 }]))
    .jpeg()
    .toBuffer();
  const half = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);
  const closedEarly = Buffer.concat([half(whole), whole.subarray(-2)]);
  for (const damaged of [half(warned), half(whole), closedEarly]) {
    await expect(preparePhoto(damaged)).rejects.toThrow('is not a whole JPEG');
  }
});

test('even a picture of pure noise gets a portrait that fits the photo code', async () => {
  const raw = { width: 72, height: 96, channels: 3 } as const;
  const noise = createHash('shake256', { outputLength: 72 * 96 * 3 }).digest();
  const { portrait } = await preparePhoto(await sharp(noise, { raw }).png().toBuffer());
  expect(portrait.length).toBeLessThanOrEqual(MAX_PORTRAIT_BYTES);
});

test('a long thin strip is only a picture with no face', async () => {
  const create = { width: 64, height: 60_000, channels: 3, background: 'grey' } as const;
  expect((await preparePhoto(await sharp({ create }).png().toBuffer())).faces).toBe('none');
});

test('the build ships the model that detects, its licence, and no other model', () => {
  const shipped = readdirSync(serverPath('dist/faces'));
  expect(shipped.filter((name) => name.endsWith('.bin'))).toEqual(['tiny_face_detector_model.bin']);
  expect(shipped).toEqual(expect.arrayContaining(['LICENSE', 'NOTICE']));
});
