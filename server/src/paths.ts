import { fileURLToPath } from 'node:url';

/** A path under `server/`. This file and the built bundle both sit one folder below it. */
export function serverPath(relative: string): string {
  return fileURLToPath(new URL(`../${relative}`, import.meta.url));
}
