import type { IsoDate } from '../time/kyiv';

// date-fns counts in the device's zone, where a day can be missing. UTC has every day.
function shifted(date: IsoDate, months: number, dayOfMonth: number): IsoDate {
  const day = new Date(date);
  day.setUTCMonth(day.getUTCMonth() + months, dayOfMonth);
  return day.toISOString().slice(0, 10);
}

const dayOfMonth = (date: IsoDate): number => Number(date.slice(8));
const monthOf = (date: IsoDate): number => Number(date.slice(5, 7));
const yearOf = (date: IsoDate): number => Number(date.slice(0, 4));

export function plusDays(date: IsoDate, days: number): IsoDate {
  return shifted(date, 0, dayOfMonth(date) + days);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / 86_400_000;
}

/** The same day number that many months on, or the last day of a shorter month. */
export function plusMonths(date: IsoDate, months: number): IsoDate {
  const lastDay = dayOfMonth(shifted(date, months + 1, 0));
  return shifted(date, months, Math.min(dayOfMonth(date), lastDay));
}

/** Whole months from one day to a later one. */
export function monthsBetween(from: IsoDate, to: IsoDate): number {
  const months = (yearOf(to) - yearOf(from)) * 12 + monthOf(to) - monthOf(from);
  return plusMonths(from, months) <= to ? months : months - 1;
}

/** The day on which someone turns that age; 29 February falls on the 28th in other years. */
export function birthdayAt(birthDate: IsoDate, age: number): IsoDate {
  return plusMonths(birthDate, age * 12);
}

/** Age in whole years. */
export function ageOn(birthDate: IsoDate, date: IsoDate): number {
  const turning = yearOf(date) - yearOf(birthDate);
  return birthdayAt(birthDate, turning) <= date ? turning : turning - 1;
}
