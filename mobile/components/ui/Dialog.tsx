import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { KeyboardAvoider } from './keyboard';
import { Overlay } from './Overlay';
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
    <Overlay aria-label={title} onRequestClose={onDismiss}>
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
    </Overlay>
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
