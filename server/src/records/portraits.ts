import { photoHashOf } from '@companion/core/pass/photo';
import { MAX_PORTRAIT_BYTES } from '@companion/core/pass/types';
import type { photos } from './tables';

const MAX_PIXELS = 64_000_000;
const MIN_SIDE = 64;
const FORMATS = ['jpeg', 'png', 'webp', 'tiff'];
// A tall photograph loses its foot, never the head.
const IMAGE = { width: 360, height: 480, position: 'top' };
// On a real document photograph, 72 pixels in colour fit at a quality near 30. Wider ones smear the
// eyes and mouth, and grey saves almost nothing. The narrower ones are for busy backgrounds.
const PORTRAIT_WIDTHS = [72, 60, 48, 36];
const PORTRAIT_QUALITY = { lowest: 20, highest: 82 };

export type Photo = Omit<typeof photos.$inferInsert, 'userId'>;

/** Its message is the cause. */
export class BadPhoto extends Error {}

/** Turns a photograph upright, crops it to 3:4, drops its metadata and makes its portrait. */
export async function preparePhoto(original: Buffer): Promise<Photo> {
  const { default: sharp } = await import('sharp');
  const picture = sharp(original, { limitInputPixels: MAX_PIXELS, autoOrient: true });
  const unreadable = (): never => {
    throw new BadPhoto('is not a whole JPEG, PNG, WebP or TIFF image of up to 64 megapixels');
  };
  const { format, width, height } = await picture.metadata().catch(unreadable);
  if (!FORMATS.includes(format)) unreadable();
  if (Math.min(width, height) < MIN_SIDE) {
    throw new BadPhoto(`is too small to show a face: ${width} × ${height} pixels`);
  }

  const { data, info } = await picture
    .flatten({ background: 'white' })
    .resize(IMAGE)
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
  const upright = sharp(data, { raw: info });

  for (const portraitWidth of PORTRAIT_WIDTHS) {
    const small = upright.clone().resize(portraitWidth);
    const portrait = await bestThatFits((quality) =>
      small.clone().webp({ quality, effort: 6 }).toBuffer(),
    );
    if (portrait) {
      const image = await upright.webp().toBuffer();
      return { image, portrait, hash: Buffer.from(photoHashOf(portrait)) };
    }
  }
  throw new BadPhoto('is too noisy to fit the photo code');
}

async function bestThatFits(encode: (quality: number) => Promise<Buffer>): Promise<Buffer | null> {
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
