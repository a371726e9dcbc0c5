import { createContext, use, type ReactElement } from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useLock } from '@/lib/stores/lock';
import { TapShield } from './TapShield';

/** True for the screens that the lock hides just now. */
export const BehindLock = createContext(false);

/** A modal has a window of its own, above the lock, so it must hide itself. */
export function Overlay({ children, ...props }: ModalProps): ReactElement | null {
  const away = useLock(({ leftAt }) => leftAt !== null);
  if (use(BehindLock)) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent {...props}>
      <View collapsable={false} style={[styles.fill, away && styles.unseen]}>
        {children}
      </View>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unseen: { opacity: 0 } });
