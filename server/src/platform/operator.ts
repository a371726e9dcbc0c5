import type { Writable } from 'node:stream';
import type { Command } from 'commander';
import type { Services } from './services';

/**
 * What a command works with. On the embedded database it runs inside the server, so it must not
 * touch `process` or `console`, and fails by throwing an OperatorError.
 */
export interface Operator {
  services: Services;
  /** Results and the summary. */
  out: Writable;
  /** Progress and warnings. */
  err: Writable;
  /** For the audit log. */
  actor: string;
  /** A path as the operator typed it, made absolute. */
  resolvePath(path: string): string;
}

/** Where a feature adds its commands: `.action((…) => operate(async (operator) => …))`. */
export interface CommandLine {
  program: Command;
  /** The parent of `import units`, `import terms` and the rest. */
  importCommand: Command;
  operate(work: (operator: Operator) => Promise<void>): Promise<void>;
}
