import type { PostCard } from '@companion/core/api/feed';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListPage } from '@/components/ui/ListPage';
import { Text } from '@/components/ui/Text';
import { usePosts, usePostTags } from '@/lib/hooks/content/useFeed';
import { Cover } from './Cover';
import { PostMeta } from './PostMeta';

function FeedCard({ post }: { post: PostCard }) {
  return (
    <Card role="link" onPress={() => router.push(`/pulse/${post.id}`)}>
      {(post.coverUrl !== null || post.kind === 'video') && <Cover post={post} />}
      <Text variant="heading">{post.title}</Text>
      <PostMeta post={post} withTags />
    </Card>
  );
}

export function FeedScreen(): ReactElement {
  const { t } = useTranslation(['pulse', 'shell', 'common']);
  const [tag, setTag] = useState<string>();
  const posts = usePosts(tag);
  const tags = usePostTags();
  // The chosen tag keeps its chip even when its last post has gone.
  const offered = [...new Set([...(tags.data ?? []), ...(tag ? [tag] : [])])];

  return (
    <ListPage
      title={t('shell:tabs.pulse')}
      leading="menu"
      query={{ ...posts, refetch: () => Promise.all([posts.refetch(), tags.refetch()]) }}
      items={posts.data ?? []}
      keyOf={(post) => post.id}
      renderItem={(post) => <FeedCard post={post} />}
      above={
        offered.length > 0 && (
          <ChipGroup
            scrolls
            label={t('topic')}
            options={[
              { value: undefined, label: t('common:all') },
              ...offered.map((value) => ({ value, label: value })),
            ]}
            value={tag}
            onChange={setTag}
          />
        )
      }
      empty={<EmptyState icon="newspaper" title={t('empty')} message={t('emptyHint')} />}
    />
  );
}
