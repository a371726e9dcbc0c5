import { sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { serverPath } from '../paths';
import { notFound } from './errors';

/** Expo puts a content hash into the name of every file in these folders. */
const HASHED_FOLDERS = ['_expo', 'assets'].map((name) => serverPath(`dist/web/${name}`) + sep);
/** Outside `/api`, a path with no file extension is one of the app's screens. */
const SCREEN_PATH = /^(?!\/api(\/|\?|$))[^.?]*(\?|$)/;

export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: serverPath('dist/web'),
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED_FOLDERS.some((folder) => path.startsWith(folder));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
  app.setNotFoundHandler(({ method, url }, reply) => {
    if (method !== 'GET' || !SCREEN_PATH.test(url)) throw notFound();
    return reply.sendFile('index.html');
  });
}
