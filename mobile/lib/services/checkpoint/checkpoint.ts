import { isPortraitOf, readPhotoCode } from '@companion/core/pass/photo';
import { cleanScan, kindOfScan } from '@companion/core/pass/scannedText';
import { base64 } from '@scure/base';
import { fetchPhoto } from '@/lib/api/documents';
import { feedback } from '@/lib/services/feedback';
import { syncTrust } from '@/lib/services/trust';
import { NEW_CHECKPOINT, useCheckpoint, type Check } from '@/lib/stores/checkpoint';
import { judgeOnPhone, judgeOnServer, standingOf } from './judging';

const { getState, setState } = useCheckpoint;

const VIBRATION = {
  valid: 'success',
  invalid: 'error',
  expired: 'warning',
  cannotCheck: 'warning',
} as const;

/** Aborted when the guard moves on, so that a late answer never lands on the next person. */
let current = new AbortController();

/** Forgets the last person and waits for a document code. */
export function scanNext(): void {
  current.abort();
  current = new AbortController();
  setState(NEW_CHECKPOINT);
}

export function scanPhoto(): void {
  setState({ step: 'scanningPhoto', notice: null });
}

export function backToResult(): void {
  setState({ step: 'result', notice: null });
}

/** With no network the old list stays, and the screen shows its age. */
export function refreshTrust(): void {
  syncTrust().catch(() => undefined);
}

function amendCheck(changes: Partial<Check>): void {
  setState(({ check }) => ({ check: check && { ...check, ...changes } }));
}

async function confirm(code: string, onPhone: Check, signal: AbortSignal): Promise<void> {
  const onServer = await judgeOnServer(code, onPhone, signal).catch(() => null);
  if (signal.aborted) return;
  if (!onServer) return amendCheck({ source: 'phone' });

  const { photoUrl, ...confirmed } = onServer;
  amendCheck(confirmed);
  if (confirmed.source === 'corrected') {
    backToResult();
    feedback.vibrate(VIBRATION[standingOf(confirmed)]);
    // So that this phone gives the server's verdict by itself if the signal goes.
    refreshTrust();
  }
  // Until the photo has arrived whole, the screen goes on saying that it is not checked.
  const photo = photoUrl && (await fetchPhoto(photoUrl).catch(() => null));
  if (photo && !signal.aborted) amendCheck({ photo });
}

async function checkDocument(code: string): Promise<void> {
  scanNext();
  const { signal } = current;
  setState({ step: 'judging' });
  const check = await judgeOnPhone(code);
  if (signal.aborted) return;
  setState({ step: 'result', check });
  feedback.vibrate(VIBRATION[standingOf(check)]);
  if (check.source === 'asking') await confirm(code, check, signal);
}

function checkPhoto(code: string): void {
  const { check } = getState();
  if (check?.verdict !== 'valid' || !check.claims) {
    setState({ notice: check ? 'photoOfInvalid' : 'documentFirst' });
    return;
  }
  const bytes = readPhotoCode(code);
  const matches = bytes !== null && isPortraitOf(check.claims, bytes);
  if (matches) amendCheck({ photo: `data:image/webp;base64,${base64.encode(bytes)}` });
  setState({ step: 'result', notice: matches ? null : 'wrongPhoto' });
  feedback.vibrate(matches ? 'success' : 'error');
}

/** The camera reports a code many times a second; only the first that is awaited counts. */
export async function takeScanned(text: string): Promise<void> {
  const { step } = getState();
  if (step !== 'scanning' && step !== 'scanningPhoto') return;
  if (kindOfScan(cleanScan(text)) === 'photo') checkPhoto(text);
  else if (step === 'scanningPhoto') setState({ notice: 'stillDocument' });
  else await checkDocument(text);
}

/** A typed code is deliberate, so it needs no "Scan next" before it. */
export async function takeTyped(typed: string): Promise<void> {
  const text = cleanScan(typed);
  if (kindOfScan(text) === 'photo') checkPhoto(text);
  else if (text) await checkDocument(text);
}
