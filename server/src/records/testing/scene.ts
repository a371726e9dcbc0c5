import sharp from 'sharp';
import { drawPortrait } from '../../demo/portraits';
import { findFaces } from '../findFaces';

const BACKDROP = { width: 1400, height: 1000, channels: 3, background: '#8FA3B0' } as const;

/** A wide PNG with a drawn person at each place. */
export async function scene(people: { left: number; top?: number; width?: number }[]) {
  const drawing = await drawPortrait('scene', { feminine: true });
  const layers = people.map(async ({ left, top = 100, width = 480 }) => ({
    input: await sharp(drawing).resize(width).toBuffer(),
    left,
    top,
  }));
  return sharp({ create: BACKDROP })
    .composite(await Promise.all(layers))
    .png()
    .toBuffer();
}

/** The faces in a picture: the middle of each and its height, in fractions of the sides. */
export async function facesIn(image: Buffer) {
  // The detector misses a face that has no room around it.
  const [side, margin] = [400, 150];
  const padded = await sharp(image).resize({ height: side }).extend(margin).png().toBuffer();
  const picture = sharp(padded);
  const size = await picture.metadata();
  return (await findFaces(picture, size)).map(({ left, width, height }) => ({
    middle: (left + width / 2 - margin) / (size.width - 2 * margin),
    height: height / side,
  }));
}
