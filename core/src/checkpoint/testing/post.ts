import { writeCode } from '../../pass/code';
import { photoCodeOf, photoHashOf } from '../../pass/photo';
import { exampleClaims } from '../../pass/testing/example';
import type { Claims, Reason } from '../../pass/types';
import { advance, TICK_MS } from '../machine';
import { correctionsToShow, needsCamera, outcomeOf, type Outcome } from '../outcome';
import { NEW_CHECKPOINT, type CheckpointEvent, type Finding, type Tap } from '../state';

export interface Person {
  claims: Claims;
  code: string;
  codeAt(minute: number): string;
  portrait: Uint8Array;
  photoCode: string;
}

/** The machine checks no signature, so these codes carry none. */
export function person(fullName: string, { hasPhoto = true } = {}): Person {
  const portrait = new TextEncoder().encode(`The face of ${fullName}`);
  const codeAt = (minute: number) =>
    writeCode({ credential: portrait, minute, proof: new Uint8Array(64) });
  return {
    claims: { ...exampleClaims, fullName, photoHash: hasPhoto ? photoHashOf(portrait) : null },
    code: codeAt(100),
    codeAt,
    portrait,
    photoCode: photoCodeOf(portrait),
  };
}

export function findingOn(claims: Claims | null, reason: Reason | null): Finding {
  const isExpired = reason === 'passExpired' || reason === 'staleCode';
  const isNamed = reason === null || reason === 'withdrawn' || isExpired;
  const refusal = isExpired ? 'expired' : 'invalid';
  return {
    verdict: reason ? refusal : 'valid',
    reason,
    claims: isNamed ? claims : null,
    ageMinutes: isNamed ? 0 : null,
    judgedAt: new Date(0),
  };
}

/** The machine with a clock, and with a camera that starts and stops as the screen would have it. */
export class Post {
  state = NEW_CHECKPOINT;
  now = 0;
  isCameraOn = false;

  constructor() {
    this.send({ type: 'tick' });
  }

  get outcome(): Outcome | null {
    return outcomeOf(this.state.check);
  }

  get alerts(): string[] {
    return correctionsToShow(this.state).map(({ fullName, ruling }) => `${fullName}: ${ruling}`);
  }

  send(event: CheckpointEvent): void {
    this.state = advance(this.state, event, this.now);
    const isRunning = this.state.input === 'camera' && needsCamera(this.outcome);
    if (isRunning === this.isCameraOn) return;
    this.isCameraOn = isRunning;
    this.send({ type: 'camera', isRunning });
  }

  tap(button: Tap): void {
    this.send({ type: 'tapped', button });
  }

  /** Lets time pass, with those QRs before the camera. */
  wait(ms: number, ...inView: string[]): void {
    for (const end = this.now + ms; this.now < end;) {
      for (const text of inView) if (this.isCameraOn) this.send({ type: 'scanned', text });
      this.now += TICK_MS;
      this.send({ type: 'tick' });
    }
  }
}
