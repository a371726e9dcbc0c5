import { correctionsToShow, findingOf, rulingOf } from './outcome';
import type { Check, Checkpoint, Correction, Finding } from './state';

/** Longer than a finger that is already on its way when the verdict changes. */
const DEAF_MS = 600;

function correctionOf(
  id: number,
  finding: Finding,
  knownName?: string | null,
  isAwaited = false,
): Correction[] {
  const fullName = finding.claims?.fullName ?? knownName;
  return fullName ? [{ id, fullName, ruling: rulingOf(finding), isAwaited }] : [];
}

/** Replaces the check on screen, and sees to it that a change of ruling is not missed. */
function revise(state: Checkpoint, before: Check, check: Check, now: number): Checkpoint {
  const [told, found] = [findingOf(before), findingOf(check)];
  if (!told || !found || rulingOf(told) === rulingOf(found)) return { ...state, check };

  const corrections = state.corrections.filter(({ id }) => id !== check.id);
  if (found.verdict !== 'valid') {
    const isAwaited = before.reply === 'awaited';
    corrections.push(...correctionOf(check.id, found, told.claims?.fullName, isAwaited));
  }
  return { ...state, check, corrections, deafUntil: now + DEAF_MS };
}

/** The screen has stood long enough to be seen, so what the guard does next is an answer to it. */
export function endDeafness(state: Checkpoint): Checkpoint {
  const unseen = correctionsToShow(state);
  const corrections = state.corrections.filter((each) => !each.isAwaited || unseen.includes(each));
  return { ...state, corrections, deafUntil: null };
}

/** The phone's own finding: the first, or another by a newer list. */
export function takePhoneFinding(
  state: Checkpoint,
  id: number,
  onPhone: Finding,
  now: number,
): Checkpoint {
  const { check } = state;
  if (check?.id !== id) return state;
  if (!check.onPhone) {
    // A stranger's QR may hold anything, and the server would say the same: it stays on the phone.
    const staysHere = onPhone.reason === 'notOurs' || onPhone.reason === 'malformed';
    return { ...state, check: { ...check, onPhone, reply: staysHere ? 'settled' : check.reply } };
  }
  if (onPhone.reason === check.onPhone.reason) return state;
  // A list that newly refuses the code is later than anything that the server has said of it.
  const overruled = check.onPhone.verdict === 'valid' && findingOf(check)?.verdict === 'valid';
  const changes = overruled ? ({ onServer: null, reply: 'settled' } as const) : null;
  return revise(state, check, { ...check, onPhone, ...changes }, now);
}

/** The server's finding, or null when none will come. Its check may have left the screen. */
export function takeServerFinding(
  state: Checkpoint,
  { id, finding, hasPhoto }: { id: number; finding: Finding | null; hasPhoto: boolean },
  now: number,
): Checkpoint {
  const { check } = state;
  if (check?.id === id) {
    if (check.reply === 'settled') return state;
    const serverPhoto = hasPhoto ? 'loading' : null;
    return revise(
      state,
      check,
      { ...check, onServer: finding, reply: 'settled', serverPhoto },
      now,
    );
  }

  const earlier = state.unanswered.find((each) => each.id === id);
  if (!earlier) return state;
  const differs = finding !== null && rulingOf(finding) !== earlier.told;
  return {
    ...state,
    unanswered: state.unanswered.filter((each) => each !== earlier),
    corrections: differs
      ? [...state.corrections, ...correctionOf(id, finding, earlier.fullName)]
      : state.corrections,
  };
}

/** Takes the check off the screen. Only a name is kept, and only until the server has answered. */
export function endCheck(state: Checkpoint): Checkpoint {
  const { check } = state;
  const cleared = { ...state, check: null, notice: null };
  if (!check?.onPhone || check.reply === 'settled') return cleared;
  const { id, onPhone } = check;
  const earlier = { id, told: rulingOf(onPhone), fullName: onPhone.claims?.fullName ?? null };
  return { ...cleared, unanswered: [...state.unanswered, earlier] };
}
