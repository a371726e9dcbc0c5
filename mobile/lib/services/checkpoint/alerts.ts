import { outcomeOf } from '@companion/core/checkpoint/outcome';
import type { Check, Checkpoint, Correction } from '@companion/core/checkpoint/state';
import { feedback } from '@/lib/services/feedback';
import { i18n } from '@/lib/utils/i18n';

const VIBRATIONS = {
  valid: 'success',
  invalid: 'error',
  wrongPhoto: 'error',
  expired: 'warning',
  cannotCheck: 'warning',
  damagedPhoto: 'warning',
} as const;

/** Like the green fill, the vibration for success is kept for a check that is complete. */
function vibrationOf(check: Check | null) {
  const outcome = outcomeOf(check);
  return outcome && (outcome.isFinal ? VIBRATIONS[outcome.heading] : 'tick');
}

export function vibrateOnChange(before: Checkpoint, { check, corrections }: Checkpoint): void {
  const correction = corrections.find((each) => !before.corrections.includes(each));
  // Never `success` for a correction: it would be taken for the person now at the post.
  if (correction) return feedback.vibrate(correction.ruling === 'invalid' ? 'error' : 'warning');
  if (check === before.check) return;
  const vibration = vibrationOf(check);
  const isNews = check?.id !== before.check?.id || vibration !== vibrationOf(before.check);
  if (vibration && isNews) feedback.vibrate(vibration);
}

export function describeCorrection({ fullName, ruling }: Correction): string {
  return i18n.t(`verify:correction.${ruling}`, { name: fullName });
}
