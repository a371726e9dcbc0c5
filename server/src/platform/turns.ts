import { setImmediate as nextTurn } from 'node:timers/promises';
import { Outage } from './errors';

export const MAX_WAITING_REQUESTS = 2000;
/** For how long steps may run, as a share of what the rest of the turn took. */
const SHARE = 0.25;

/** In order of precedence: work already begun, then new requests by their lane. */
const waiting: Record<'begun' | 'main' | 'content', (() => void)[]> = {
  begun: [],
  main: [],
  content: [],
};
const queues = Object.values(waiting);
let isRunning = false;

/**
 * Resolves when the caller may take its next step. A verdict needs several turns of the event loop,
 * and Node accepts one connection a turn, so other work is spread out to keep the turns short.
 */
export function takeTurn(rank: keyof typeof waiting = 'begun'): Promise<void> {
  if (rank !== 'begun' && waiting[rank].length >= MAX_WAITING_REQUESTS) {
    return Promise.reject(new Outage('processBusy'));
  }
  return new Promise((step) => {
    waiting[rank].push(step);
    if (!isRunning) void runSteps();
  });
}

async function runSteps(): Promise<void> {
  isRunning = true;
  const firstQueue = (): (() => void)[] | undefined => queues.find((queue) => queue.length > 0);
  for (let until = 0; firstQueue();) {
    if (performance.now() >= until) {
      const leftAt = performance.now();
      await nextTurn();
      until = performance.now() + SHARE * (performance.now() - leftAt);
    }
    firstQueue()?.shift()?.();
    // This comes after all that the step does before it next waits.
    await new Promise((done) => process.nextTick(done));
  }
  isRunning = false;
}
