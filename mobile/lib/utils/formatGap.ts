import { i18n } from '@/lib/utils/i18n';

/** A length of time in its largest plain unit, rounded down: "3 min", "26 h", "4 days". */
export function formatGap(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours < 2) return i18n.t('verify:gap.minutes', { count: Math.floor(minutes) });
  if (hours < 72) return i18n.t('verify:gap.hours', { count: hours });
  return i18n.t('days', { count: Math.floor(hours / 24) });
}
