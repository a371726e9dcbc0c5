import { readdirSync } from 'node:fs';
import { constants, setPriority } from 'node:os';

/** Leaves this process, and any that it starts, only the processor time that nobody else wants. */
export function yieldCores(): void {
  // On Linux each thread has a priority of its own, and pictures are worked on off the main one.
  const threads = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  for (const id of threads) setPriority(Number(id), constants.priority.PRIORITY_LOW);
}
