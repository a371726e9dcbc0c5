import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: palette.borderLight },
}));
