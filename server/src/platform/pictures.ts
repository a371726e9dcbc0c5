import type { Sharp } from 'sharp';

export const MAX_PICTURE_PIXELS = 64_000_000;

// To libjpeg these are warnings too: it paints what is missing grey.
const LOST_PIXELS = /premature end|bad Huffman code|instead of RST/;

/**
 * Gives `read` the picture, upright. One whose header only draws a decoder's warning, as some
 * cameras write it, is taken. One that is cut short or has lost pixels throws.
 */
export async function readPicture<Result>(
  bytes: Uint8Array,
  read: (picture: Sharp) => Promise<Result>,
): Promise<Result> {
  const { default: sharp } = await import('sharp');
  // No picture is read twice, and the cache would keep a large one's decoder alive.
  sharp.cache(false);
  const options = { limitInputPixels: MAX_PICTURE_PIXELS, autoOrient: true };
  try {
    return await read(sharp(bytes, { ...options, failOn: 'warning' }));
  } catch (error) {
    if (LOST_PIXELS.test(String(error))) throw error;
    return read(sharp(bytes, { ...options, failOn: 'error' }));
  }
}
