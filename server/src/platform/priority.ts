import { readdirSync } from 'node:fs';
import { getPriority, setPriority } from 'node:os';

/** Lowers this process, and any that it starts, to one of `os.constants.priority`. */
export function yieldCores(priority: number): void {
  // Only root may raise a priority that is already lower.
  const lowest = Math.max(getPriority(), priority);
  // On Linux each thread has a priority of its own, and pictures are worked on off the main one.
  const threads = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  for (const id of threads) setPriority(Number(id), lowest);
}
