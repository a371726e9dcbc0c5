// What the app uses of expo-file-system, on real files in the folder that PHONE_DOCUMENTS names.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

class Entry {
  readonly path: string;
  readonly name: string;

  constructor(parent: { path: string }, name: string) {
    this.path = join(parent.path, name);
    this.name = basename(this.path);
  }

  get exists(): boolean {
    return existsSync(this.path);
  }

  delete = (): void => rmSync(this.path, { recursive: true });
}

export class File extends Entry {
  bytes = async (): Promise<Uint8Array> => new Uint8Array(readFileSync(this.path));
  write = (bytes: Uint8Array): void => writeFileSync(this.path, bytes);
}

export class Directory extends Entry {
  create({ idempotent = false } = {}): void {
    if (!idempotent || !this.exists) mkdirSync(this.path);
  }

  list = (): File[] => readdirSync(this.path).map((name) => new File(this, name));
}

export const Paths = {
  get document() {
    return { path: process.env.PHONE_DOCUMENTS! };
  },
};
