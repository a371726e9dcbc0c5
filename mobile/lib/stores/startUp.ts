import { create } from 'zustand';

const HEAD_START_MS = 500;

/** False just after a cold start. Network work waits for it, so that the QR is drawn first. */
export const useStartedUp = create<boolean>(() => false);

/** Call it when the first screen has mounted. Returns the way to cancel. */
export function finishStartUpSoon(): () => void {
  const timer = setTimeout(() => useStartedUp.setState(true), HEAD_START_MS);
  return () => clearTimeout(timer);
}
