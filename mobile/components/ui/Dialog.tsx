import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { KeyboardAvoider } from './keyboard';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. For a yes or no, call `askToConfirm`. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoider behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={styles.centre} keyboardShouldPersistTaps="handled">
          <View style={styles.dialog}>
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {children}
          </View>
        </ScrollView>
      </KeyboardAvoider>
    </Modal>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.frame,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
