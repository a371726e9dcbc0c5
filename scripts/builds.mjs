import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildFaceDetector } from './faceDetector.mjs';
import { announce, root, run, whenChanged } from './steps.mjs';

const dist = join(root, 'server/dist');
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|wasm)$/;

/** Bundles our code and core's libraries. The root's `dependencies` are installed beside it. */
export async function buildServer() {
  announce('Building the server');
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  mkdirSync(dist, { recursive: true });
  for (const file of readdirSync(dist)) if (file.endsWith('.js')) rmSync(join(dist, file));
  await build({
    entryPoints: {
      main: join(root, 'server/src/cli/main.ts'),
      worker: join(root, 'server/src/jobs.ts'),
    },
    outdir: dist,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(dependencies),
  });
  await buildFaceDetector();
}

export async function buildWebApp() {
  const inputs = ['mobile', 'core', 'package-lock.json'];
  await whenChanged(inputs, 'server/dist/web/.built', async () => {
    announce('Building the web app (a minute or two)');
    await run('npm run --silent build:web -w mobile');
    const web = join(dist, 'web');
    rmSync(web, { recursive: true, force: true });
    cpSync(join(root, 'mobile/dist'), web, { recursive: true });
    for (const file of readdirSync(web, { recursive: true })) {
      if (COMPRESSIBLE.test(file)) compressBeside(join(web, file));
    }
  });
}

function compressBeside(path) {
  const content = readFileSync(path);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  writeFileSync(`${path}.br`, brotliCompressSync(content, { params }));
  writeFileSync(`${path}.gz`, gzipSync(content));
}
