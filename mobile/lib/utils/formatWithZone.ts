import { endOfKyivDay, kyivDate } from '@companion/core/time/kyiv';
import { formatDateTime, formatTime, type Instant } from './dates';

/** The phone's own date and time, with its zone unless that is Kyiv's, which papers go by. */
export function formatWithZone(instant: Instant): string {
  const date = new Date(instant);
  if (formatTime(endOfKyivDay(kyivDate(date))) === '00:00') return formatDateTime(date);
  const behind = date.getTimezoneOffset();
  const [hours, minutes] = [Math.floor(Math.abs(behind) / 60), Math.abs(behind) % 60];
  const offset = `${behind > 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
  return `${formatDateTime(date)} (UTC${behind ? offset : ''})`;
}
