import { endOfKyivDay, kyivDate, type IsoDate } from '@companion/core/time/kyiv';

const dayBefore = (date: IsoDate): IsoDate =>
  new Date(Date.parse(date) - 24 * 60 * 60 * 1000).toISOString().slice(0, 10);

/** A survey runs from the Kyiv midnight that begins its first day to the one that ends its last. */
export const SURVEY_DAYS = {
  opensAt: {
    dayOf: (instant: string): IsoDate => kyivDate(new Date(instant)),
    instantOf: (day: IsoDate): string => endOfKyivDay(dayBefore(day)).toISOString(),
  },
  closesAt: {
    dayOf: (instant: string): IsoDate => kyivDate(new Date(Date.parse(instant) - 1)),
    instantOf: (day: IsoDate): string => endOfKyivDay(day).toISOString(),
  },
};
