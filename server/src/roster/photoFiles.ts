import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';
import { MEGABYTE } from '../imports/text';
import { MAX_PICTURE_PIXELS, readPicture } from '../platform/pictures';
import { BadPhoto, preparePhoto, type PreparedPhoto } from '../records/portraits';

const MAX_PHOTO_BYTES = 30 * MEGABYTE;

/** sharp has four threads, so more would only wait in memory. */
export const PHOTOS_AT_ONCE = Math.min(availableParallelism(), 4);

// A progressive JPEG or an interlaced PNG is decoded whole, at up to 8 bytes a pixel.
const LARGE_PIXELS = MAX_PICTURE_PIXELS / 4;
const largePictures = new PQueue({ concurrency: 1 });

/** The photo made from a file, or why none can be. */
export async function preparePhotoFile(path: string): Promise<PreparedPhoto | BadPhoto> {
  try {
    const bytes = await readPhotoFile(path);
    const prepare = (): Promise<PreparedPhoto> => preparePhoto(bytes);
    return await ((await isLarge(bytes)) ? largePictures.add(prepare) : prepare());
  } catch (error) {
    if (error instanceof BadPhoto) return error;
    throw error;
  }
}

/** False for what is no picture, which `preparePhoto` refuses with the cause. */
function isLarge(bytes: Buffer): Promise<boolean> {
  return readPicture(bytes, (picture) => picture.metadata()).then(
    ({ width, height }) => width * height > LARGE_PIXELS,
    () => false,
  );
}

async function readPhotoFile(path: string): Promise<Buffer> {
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
