import { equalBytes } from '@noble/curves/utils.js';
import { CLOCK_TOLERANCE_SECONDS, type Verify } from '../pass/types';
import { readFrame } from './frame';
import { completeAtOf, findPage, holdsAllOf, pagesOf, withPages, type HeldList } from './heldList';
import type { ListKeeper } from './keeper';
import {
  isFull,
  isSignedBy,
  keySetOf,
  lastPageOf,
  signerOf,
  type Head,
  type ListRecord,
} from './records';

// After so long with no frame, the next may be another phone's.
const PAUSE_MS = 3000;

/** Only `done` has moved the list's age. The withdrawals that arrived count after any of them. */
type Ending = 'done' | 'notNewer' | 'otherKeys' | 'postdated';
type Refusal = 'damaged' | 'noKeys' | 'unknownKey';

export type HandOver =
  | { step: Ending | Refusal }
  /** In pages. How many are lacking is unknown until the head has been seen. */
  | { step: 'receiving'; gained: number; lacking: number | null };

/** One frame at a time. Rejects only if storage fails. */
export type TakeFrame = (text: string, now: Date) => Promise<HandOver>;

function countLacking(list: HeldList, head: Head): number {
  const last = lastPageOf(head);
  const held = pagesOf(list).filter(
    (page) =>
      page.mark === head.mark ||
      (isFull(page) && page.number >= head.firstPage && page.number < last),
  );
  // After a restore, a page that is held may have the right number and yet be another.
  return Math.max(1, last - head.firstPage + 1 - new Set(held.map(({ number }) => number)).size);
}

/** Null while pages are lacking. */
function endingOf(list: HeldList, head: Head, now: Date): Ending | null {
  if (head === list.head) return 'done';
  const isEarlier = head.issuedAt < (completeAtOf(list) ?? 0);
  const growth = head.count - (list.head?.count ?? 0);
  if (isEarlier && growth <= 0) return 'notNewer';
  // Time and length disagree only after a wrong clock or a restore. Either list may then be the
  // fresher, so all its pages are taken, and the age stays.
  if (!holdsAllOf(list, head)) return null;
  if (isEarlier || growth < 0) return 'notNewer';
  // A key may have been dropped as stolen, and a fresh age would hide that this phone still takes it.
  const hasOurKeys = signerOf(head, list.keys) && equalBytes(head.keySet, keySetOf(list.keys));
  if (!hasOurKeys) return 'otherKeys';
  return head.issuedAt > now.getTime() / 1000 + CLOCK_TOLERANCE_SECONDS ? 'postdated' : 'done';
}

/** Adds a page and moves the age. It touches neither the keys nor the floor, and removes nothing. */
function withRecord(before: HeldList, record: ListRecord, head: Head | null, now: Date): HeldList {
  const isNew = record.kind === 'page' && !findPage(before, record.mark);
  const list = isNew ? { ...before, handed: withPages(before.handed, [record]) } : before;
  const advances = head && head !== list.head && endingOf(list, head, now) === 'done';
  return advances ? { ...list, head } : list;
}

/** The taker's side of a hand-over. Each frame stands alone, and is stored as it comes. */
export function createTaker(keeper: ListKeeper, verify: Verify): TakeFrame {
  let offered: Head | null = null;
  let gained = 0;
  let lastFrameAt = 0;

  async function refusalOf(record: ListRecord, { keys }: HeldList): Promise<Refusal | null> {
    const key = signerOf(record, keys);
    if (!key) return keys.length === 0 ? 'noKeys' : 'unknownKey';
    return (await isSignedBy(record, key, verify)) ? null : 'damaged';
  }

  return async (text, now) => {
    const record = readFrame(text);
    if (!record) return { step: 'damaged' };
    const before = await keeper.load();
    const hasPaused = Math.abs(now.getTime() - lastFrameAt) > PAUSE_MS;
    lastFrameAt = now.getTime();
    if (hasPaused && offered && endingOf(before, offered, now)) [offered, gained] = [null, 0];

    // A camera reads each frame many times, and a signature costs a phone a tenth of a second.
    const known = record.kind === 'head' ? offered : findPage(before, record.mark);
    if (!known || !equalBytes(known.bytes, record.bytes)) {
      const refusal = await refusalOf(record, before);
      if (refusal) return { step: refusal };
      if (record.kind === 'head') offered = record;
      else if (!known) gained++;
    }

    const list = await keeper.change((held) =>
      // A sync may have dropped the key meanwhile.
      signerOf(record, held.keys) ? withRecord(held, record, offered, now) : held,
    );
    const step = offered && endingOf(list, offered, now);
    if (step) return { step };
    return { step: 'receiving', gained, lacking: offered && countLacking(list, offered) };
  };
}
