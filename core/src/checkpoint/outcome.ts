import { base64 } from '@scure/base';
import type { Judgement } from '../pass/judge';
import { isPortraitOf } from '../pass/photo';
import type { Check, Checkpoint, Correction, Finding, Ruling } from './state';

/** What the screen says of a code. */
export interface CodeOutcome extends Finding {
  heading: Ruling;
  /** `asking` is provisional. `corrected`: the server overruled the phone. */
  source: 'asking' | 'phone' | 'server' | 'corrected';
  /** Null unless the code is valid. `none`: the record has no photo. */
  photo: 'shown' | 'loading' | 'awaited' | 'none' | null;
  /** A data URI. */
  face: string | null;
  /** Nothing more is awaited, so the block is filled with its colour. */
  isFinal: boolean;
}

/** After a photo code that is not the holder's, nobody knows who is there: the verdict is hidden. */
export interface PhotoFault {
  heading: 'wrongPhoto' | 'damagedPhoto';
  isFinal: true;
}

export type Outcome = CodeOutcome | PhotoFault;

export function isPhotoFault(outcome: Outcome): outcome is PhotoFault {
  return !('verdict' in outcome);
}

export function rulingOf({ verdict, reason }: Judgement): Ruling {
  return reason === 'unknownKey' || reason === 'clockWrong' ? 'cannotCheck' : verdict;
}

/** The server's word, but for a withdrawal: none is ever undone, so whoever knows of one is right. */
export function findingOf({ onPhone, onServer }: Check): Finding | null {
  const isNewsToServer = onPhone?.reason === 'withdrawn' && onServer?.reason !== 'withdrawn';
  return isNewsToServer ? onPhone : (onServer ?? onPhone);
}

function sourceOf(check: Check, finding: Finding): CodeOutcome['source'] {
  if (finding === check.onPhone) return check.reply === 'awaited' ? 'asking' : 'phone';
  return finding.reason === check.onPhone?.reason ? 'server' : 'corrected';
}

function photoOf(
  { serverPhoto, photoCode }: Check,
  { verdict, claims }: Finding,
): Pick<CodeOutcome, 'photo' | 'face'> {
  if (verdict !== 'valid') return { photo: null, face: null };
  if (serverPhoto && serverPhoto !== 'loading') return { photo: 'shown', face: serverPhoto.uri };
  if (photoCode instanceof Uint8Array) {
    return { photo: 'shown', face: `data:image/webp;base64,${base64.encode(photoCode)}` };
  }
  return { photo: serverPhoto ?? (claims?.photoHash ? 'awaited' : 'none'), face: null };
}

/** Null until the phone has judged the code. */
export function outcomeOf(check: Check | null): Outcome | null {
  const finding = check && findingOf(check);
  if (!finding) return null;

  const { photoCode } = check;
  if (photoCode && finding.claims) {
    if (photoCode === 'damaged') return { heading: 'damagedPhoto', isFinal: true };
    if (!isPortraitOf(finding.claims, photoCode)) return { heading: 'wrongPhoto', isFinal: true };
  }

  const heading = rulingOf(finding);
  const source = sourceOf(check, finding);
  const { photo, face } = photoOf(check, finding);
  const awaitsMore = source === 'asking' || photo === 'awaited' || photo === 'loading';
  return {
    ...finding,
    heading,
    source,
    photo,
    face,
    isFinal: heading === 'invalid' || !awaitsMore,
  };
}

/** Under any other verdict the camera is off, and the torch with it: a light gives the post away. */
export function needsCamera(outcome: Outcome | null): boolean {
  if (!outcome || isPhotoFault(outcome)) return true;
  return outcome.photo === 'awaited' || outcome.photo === 'loading' || outcome.reason === 'notOurs';
}

/** Whether the screen names this check's holder beside their verdict. */
export function namesHolder(check: Check | null): boolean {
  const outcome = outcomeOf(check);
  return outcome !== null && !isPhotoFault(outcome) && outcome.claims !== null;
}

/** The corrections that the verdict on screen does not already tell of, oldest first. */
export function correctionsToShow({
  check,
  corrections,
}: Pick<Checkpoint, 'check' | 'corrections'>): Correction[] {
  return corrections.filter(({ id }) => id !== check?.id || !namesHolder(check));
}
