import type { PostCard } from '@companion/core/api/feed';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { Cover } from './Cover';
import { PostMeta } from './PostMeta';

export function PostRow({ post }: { post: PostCard }): ReactElement {
  return (
    <Touchable role="link" onPress={() => router.push(`/post/${post.id}`)} style={styles.row}>
      <Cover post={post} style={styles.thumbnail} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {post.title}
        </Text>
        <PostMeta post={post} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  thumbnail: { width: 64, aspectRatio: 1 },
  words: { flex: 1 },
});
