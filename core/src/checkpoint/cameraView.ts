import { equalBytes } from '@noble/curves/utils.js';
import { readCode } from '../pass/code';
import { kindOfScan } from '../pass/scannedText';

/** A camera reports what it reads, never what it has lost: a code unread for so long has left. */
export const GONE_MS = 2000;
/** A plain QR reads sooner than our dense one, so it waits for ours. */
export const FOREIGN_WAIT_MS = 1000;

interface Sighting {
  text: string;
  firstAt: number;
  lastAt: number;
  /** Whether it has been acted on, or passed over for good. */
  isSpent: boolean;
}

/** The QRs in front of the camera. While it is not running, none of them counts as having left. */
export interface CameraView {
  runningSince: number | null;
  sightings: Sighting[];
}

export const EMPTY_VIEW: CameraView = { runningSince: null, sightings: [] };

const isForeign = (text: string): boolean => kindOfScan(text) === 'foreign';

/** Whether `later` is `earlier`, or what the holder's phone has turned it into since. */
export function isSameCode(earlier: string, later: string, elapsedMs: number): boolean {
  if (earlier === later) return true;
  const kind = kindOfScan(later);
  if (kind !== kindOfScan(earlier)) return false;
  if (kind !== 'document') return kind === 'listFrame';
  try {
    const [before, after] = [readCode(earlier), readCode(later)];
    const turns = after.minute - before.minute;
    const isDue = turns > 0 && turns <= Math.ceil(elapsedMs / 60_000);
    return isDue && equalBytes(before.credential, after.credential);
  } catch {
    return false;
  }
}

export function withoutDeparted(view: CameraView, now: number): CameraView {
  const { runningSince } = view;
  if (runningSince === null || now - runningSince < GONE_MS) return view;
  const sightings = view.sightings.filter(({ lastAt }) => now - lastAt < GONE_MS);
  return sightings.length === view.sightings.length ? view : { runningSince, sightings };
}

/** Notes a reading, and tells whether that code has only now come into view. */
export function sight(view: CameraView, text: string, now: number): [CameraView, isNew: boolean] {
  const known = view.sightings.find((each) => isSameCode(each.text, text, now - each.lastAt));
  const sighting = { firstAt: now, isSpent: !isForeign(text), ...known, text, lastAt: now };
  const all = [...view.sightings.filter((each) => each !== known), sighting];
  const oursWins = all.some((each) => !isForeign(each.text));
  const sightings = oursWins ? all.map((each) => ({ ...each, isSpent: true })) : all;
  return [{ runningSince: view.runningSince ?? now, sightings }, !known];
}

/** A foreign QR that has waited in vain for one of ours. Each is given once. */
export function takeForeign(view: CameraView, now: number): [CameraView, text: string | null] {
  const due = view.sightings.find((each) => !each.isSpent && now - each.firstAt >= FOREIGN_WAIT_MS);
  if (!due) return [view, null];
  const sightings = view.sightings.map((each) => ({ ...each, isSpent: true }));
  return [{ ...view, sightings }, due.text];
}
