import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { root, whenChanged } from './steps.mjs';

const SOURCE = 'server/src/records/faces';
const BUILT = 'server/dist/faces';

// Of face-api's models only the one that finds a face: never the one that recognises it.
const COPIED = {
  'tiny_face_detector_model.bin': '@vladmandic/face-api/model',
  'tiny_face_detector_model-weights_manifest.json': '@vladmandic/face-api/model',
  LICENSE: '@vladmandic/face-api',
  'tfjs-backend-wasm.wasm': '@tensorflow/tfjs-backend-wasm/dist',
  'tfjs-backend-wasm-simd.wasm': '@tensorflow/tfjs-backend-wasm/dist',
};

/** Takes the 2.5 MB that find a face out of packages of 90 MB. */
export async function buildFaceDetector() {
  const inputs = [SOURCE, 'scripts/faceDetector.mjs', 'package-lock.json'];
  await whenChanged(inputs, `${BUILT}/.built`, async () => {
    const { build } = await import('esbuild');
    await build({
      entryPoints: [join(root, SOURCE, 'detector.ts')],
      outfile: join(root, BUILT, 'detector.cjs'),
      bundle: true,
      platform: 'node',
      target: 'node20',
      // As modules, the core and its chained operations are one copy.
      mainFields: ['module', 'main'],
      alias: { '@tensorflow/tfjs': join(root, SOURCE, 'tensorflow.ts') },
    });
    cpSync(join(root, SOURCE, 'NOTICE'), join(root, BUILT, 'NOTICE'));
    const { resolve } = createRequire(import.meta.url);
    for (const [file, folder] of Object.entries(COPIED)) {
      cpSync(resolve(`${folder}/${file}`), join(root, BUILT, file));
    }
  });
}
