import { LOCK_AFTER_MINUTES, mayHavePassed } from '@companion/core/account/lock';
import { AppState } from 'react-native';
import { withdrawQuestion } from '@/lib/services/confirm';
import { thisMoment, useLock } from '@/lib/stores/lock';
import { forgetStaleCode } from './pin';

function leave(): void {
  const { pin, leftAt } = useLock.getState();
  if (pin && !leftAt) useLock.setState({ leftAt: thisMoment() });
}

function comeBack(): void {
  forgetStaleCode();
  const { leftAt, locked } = useLock.getState();
  if (!leftAt) return;
  const tooLong = mayHavePassed(LOCK_AFTER_MINUTES, leftAt, thisMoment());
  if (tooLong) withdrawQuestion();
  useLock.setState({ leftAt: null, locked: locked || tooLong });
}

/** Locks the app when it comes back from a long absence. No timer runs while it is away. */
export function watchAbsences(): void {
  AppState.addEventListener('change', (state) => (state === 'active' ? comeBack() : leave()));
}
