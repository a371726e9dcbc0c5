import {
  useEffect,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { BehindLock } from '@/components/ui/Overlay';
import { hideFromSwitcher } from '@/lib/device/display';
import { feedback } from '@/lib/services/feedback';
import { useLock } from '@/lib/stores/lock';
import { LockScreen } from './LockScreen';

/**
 * Stands between the router and every personal screen. After a start they are not mounted before
 * the PIN. After an absence they are only hidden, so that they keep what was typed.
 */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const locked = useLock((lock) => lock.locked);
  const hasPin = useLock(({ pin }) => pin !== null);
  // Blanked on the way out, since the first frame on the way back is drawn before any script runs.
  const away = useLock(({ leftAt }) => leftAt !== null);
  const [wasOpened, setWasOpened] = useState(!locked);
  if (!locked && !wasOpened) setWasOpened(true);

  useEffect(() => (hasPin ? hideFromSwitcher() : undefined), [hasPin]);
  // A toast that the lock hid must not appear over the sign-in screen after an erasure.
  useLayoutEffect(() => feedback.dismiss, []);

  return (
    <>
      <View
        // A wrapper that came and went with its opacity would take the focus from a field.
        collapsable={false}
        aria-hidden={locked}
        style={[styles.screens, away && styles.unseen, locked && styles.absent]}
      >
        <BehindLock value={locked}>{wasOpened && children}</BehindLock>
      </View>
      {locked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  unseen: { opacity: 0 },
  absent: { display: 'none' },
});
