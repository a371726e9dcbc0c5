import { advance, needsTicks, TICK_MS } from '@companion/core/checkpoint/machine';
import type { Check, CheckpointEvent, Tap } from '@companion/core/checkpoint/state';
import { cleanScan, kindOfScan } from '@companion/core/pass/scannedText';
import { fetchPhoto } from '@/lib/api/documents';
import { noteFailure } from '@/lib/device/failures';
import { feedback } from '@/lib/services/feedback';
import { hideHandOver, takeFrame } from '@/lib/services/handOver';
import { syncTrust } from '@/lib/services/trust';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { useTrust } from '@/lib/stores/trust';
import { takingTurns } from '@/lib/utils/takingTurns';
import { describeCorrection, vibrateOnChange } from './alerts';
import { judgeOnPhone, judgeOnServer } from './judging';
import { steadyTime } from './steadyTime';

// The rules are in core's state machine. This file feeds it, and does the work that it calls for.

const LIST_REFRESH_MS = 5 * 60_000;

const turns = takingTurns();
let isOpen = false;
let nextTick: ReturnType<typeof setTimeout> | undefined;

function dispatch(event: CheckpointEvent): void {
  const before = useCheckpoint.getState();
  const after = advance(before, event, steadyTime());
  if (needsTicks(after)) nextTick ??= setTimeout(tick, TICK_MS);
  if (after === before) return;

  useCheckpoint.setState(after);
  vibrateOnChange(before, after);
  if (after.check && after.check.id !== before.check?.id) runCheck(after.check).catch(noteFailure);
  if (!isOpen && after.corrections.length > 0) {
    feedback.error(after.corrections.map(describeCorrection).join('\n'), { whileLocked: true });
    dispatch({ type: 'closed' });
  }
}

function tick(): void {
  nextTick = undefined;
  dispatch({ type: 'tick' });
}

function checkOnScreen(id: number): Check | null {
  const { check } = useCheckpoint.getState();
  return check?.id === id ? check : null;
}

/** In turn, so that a finding by an older list never lands after one by a newer. */
function judge({ id, code, startedAt }: Check): Promise<void> {
  return turns.take('judging', async () =>
    dispatch({ type: 'judged', id, finding: await judgeOnPhone(code, steadyTime() - startedAt) }),
  );
}

/** Not cancelled when the guard moves on: the answer may be that the person must be called back. */
async function askServer({ id, code }: Check): Promise<void> {
  const answer = await judgeOnServer(code).catch(noteFailure);
  if (!answer) return dispatch({ type: 'notAnswered', id });

  const { finding, photoUrl } = answer;
  dispatch({ type: 'answered', id, finding, hasPhoto: photoUrl !== null });
  // So that this phone gives the server's verdict by itself if the signal goes.
  if (finding.reason !== (checkOnScreen(id)?.onPhone?.reason ?? null))
    syncTrust().catch(noteFailure);
  if (photoUrl && checkOnScreen(id)) {
    const uri = await fetchPhoto(photoUrl).catch(noteFailure);
    dispatch({ type: 'photoFetched', id, uri: uri ?? null });
  }
}

async function runCheck(check: Check): Promise<void> {
  await judge(check);
  const judged = checkOnScreen(check.id);
  if (judged && judged.reply !== 'settled') await askServer(check);
}

function take(type: 'scanned' | 'typed', received: string): void {
  const text = cleanScan(received);
  if (kindOfScan(text) === 'listFrame') takeFrame(text);
  const { check } = useCheckpoint.getState();
  dispatch({ type, text });
  // The guard has turned from the list to a person.
  if (useCheckpoint.getState().check !== check) hideHandOver();
}

export const takeScanned = (text: string): void => take('scanned', text);
export const takeTyped = (text: string): void => take('typed', text);
export const tap = (button: Tap): void => dispatch({ type: 'tapped', button });
export const noteCamera = (isRunning: boolean): void => dispatch({ type: 'camera', isRunning });

/** Forgets the person on screen, so that even the same code is read afresh. */
export const interruptCheck = (): void => dispatch({ type: 'interrupted' });

/** A guard keeps the scanner open for hours, so the list is kept fresh. Returns how to close it. */
export function openCheckpoint(): () => void {
  isOpen = true;
  const refreshList = () => syncTrust().catch(noteFailure);
  refreshList();
  const timer = setInterval(refreshList, LIST_REFRESH_MS);
  const stopWatching = useTrust.subscribe(({ trust }, previous) => {
    const { check } = useCheckpoint.getState();
    if (check && trust !== previous.trust) judge(check).catch(noteFailure);
  });
  return () => {
    dispatch({ type: 'closed' });
    isOpen = false;
    clearInterval(timer);
    clearTimeout(nextTick);
    nextTick = undefined;
    stopWatching();
  };
}
