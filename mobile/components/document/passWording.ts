import type { TFunction } from 'i18next';
import type { PassState } from '@/lib/services/documents/passState';

type Translate = TFunction<'document'>;

export function timeLeftText(t: Translate, msLeft: number): string {
  const minutesLeft = Math.max(1, Math.floor(msLeft / 60_000));
  const parts = { hours: Math.floor(minutesLeft / 60), minutes: minutesLeft % 60 };
  return t(parts.hours > 0 ? 'hoursAndMinutes' : 'minutes', parts);
}

/** What to say of a code that stops within a day; null for any other. */
export function warningText(t: Translate, pass: PassState): string | null {
  if (pass.state !== 'active' || !pass.warning) return null;
  return t(`warning.${pass.warning}.title`, { left: timeLeftText(t, pass.msLeft) });
}
