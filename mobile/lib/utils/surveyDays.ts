import { plusDays } from '@companion/core/reports/calendar';
import { endOfKyivDay, kyivDate, type IsoDate } from '@companion/core/time/kyiv';

/** A survey runs from the Kyiv midnight that begins its first day to the one that ends its last. */
export const SURVEY_DAYS = {
  opensAt: {
    dayOf: (instant: string): IsoDate => kyivDate(new Date(instant)),
    instantOf: (day: IsoDate): string => endOfKyivDay(plusDays(day, -1)).toISOString(),
  },
  closesAt: {
    dayOf: (instant: string): IsoDate => kyivDate(new Date(Date.parse(instant) - 1)),
    instantOf: (day: IsoDate): string => endOfKyivDay(day).toISOString(),
  },
};
