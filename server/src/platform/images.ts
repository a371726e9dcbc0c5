const MAX_IMAGE_PIXELS = 64_000_000;
const STORED_IMAGE_SIDE = 1280;

/** A photograph as WebP: upright, scaled down and without its metadata. Null if it is not one. */
export async function redrawImage(image: Buffer): Promise<Buffer | null> {
  const { default: sharp } = await import('sharp');
  try {
    // Some cameras write headers that draw a warning. A file that is cut short is still an error.
    const picture = sharp(image, {
      limitInputPixels: MAX_IMAGE_PIXELS,
      autoOrient: true,
      failOn: 'error',
    });
    // A drawing's filters can cost minutes to render, whatever its size.
    if ((await picture.metadata()).format === 'svg') return null;
    return await picture
      .resize(STORED_IMAGE_SIDE, STORED_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch {
    return null;
  }
}
