import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  /** Makes the title a link to the whole of what the section samples. */
  onOpen?: () => void;
  children?: ReactNode;
}

export function Section({ title, onOpen, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {onOpen ? (
        <Touchable role="link" onPress={onOpen} style={styles.link}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          <Icon name="arrow-forward" size={20} />
        </Touchable>
      ) : (
        <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.plain}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginBottom: -space.xs },
  title: { flex: 1 },
  plain: { marginTop: space.sm },
});
