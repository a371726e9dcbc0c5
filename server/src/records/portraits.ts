import { photoHashOf } from '@companion/core/pass/photo';
import { MAX_PORTRAIT_BYTES } from '@companion/core/pass/types';
import type { Sharp } from 'sharp';
import { readPicture } from '../platform/pictures';
import { findFaces } from './findFaces';
import { frame, IMAGE_SIZE, type Box, type Framing, type Size } from './framing';
import type { photos } from './tables';

const MIN_SIDE = 64;
const FORMATS = ['jpeg', 'png', 'webp', 'tiff'];
/** The original is decoded once, to this size. The smallest face that is found fills a portrait. */
const WORKING_SIDE = 1600;
// On a real document photograph, 72 pixels in colour fit at a quality near 30. Wider ones smear the
// eyes and mouth, and grey saves almost nothing. The narrower ones are for busy backgrounds.
const PORTRAIT_WIDTHS = [72, 60, 48, 36];
const PORTRAIT_QUALITY = { lowest: 20, highest: 82 };

export type Photo = Omit<typeof photos.$inferInsert, 'userId'>;

export type PreparedPhoto = Photo & Pick<Framing, 'faces'>;

/** Its message is the cause. */
export class BadPhoto extends Error {
  override name = 'BadPhoto';
}

/**
 * Turns a photograph upright, drops its metadata, and crops it and its portrait around the face.
 * The face is looked for unless its place is given.
 */
export async function preparePhoto(original: Buffer, face?: Box): Promise<PreparedPhoto> {
  const { picture, size } = await decode(original);
  const framing = frame(size, face ? [face] : await findFaces(picture, size));
  const portrait = await portraitOf(picture.clone().extract(framing.portrait));
  const image = await picture.extract(framing.image).resize(IMAGE_SIZE).webp().toBuffer();
  return { image, portrait, hash: Buffer.from(photoHashOf(portrait)), faces: framing.faces };
}

interface Pixels {
  picture: Sharp;
  size: Size;
}

/** Does the work that is pending on a picture, so that its clones do not each repeat it. */
async function pixelsOf(pending: Sharp): Promise<Pixels> {
  const { default: sharp } = await import('sharp');
  const { data, info } = await pending.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return { picture: sharp(data, { raw: { width, height, channels } }), size: { width, height } };
}

async function decode(original: Buffer): Promise<Pixels> {
  const unreadable = (): never => {
    throw new BadPhoto('is not a whole JPEG, PNG, WebP or TIFF image of up to 64 megapixels');
  };
  const metadata = readPicture(original, (picture) => picture.metadata());
  const { format, width, height } = await metadata.catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (Math.min(width, height) < MIN_SIDE) {
    throw new BadPhoto(`is too small to show a face: ${width} × ${height} pixels`);
  }
  return readPicture(original, (picture) =>
    pixelsOf(
      picture
        .flatten({ background: 'white' })
        .resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside', withoutEnlargement: true }),
    ),
  ).catch(unreadable);
}

async function portraitOf(head: Sharp): Promise<Buffer> {
  for (const width of PORTRAIT_WIDTHS) {
    const height = (width * IMAGE_SIZE.height) / IMAGE_SIZE.width;
    const { picture } = await pixelsOf(head.clone().resize(width, height));
    const portrait = await bestThatFits((quality) =>
      picture.clone().webp({ quality, effort: 6 }).toBuffer(),
    );
    if (portrait) return portrait;
  }
  throw new BadPhoto('is too noisy to fit the photo code');
}

export async function bestThatFits(
  encode: (quality: number) => Promise<Buffer>,
): Promise<Buffer | null> {
  let { lowest, highest } = PORTRAIT_QUALITY;
  let best: Buffer | null = null;
  while (lowest <= highest) {
    const quality = (lowest + highest) >> 1;
    const portrait = await encode(quality);
    if (portrait.length <= MAX_PORTRAIT_BYTES) [best, lowest] = [portrait, quality + 1];
    else highest = quality - 1;
  }
  return best;
}
