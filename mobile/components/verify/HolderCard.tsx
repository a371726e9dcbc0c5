import type { Claims } from '@companion/core/pass/types';
import { findRank } from '@companion/core/people/ranks';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fixedColors, radius, space } from '@/constants/theme';
import { useIsShortScreen } from '@/lib/hooks/verify/useIsShortScreen';
import { usePreferences } from '@/lib/stores/preferences';
import { NightText } from './NightText';

const NARROW_SCREEN = 380;

interface HolderCardProps {
  claims: Claims;
  photo: string | null;
}

export function HolderCard({ claims, photo }: HolderCardProps): ReactElement {
  const { t } = useTranslation('verify');
  const language = usePreferences((preferences) => preferences.language);
  const { fullName, rankId } = claims;
  // Beside the photo on a narrow phone, a larger size would break a long surname in two.
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN && photo !== null;
  const isCramped = useIsShortScreen() || isNarrow;
  const largest = photo ? 'title' : 'headline';
  return (
    <View style={styles.card}>
      {photo ? (
        <Image
          testID="holder-photo"
          source={{ uri: photo }}
          accessibilityLabel={t('holder.photo', { name: fullName })}
          // A cached face would be a history of scans.
          cachePolicy="none"
          style={styles.photo}
        />
      ) : null}
      <View style={styles.words}>
        <NightText variant={isCramped ? 'heading' : largest}>{fullName}</NightText>
        <NightText variant={isCramped ? 'label' : 'strong'} style={styles.rank}>
          {findRank(rankId)?.[language] ?? t('holder.unknownRank')}
        </NightText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  photo: { width: '40%', maxWidth: 180, aspectRatio: 3 / 4, borderRadius: radius.card },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: space.xs },
  rank: { color: fixedColors.mutedOnBlack },
});
