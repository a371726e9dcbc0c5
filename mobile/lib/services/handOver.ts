import { nobleVerify } from '@companion/core/pass/nobleSignatures';
import { createTaker } from '@companion/core/trust/taking';
import { shallow } from 'zustand/shallow';
import { noteFailure } from '@/lib/device/failures';
import { loadClock } from '@/lib/stores/clock';
import { useHandOver, useTrust, type HandOverProgress } from '@/lib/stores/trust';
import { now } from './clock';
import { feedback } from './feedback';
import { listKeeper } from './trust';

const SHOWN_MS = 10_000;

const take = createTaker(listKeeper, nobleVerify);
/** In order of arrival. The camera reports a frame many times, and it waits here once. */
const waiting = new Set<string>();
let hiding: ReturnType<typeof setTimeout> | undefined;

/** What has arrived is kept, and the next frame shows the progress again. */
export function hideHandOver(): void {
  useHandOver.setState({ progress: null });
}

function show(progress: HandOverProgress): void {
  clearTimeout(hiding);
  hiding = setTimeout(hideHandOver, SHOWN_MS);
  const before = useHandOver.getState().progress;
  if (shallow(before, progress)) return;
  useHandOver.setState({ progress });
  if (progress.step !== 'receiving') {
    // The vibration of success is kept for a valid document.
    feedback.vibrate(progress.step === 'done' ? 'tick' : 'warning');
  }
}

async function progressAfter(text: string): Promise<HandOverProgress> {
  try {
    await loadClock();
    const progress = await take(text, now());
    if (useTrust.getState().isStored) return progress;
  } catch (error) {
    noteFailure(error);
  }
  return { step: 'notStored' };
}

async function takeWaiting(): Promise<void> {
  // A set's iterator also reaches what is added meanwhile.
  for (const text of waiting) {
    show(await progressAfter(text));
    waiting.delete(text);
  }
}

/** Takes a frame of the withdrawal list that another phone shows, scanned or typed. */
export function takeFrame(text: string): void {
  const isIdle = waiting.size === 0;
  waiting.add(text);
  if (isIdle) void takeWaiting();
}
