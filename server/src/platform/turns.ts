import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { RouteOptions } from 'fastify';
import { Outage } from './errors';

export const MAX_WAITING_REQUESTS = 2000;
/** So that a verdict that hangs, or an endless crowd of them, stops nothing else. */
const MOST_PATIENCE_MS = 20;
/** Each millisecond of steps earns this many of giving way, so they keep a fifth of the thread. */
const PATIENCE_EARNED = 4;

export type Rank = 'main' | 'content';

/** In order of precedence: work already begun, then new requests by their lane. */
const waiting: Record<'begun' | Rank, (() => void)[]> = {
  begun: [],
  main: [],
  content: [],
};
const queues = Object.values(waiting);
const urgent = new Set<Promise<unknown>>();
let hasAccepted = false;
let isRunning = false;
/** For how much longer the steps will give way. Below zero, they are owed time. */
let patienceMs = MOST_PATIENCE_MS;

/**
 * Resolves when the caller may take its next step. Verdicts share one thread with all other work,
 * so that work is cut into steps, and runs between them.
 */
export function takeTurn(rank: keyof typeof waiting = 'begun'): Promise<void> {
  if (rank !== 'begun' && waiting[rank].length >= MAX_WAITING_REQUESTS) {
    return Promise.reject(new Outage('processBusy'));
  }
  return new Promise((step) => runInTurn(rank, step));
}

/** As `takeTurn`, for a step that cannot be refused. */
export function runInTurn(rank: keyof typeof waiting, step: () => void): void {
  waiting[rank].push(step);
  if (!isRunning) void runSteps();
}

/** Requests wait as early as can be, but after the flood limit, so that no flood fills the queue. */
export function startInTurn(route: RouteOptions, rank: Rank): void {
  route.config = { ...route.config, rank };
  const turn = (): Promise<void> => takeTurn(rank);
  const { rateLimit } = route.config;
  if (rateLimit && rateLimit.hook === 'preValidation') {
    route.preValidation = [route.preValidation ?? [], turn].flat();
  } else {
    route.onRequest = [route.onRequest ?? [], turn].flat();
  }
}

/** Holds the steps back while the work is under way, which also leaves a core to what it awaits. */
export function goFirst<Result>(work: Promise<Result>): Promise<Result> {
  urgent.add(work);
  return work.finally(() => urgent.delete(work));
}

/** Node accepts one connection a turn, and a guard's may be the last of hundreds that wait. */
export function noteConnection(): void {
  hasAccepted = true;
}

/** Takes at least one turn of the loop, which lets new verdicts in and their replies out. */
async function giveWay(): Promise<void> {
  const until = performance.now() + patienceMs;
  do {
    hasAccepted = false;
    if (urgent.size > 0 && patienceMs > 0) {
      await Promise.race([Promise.allSettled(urgent), sleep(patienceMs)]);
    }
    await nextTurn();
    patienceMs = Math.max(-MOST_PATIENCE_MS, until - performance.now());
  } while ((hasAccepted || urgent.size > 0) && patienceMs > 0);
}

async function runStep(step?: () => void): Promise<void> {
  const startedAt = performance.now();
  step?.();
  // This comes after all that the step does before it next waits.
  await new Promise((done) => process.nextTick(done));
  const earnedMs = PATIENCE_EARNED * (performance.now() - startedAt);
  patienceMs = Math.min(MOST_PATIENCE_MS, patienceMs + earnedMs);
}

async function runSteps(): Promise<void> {
  isRunning = true;
  const firstQueue = (): (() => void)[] | undefined => queues.find((queue) => queue.length > 0);
  while (firstQueue()) {
    await giveWay();
    do await runStep(firstQueue()?.shift());
    while (patienceMs < 0 && firstQueue());
  }
  isRunning = false;
}
