import type { User } from '../api/account';

export const PIN_DIGITS = 6;
/** This many wrong in a row erase the sign-in. */
export const PIN_TRIES = 10;
export const WARN_FROM_WRONG_TRY = 5;
export const LOCK_AFTER_MINUTES = 5;

// The two clocks are not read in the same instant, and the network nudges the date.
const CLOCK_SLACK_MS = 1000;

/** Two clocks, in milliseconds: anyone can set the date, and uptime stops while a device sleeps. */
export interface Moment {
  date: number;
  uptime: number;
}

/** Whether that long may have passed. A date that was turned back could hide any length of time. */
export function mayHavePassed(minutes: number, since: Moment, now: Moment): boolean {
  const byDate = now.date - since.date;
  const byUptime = now.uptime - since.uptime;
  return byDate < byUptime - CLOCK_SLACK_MS || Math.max(byDate, byUptime) >= minutes * 60_000;
}

/** Whether a PIN would open other people's affairs, now or when a suspension ends. */
export function hasDuties({ role, withheldRole }: Pick<User, 'role' | 'withheldRole'>): boolean {
  return (withheldRole ?? role) !== 'member';
}
