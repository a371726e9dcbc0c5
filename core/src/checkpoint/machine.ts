import { readPhotoCode } from '../pass/photo';
import { kindOfScan } from '../pass/scannedText';
import { isSameCode, sight, takeForeign, withoutDeparted } from './cameraView';
import { endCheck, endDeafness, takePhoneFinding, takeServerFinding } from './findings';
import { correctionsToShow, namesHolder, needsCamera, outcomeOf } from './outcome';
import { NEW_CHECKPOINT, type Checkpoint, type CheckpointEvent, type Tap } from './state';

export const TICK_MS = 100;
/** With the tick that ends it, the guard waits three seconds at most. */
export const PROVISIONAL_MS = 3000 - TICK_MS;
export const CHECK_LIFE_MS = 120_000;

function beginCheck(state: Checkpoint, code: string, now: number): Checkpoint {
  const id = state.checksBegun + 1;
  return {
    ...endCheck(state),
    checksBegun: id,
    check: {
      id,
      code,
      startedAt: now,
      onPhone: null,
      onServer: null,
      reply: 'awaited',
      photoCode: null,
      serverPhoto: null,
    },
  };
}

/** A text that the guard meant to give. A list's frames are the hand-over's, and touch no check. */
function take(state: Checkpoint, text: string, now: number): Checkpoint {
  const kind = kindOfScan(text);
  if (!text || kind === 'listFrame') return state;
  if (kind !== 'photo') return beginCheck(state, text, now);
  if (!state.check) return { ...state, notice: 'documentFirst' };
  return { ...state, check: { ...state.check, photoCode: readPhotoCode(text) ?? 'damaged' } };
}

/** The camera reads whatever is before it, many times a second. */
function takeScanned(before: Checkpoint, text: string, now: number): Checkpoint {
  const { check, input } = before;
  const mustWaitItsTurn = check !== null && !check.onPhone && text !== check.code;
  if (input !== 'camera' || mustWaitItsTurn || !needsCamera(outcomeOf(check))) return before;

  const [view, isNew] = sight(before.view, text, now);
  const state = { ...before, view };
  const kind = kindOfScan(text);
  if (kind === 'photo') return check || isNew ? take(state, text, now) : state;
  if (kind !== 'document') return state;
  if (!check) return isNew ? beginCheck(state, text, now) : { ...state, notice: 'sameCode' };

  const isBeingChecked = (seen: string) => isSameCode(check.code, seen, now - check.startedAt);
  // A code that never left is passed over only while the one on screen is there beside it.
  const begins = isBeingChecked(text)
    ? isNew && !namesHolder(check)
    : isNew || !view.sightings.some((each) => isBeingChecked(each.text));
  return begins ? beginCheck(state, text, now) : state;
}

function takeTap(state: Checkpoint, button: Tap): Checkpoint {
  if (state.deafUntil !== null) return state;
  switch (button) {
    case 'scanNext':
      return { ...endCheck(state), corrections: correctionsToShow(state) };
    case 'enterCode':
      return { ...state, input: 'typed', notice: null, view: NEW_CHECKPOINT.view };
    case 'useCamera':
      return { ...state, input: 'camera', notice: null };
    case 'dismissCorrection': {
      const [read] = correctionsToShow(state);
      return { ...state, corrections: state.corrections.filter((each) => each !== read) };
    }
  }
}

/** All that happens by itself. Gives the same object if nothing does. */
function passTime(before: Checkpoint, now: number): Checkpoint {
  let state = before;
  if (state.deafUntil !== null && now >= state.deafUntil) state = endDeafness(state);

  const { check } = state;
  if (check && now - check.startedAt >= CHECK_LIFE_MS) {
    state = endCheck(state);
  } else if (check?.reply === 'awaited' && now - check.startedAt >= PROVISIONAL_MS) {
    state = { ...state, check: { ...check, reply: 'overdue' } };
  }

  const view = withoutDeparted(state.view, now);
  return view === state.view ? state : { ...state, view, notice: null };
}

function judgeForeign(state: Checkpoint, now: number): Checkpoint {
  const [view, text] = takeForeign(state.view, now);
  if (text === null) return state;
  return state.check ? { ...state, view } : beginCheck({ ...state, view }, text, now);
}

/** Whether ticks can still change anything. */
export function needsTicks({ check, deafUntil, view }: Checkpoint): boolean {
  const isWatching = view.runningSince !== null && view.sightings.length > 0;
  return check !== null || deafUntil !== null || isWatching;
}

/** The guard's screen after an event, in whatever order scans, replies and taps come. */
export function advance(before: Checkpoint, event: CheckpointEvent, now: number): Checkpoint {
  const state = passTime(before, now);
  switch (event.type) {
    case 'scanned':
      return takeScanned(state, event.text, now);
    case 'typed':
      return take(state, event.text, now);
    case 'tapped':
      return takeTap(state, event.button);
    case 'judged':
      return takePhoneFinding(state, event.id, event.finding, now);
    case 'answered':
      return takeServerFinding(state, event, now);
    case 'notAnswered':
      return takeServerFinding(state, { id: event.id, finding: null, hasPhoto: false }, now);
    case 'photoFetched': {
      if (state.check?.id !== event.id) return state;
      const serverPhoto = event.uri === null ? null : { uri: event.uri };
      return { ...state, check: { ...state.check, serverPhoto } };
    }
    case 'camera':
      return { ...state, view: { ...state.view, runningSince: event.isRunning ? now : null } };
    case 'tick':
      return judgeForeign(state, now);
    case 'interrupted':
      return { ...endCheck(state), view: { ...state.view, sightings: [] } };
    case 'closed': {
      const { checksBegun, unanswered } = endCheck(state);
      return { ...NEW_CHECKPOINT, checksBegun, unanswered };
    }
  }
}
