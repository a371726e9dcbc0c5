// Instants, on the phone's own clock face. A calendar date is text: show it with core's `dottedDate`.
import { isToday } from 'date-fns/isToday';
import { lightFormat } from 'date-fns/lightFormat';

/** A Date, an ISO 8601 time or milliseconds since 1970. */
export type Instant = Date | string | number;

export const formatTime = (instant: Instant): string => lightFormat(instant, 'HH:mm');

export const formatDay = (instant: Instant): string => lightFormat(instant, 'dd.MM.yyyy');

export const formatDateTime = (instant: Instant): string =>
  `${formatDay(instant)}, ${formatTime(instant)}`;

/** The time alone if it is today's, else with its date. */
export const formatRecent = (instant: Instant): string =>
  isToday(instant) ? formatTime(instant) : formatDateTime(instant);
