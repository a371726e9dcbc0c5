import { chainOf, findPage, pagesOf, type HeldList } from './heldList';
import { countUpTo, type ListRecord } from './records';

/** About five pictures of a camera at 30 a second, of which one catches the change of frame. */
export const FRAME_MS = 160;

// A day, and the hour to which a page's time is rounded down.
const NEWEST_SECONDS = 25 * 3600;
const PAGES_PER_HEAD = 20;
const PAGES_IN_EVERY_ROUND = 32;
const OLDER_PER_ROUND = 10;

function shuffled(records: ListRecord[], random: () => number): ListRecord[] {
  return records
    .map((record) => ({ record, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ record }) => record);
}

/** Once in how many rounds a page is shown, by its place from the newest. */
function periodOf(place: number, newestDay: number, all: number): number {
  if (place >= newestDay) return Math.max(3, Math.ceil((all - newestDay) / OLDER_PER_ROUND));
  // Of a day with very many withdrawals, most takers lack only the end.
  return place < PAGES_IN_EVERY_ROUND ? 1 : 2;
}

/**
 * The records to show, without end; none if the phone has no whole signed list. Rounds after the
 * first are shuffled, so that a camera that misses frames at a steady beat misses different ones.
 */
export function* recordsToShow(list: HeldList, random: () => number): Generator<ListRecord, void> {
  const { head } = list;
  if (!head) return;
  const beyondHead = pagesOf(list)
    .filter((page) => countUpTo(page) > head.count)
    .sort((a, b) => countUpTo(b) - countUpTo(a));
  const pages = [...beyondHead, ...chainOf(head, (mark) => findPage(list, mark)).pages];

  const since = Math.min(head.issuedAt, pages[0]?.writtenAt ?? 0) - NEWEST_SECONDS;
  const firstOlder = pages.findIndex(({ writtenAt }) => writtenAt <= since);
  const newestDay = firstOlder < 0 ? pages.length : firstOlder;

  for (let round = 0; ; round++) {
    const shown = pages
      .filter((_, place) => (place + round) % periodOf(place, newestDay, pages.length) === 0)
      .flatMap((page, index) =>
        index > 0 && index % PAGES_PER_HEAD === 0 ? [head, page] : [page],
      );
    yield* round === 0 ? [head, ...shown] : shuffled([head, ...shown], random);
  }
}
