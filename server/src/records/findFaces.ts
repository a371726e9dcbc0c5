import { createRequire } from 'node:module';
import type { Sharp } from 'sharp';
import { serverPath } from '../paths';
import type * as Detector from './faces/detector';
import type { Box, Size } from './framing';

// The quick look takes a third of the time and is the surer of a portrait's face, but it misses
// faces much under a quarter of the picture.
const QUICK_LOOK = 224;
const CLOSE_LOOK = 416;
const SURELY_SEEN = 0.25;

/** The faces in a picture of this size. The detector loads at the first call. */
export async function findFaces(picture: Sharp, size: Size): Promise<Box[]> {
  const large = await look(picture, size, QUICK_LOOK);
  const longSide = Math.max(size.width, size.height);
  if (large.some(({ height }) => height >= SURELY_SEEN * longSide)) return large;
  const small = await look(picture, size, CLOSE_LOOK);
  return small.length >= large.length ? small : large;
}

async function look(picture: Sharp, { width, height }: Size, side: number): Promise<Box[]> {
  const load = createRequire(import.meta.url);
  const { detectFaces } = load(serverPath('dist/faces/detector.cjs')) as typeof Detector;
  const { data, info } = await picture
    .clone()
    .resize(side, side, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (await detectFaces(data, info, side)).map((face) => ({
    left: face.left * width,
    top: face.top * height,
    width: face.width * width,
    height: face.height * height,
  }));
}
