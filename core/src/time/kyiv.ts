/** A Kyiv calendar date, `YYYY-MM-DD`. It is text, so it never passes through a time zone. */
export type IsoDate = string;

const HOUR_MS = 3_600_000;

// Plain date fields only: Hermes does not print a zone's offset as time-zone libraries expect.
const kyivCalendar = new Intl.DateTimeFormat('en-US', {
  // Older phones know only this spelling of Europe/Kyiv; newer ones keep it as an alias.
  timeZone: 'Europe/Kiev',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** The date in Kyiv at that instant. */
export function kyivDate(instant: Date): IsoDate {
  const [month, day, year] = kyivCalendar.format(instant).split('/') as [string, string, string];
  return `${year.padStart(4, '0')}-${month}-${day}`;
}

/** The Kyiv midnight that ends the date. */
export function endOfKyivDay(date: IsoDate): Date {
  // Kyiv is three hours ahead of UTC in summer and two in winter.
  const inSummer = new Date(`${date}T21:00:00Z`);
  return kyivDate(inSummer) === date ? new Date(inSummer.getTime() + HOUR_MS) : inSummer;
}

/** `1994-03-15` as Ukrainian documents print it: `15.03.1994`. */
export function dottedDate(date: IsoDate): string {
  return date.split('-').reverse().join('.');
}
