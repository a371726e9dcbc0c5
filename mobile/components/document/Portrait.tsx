import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { fixedColors, radius } from '@/constants/theme';

export function Portrait({ photo, width }: { photo: string | null; width: number }): ReactElement {
  const { t } = useTranslation('document');
  return (
    <View
      accessible
      role="img"
      aria-label={t(photo ? 'photo' : 'noPhoto')}
      style={[styles.frame, { width }]}
    >
      {photo ? (
        // Not expo-image, which would keep an unencrypted copy in its disk cache.
        <Image aria-hidden source={{ uri: photo }} fadeDuration={0} style={styles.photo} />
      ) : (
        <Icon name="person" size={width * 0.6} color={fixedColors.mutedOnBlack} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: fixedColors.borderOnBlack,
  },
  photo: { width: '100%', height: '100%' },
});
