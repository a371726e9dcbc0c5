// Built on its own into `dist/faces`, beside its model and its WebAssembly. Import only its types.
import { setBackend } from '@tensorflow/tfjs-core';
import { tf, TinyFaceDetector } from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import type { Box, Size } from '../framing';

const network = new TinyFaceDetector();
const ready = setBackend('wasm').then(() => network.loadFromDisk(__dirname));

/**
 * The faces in RGB pixels, each from the brow to the chin, in fractions of the picture's sides.
 * The picture is scaled to `inputSize`, a multiple of 32.
 */
export async function detectFaces(
  pixels: Uint8Array,
  size: Size,
  inputSize: number,
): Promise<Box[]> {
  await ready;
  const input = tf.tensor3d(pixels, [size.height, size.width, 3]);
  try {
    const found = await network.locateFaces(input, { inputSize, scoreThreshold: 0.5 });
    return found.map(({ relativeBox: { left, top, width, height } }) => ({
      left,
      top,
      width,
      height,
    }));
  } finally {
    input.dispose();
  }
}
