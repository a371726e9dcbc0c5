import { chainOf, withPages, type Chain, type HeldList } from './heldList';
import type { ListKeeper } from './keeper';
import { MAX_PAGES_PER_PART, readPart, type Part, type PartRequest } from './part';
import { countUpTo, isFull, signerOf, type Head, type Page } from './records';

// 3 KB. Every fetch starts so small, since a part that the line cannot carry measures nothing.
const MIN_LIMIT = 4;
const PART_MS = 4000;
const MAX_FRESH_STARTS = 3;

export interface ListSource {
  fetchPart(request: PartRequest): Promise<Uint8Array>;
  /** Any timer. It measures the line. */
  elapsedMs(): number;
}

/** A page whose key has been dropped is fetched again, or no other phone would take it. */
function isCurrent(page: Page | undefined, { keys }: HeldList): page is Page {
  return page !== undefined && signerOf(page, keys) !== undefined;
}

function fetchedChain(list: HeldList, head: Head): Chain {
  return chainOf(head, (mark) => {
    const page = list.fetched.get(mark);
    return isCurrent(page, list) ? page : undefined;
  });
}

function newestMark(pages: Page[]): number | undefined {
  if (pages.length === 0) return undefined;
  return pages.reduce((a, b) => (countUpTo(a) > countUpTo(b) ? a : b)).mark;
}

function requestFor(list: HeldList, gap: Chain['gap'], limit: number): PartRequest {
  const below = [...list.fetched.values()].filter(
    (page) => (!gap || page.number < gap.number) && isCurrent(page, list),
  );
  return {
    upTo: gap?.mark,
    after: newestMark(below),
    afterFull: newestMark(below.filter(isFull)),
    limit,
  };
}

/** Once the head has all its pages, they are the list, and all else goes. */
function withPart(before: HeldList, part: Part, head: Head): HeldList {
  const list = {
    ...before,
    keys: part.keys,
    // The latest reply decides, not the latest time: the server's clock can be put back too.
    issuedAt: part.head.issuedAt,
    fetched: withPages(before.fetched, part.pages),
  };
  const { pages, gap } = fetchedChain(list, head);
  if (gap) return list;
  return {
    ...list,
    head,
    fetched: withPages(new Map(), pages),
    handed: new Map(),
    inherited: null,
  };
}

function nextLimit(limit: number, tookMs: number): number {
  const fitting = Math.floor((limit * PART_MS) / Math.max(tookMs, 1));
  return Math.min(Math.max(fitting, MIN_LIMIT), MAX_PAGES_PER_PART);
}

/** Fetches the pages that the phone lacks, newest first, and stores each part as it comes. */
export async function fetchList(keeper: ListKeeper, source: ListSource): Promise<void> {
  let list = await keeper.load();
  let goal: { head: Head; gap: NonNullable<Chain['gap']> } | undefined;
  let limit = MIN_LIMIT;
  for (let freshStarts = 0; freshStarts <= MAX_FRESH_STARTS;) {
    const startedAt = source.elapsedMs();
    const part = readPart(await source.fetchPart(requestFor(list, goal?.gap ?? null, limit)));
    if (part.pages.length === limit) limit = nextLimit(limit, source.elapsedMs() - startedAt);

    // The first head stays the goal while the server has its pages: a busy list would outrun us.
    const wanted = goal?.gap.mark;
    const head: Head =
      goal && part.pages.some(({ mark }) => mark === wanted) ? goal.head : part.head;
    list = await keeper.change((held) => withPart(held, part, head));
    const { gap } = fetchedChain(list, head);
    if (!gap) return;
    if (head === part.head || gap.mark === wanted) freshStarts++;
    goal = { head, gap };
  }
  throw new Error('The server does not send the pages of its own list');
}
