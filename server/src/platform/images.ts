import { readPicture } from './pictures';

const STORED_IMAGE_SIDE = 1280;

/** A photograph as WebP: upright, scaled down and without its metadata. Null if it is not one. */
export function redrawImage(image: Buffer): Promise<Buffer | null> {
  return readPicture(image, async (picture) => {
    // A drawing's filters can cost minutes to render, whatever its size.
    if ((await picture.metadata()).format === 'svg') return null;
    return picture
      .resize(STORED_IMAGE_SIDE, STORED_IMAGE_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  }).catch(() => null);
}
