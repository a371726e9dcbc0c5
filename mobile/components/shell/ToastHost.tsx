import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { useLock } from '@/lib/stores/lock';

interface ToastCardProps extends ToastConfigParams<{
  onPress?: () => void;
  whileLocked?: boolean;
}> {
  icon: IconName;
}

function ToastCard({ icon, type, text1, isVisible, hide, props }: ToastCardProps) {
  const styles = useStyles();
  const tone = type === 'error' ? 'onDanger' : 'onPrimary';
  const hidden = useLock(({ locked, leftAt }) => leftAt !== null || (locked && !props.whileLocked));
  const shown = isVisible && !hidden;

  useEffect(() => {
    if (shown && text1) AccessibilityInfo.announceForAccessibility(text1);
  }, [shown, text1]);

  // The library only slides a toast out of sight, where a screen reader would still find it.
  if (!shown) return null;

  const press = () => {
    hide();
    props.onPress?.();
  };
  return (
    <View role="alert" style={styles.bounds}>
      <Touchable onPress={press} style={[styles.toast, type === 'error' && styles.error]}>
        <Icon name={icon} tone={tone} />
        <Text variant="label" tone={tone} style={styles.message}>
          {text1}
        </Text>
        {props.onPress && <Icon name="chevron-right" tone={tone} />}
      </Touchable>
    </View>
  );
}

const TOASTS: ToastConfig = {
  success: (toast) => <ToastCard {...toast} icon="check-circle" />,
  info: (toast) => <ToastCard {...toast} icon="info" />,
  error: (toast) => <ToastCard {...toast} icon="error" />,
};

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // Over the title: the top of a page is where its status is.
  return <Toast config={TOASTS} topOffset={top + 2} visibilityTime={3000} />;
}

const useStyles = makeStyles((palette) => ({
  // Clear of the header's outer buttons.
  bounds: {
    marginHorizontal: size.target + space.sm,
    maxWidth: size.column - 2 * (size.target + space.sm),
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.header - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.onPrimary,
    backgroundColor: palette.primary,
  },
  error: { backgroundColor: palette.danger },
  message: { flexShrink: 1 },
}));
