export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  left: number;
  top: number;
}

export const IMAGE_SIZE: Size = { width: 360, height: 480 };
const SHAPE = IMAGE_SIZE.width / IMAGE_SIZE.height;

// In heights of a face's box, which runs from the brow to the chin.
const PORTRAIT_HEIGHT = 1.45;
const IMAGE_HEIGHT = 2.6;
const MIDDLE_OF_HEAD = 0.4;
/** A face under this share of the largest one's height is a passer-by's. */
const LIKE_SIZE = 0.6;

export interface Framing {
  /** Without exactly one face that stands out, both boxes are the top centre of the picture. */
  faces: 'one' | 'none' | 'several';
  /** Head and shoulders. */
  image: Box;
  /** The head alone. */
  portrait: Box;
}

export function frame(picture: Size, found: Box[]): Framing {
  const [face, next] = found.toSorted((a, b) => b.height - a.height);
  if (!face || (next && next.height >= LIKE_SIZE * face.height)) {
    // A tall photograph loses its foot, never the head.
    const top = boxAround(picture, picture.width / 2, 0, Infinity);
    return { faces: face ? 'several' : 'none', image: top, portrait: top };
  }
  const [x, y] = [face.left + face.width / 2, face.top + MIDDLE_OF_HEAD * face.height];
  return {
    faces: 'one',
    image: boxAround(picture, x, y, IMAGE_HEIGHT * face.height),
    portrait: boxAround(picture, x, y, PORTRAIT_HEIGHT * face.height),
  };
}

/** The 3:4 box within the picture that is nearest to having this middle and this height. */
function boxAround(picture: Size, x: number, y: number, wantedHeight: number): Box {
  const height = Math.ceil(Math.min(wantedHeight, picture.height, picture.width / SHAPE));
  const width = Math.min(Math.ceil(height * SHAPE), picture.width);
  const within = (start: number, room: number): number =>
    Math.max(0, Math.min(Math.round(start), room));
  return {
    left: within(x - width / 2, picture.width - width),
    top: within(y - height / 2, picture.height - height),
    width,
    height,
  };
}
