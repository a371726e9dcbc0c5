import type { PostCard } from '@companion/core/api/feed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { formatDay } from '@/lib/utils/dates';

export function PostMeta({ post, withTags }: { post: PostCard; withTags?: boolean }): ReactElement {
  const { t } = useTranslation('pulse');
  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        tone="muted"
      >{`${t(`kinds.${post.kind}`)} · ${formatDay(post.publishedAt)}`}</Text>
      {withTags && post.tags.map((tag) => <Pill key={tag} label={tag} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
