import type { Moment } from '@companion/core/account/lock';
import { z } from 'zod';
import { create } from 'zustand';
import { declareStored } from './storage/declare';

const pinRecord = z.object({
  salt: z.string(),
  digest: z.string(),
  /** In a row, wherever they were typed. A try counts as wrong until it has been found right. */
  wrongTries: z.int(),
  /** A fingerprint or face opens the app too. */
  biometrics: z.boolean(),
  /** It is the demo's ready PIN, so the lock offers that too. */
  fromDemo: z.boolean(),
});
export type PinRecord = z.infer<typeof pinRecord>;

export const storedPin = declareStored({
  name: 'pin',
  owner: 'signIn',
  schema: pinRecord,
  version: 1,
  secure: true,
});

export interface LockState {
  pin: PinRecord | null;
  locked: boolean;
  /** When the app left the foreground. Null while it is there, or has no PIN. */
  leftAt: Moment | null;
  /** The member answered "Not now", which holds until the next start. */
  putOff: boolean;
  /** When a mailed code was last accepted, since this start. */
  codeAcceptedAt: Moment | null;
}

export const useLock = create<LockState>(() => ({
  pin: null,
  locked: false,
  leftAt: null,
  putOff: false,
  codeAcceptedAt: null,
}));

export const thisMoment = (): Moment => ({ date: Date.now(), uptime: performance.now() });

export const armLock = (pin: PinRecord | null): void => useLock.setState({ pin, locked: !!pin });
export const forgetLock = (): void => useLock.setState(useLock.getInitialState());
export const putOffPin = (): void => useLock.setState({ putOff: true, codeAcceptedAt: null });
export const noteAcceptedCode = (): void => useLock.setState({ codeAcceptedAt: thisMoment() });
