import { fileURLToPath } from 'node:url';

/** A path under `server/`. This file and the built bundle both sit one folder below it. */
export function serverPath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}

/** The entry of a worker process, which sits beside this file both in the source and when built. */
export const WORKER_PATH = fileURLToPath(new URL('worker.js', import.meta.url));
