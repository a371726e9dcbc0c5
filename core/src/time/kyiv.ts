import { TZDate } from '@date-fns/tz/date';

/** A Kyiv calendar date, `YYYY-MM-DD`. It is text, so it never passes through a time zone. */
export type IsoDate = string;

// Older phones know only this spelling of Europe/Kyiv; newer ones keep it as an alias.
const KYIV = 'Europe/Kiev';

/** The date in Kyiv at that instant. */
export function kyivDate(instant: Date): IsoDate {
  return new TZDate(instant, KYIV).toISOString().slice(0, 10);
}

/** The Kyiv midnight that ends the date. */
export function endOfKyivDay(date: IsoDate): Date {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return new Date(new TZDate(year, month - 1, day + 1, KYIV).getTime());
}

/** `1994-03-15` as Ukrainian documents print it: `15.03.1994`. */
export function dottedDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}
