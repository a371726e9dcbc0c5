import { userInfo } from 'node:os';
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

export function invocationOf(args: string[]): Invocation {
  return { args, cwd: process.cwd(), actor: `operator:${process.env.SUDO_USER ?? loginName()}` };
}

function loginName(): string {
  try {
    return userInfo().username;
  } catch {
    // Containers often run under a user id that has no name.
    return `uid ${process.getuid?.()}`;
  }
}
