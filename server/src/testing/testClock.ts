import type { Clock } from '../platform/clock';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const FIXED_MORNING = '2027-01-06T09:00:00Z';

/** Stands still unless it is `ticking`; then it follows real time, plus however far it was moved. */
export class TestClock implements Clock {
  private offset = 0;

  constructor(private readonly ticking: boolean) {
    if (!ticking) this.set(FIXED_MORNING);
  }

  now() {
    return new Date((this.ticking ? Date.now() : 0) + this.offset);
  }

  set(time: Date | string) {
    this.advance(new Date(time).getTime() - this.now().getTime());
  }

  advance(ms: number) {
    this.offset += ms;
  }
}
