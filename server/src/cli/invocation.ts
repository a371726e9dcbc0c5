import type { Writable } from 'node:stream';

/** A command line as it was typed: all that another process needs to run it. */
export interface Invocation {
  args: string[];
  cwd: string;
  actor: string;
}

export interface Output {
  out: Writable;
  err: Writable;
}
