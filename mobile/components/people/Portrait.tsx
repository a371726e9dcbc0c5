import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/useTheme';

interface PortraitProps {
  /** WebP in base64. */
  portrait: string | null;
  caption?: string;
}

/** The small picture in the photo code: all that a guard has with no signal. */
export function Portrait({ portrait, caption }: PortraitProps): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  return (
    <View style={styles.figure}>
      {portrait ? (
        <Image
          accessibilityLabel={t('field.photo')}
          source={{ uri: `data:image/webp;base64,${portrait}` }}
          cachePolicy="none"
          style={styles.picture}
        />
      ) : (
        <View style={[styles.picture, styles.missing]}>
          <Icon name="no-photography" />
          <Text variant="caption">{t('filters.noPhoto')}</Text>
        </View>
      )}
      {caption ? (
        <Text variant="caption" tone="muted" centered>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

export function PortraitPair(props: { from: string | null; to: string | null }): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <Portrait portrait={props.from} caption={t('before')} />
      {props.to && <Icon name="arrow-forward" tone="muted" />}
      {props.to && <Portrait portrait={props.to} caption={t('after')} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  pair: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  figure: { width: 108, gap: space.xs },
  picture: { width: 108, height: 144, borderRadius: radius.control },
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.borderLight },
}));
