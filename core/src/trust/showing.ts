import { chainOf, findPage, pagesOf, type HeldList } from './heldList';
import { countUpTo, type ListRecord } from './records';

/** About five pictures of a camera at 30 a second, of which one catches the change of frame. */
export const FRAME_MS = 160;

// A day, and the hour to which a page's time is rounded down.
const NEWEST_SECONDS = 25 * 3600;
const PAGES_PER_HEAD = 20;
const OLDER_SHARE = 1 / 3;
const MIN_OLDER_PER_ROUND = 10;

function shuffled(records: ListRecord[], random: () => number): ListRecord[] {
  return records
    .map((record) => ({ record, place: random() }))
    .sort((a, b) => a.place - b.place)
    .map(({ record }) => record);
}

/**
 * The records to show, without end; none if the phone has no whole signed list. Each round has all
 * of the newest day and the next few older pages. Rounds after the first are shuffled, so that a
 * camera that misses frames at a steady beat does not miss the same ones each time.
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
  const older = firstOlder < 0 ? [] : pages.slice(firstOlder);
  const newest = pages.slice(0, pages.length - older.length);
  const olderPerRound = Math.min(
    older.length / 2,
    Math.max(newest.length * OLDER_SHARE, MIN_OLDER_PER_ROUND),
  );

  for (let round = 0; ; round++) {
    const due = Math.ceil((round + 1) * olderPerRound) - Math.ceil(round * olderPerRound);
    const olderNow = older.splice(0, due);
    older.push(...olderNow);
    const shown = [...newest, ...olderNow].flatMap((page, index) =>
      index > 0 && index % PAGES_PER_HEAD === 0 ? [head, page] : [page],
    );
    yield* round === 0 ? [head, ...shown] : shuffled([head, ...shown], random);
  }
}
