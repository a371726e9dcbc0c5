import type { PostCard } from '@companion/core/api/feed';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { fixedColors, radius, space } from '@/constants/theme';
import { serverUrl } from '@/lib/api/client';
import { makeStyles } from '@/lib/hooks/useTheme';

/** A post's picture. An icon lies under it, for a post with none and for a phone with no signal. */
export function Cover({ post, style }: { post: PostCard; style?: ViewStyle }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.cover, style]}>
      {post.kind === 'article' && <Icon name="article" size={28} tone="muted" />}
      {post.coverUrl && (
        <Image source={{ uri: serverUrl(post.coverUrl) }} style={StyleSheet.absoluteFill} />
      )}
      {post.kind === 'video' && (
        <View style={styles.play}>
          <Icon name="play-arrow" size={24} color={fixedColors.black} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  cover: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: palette.borderLight,
  },
  play: { padding: space.xs, borderRadius: radius.pill, backgroundColor: fixedColors.white },
}));
