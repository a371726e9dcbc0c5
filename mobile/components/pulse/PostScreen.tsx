import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Markdown, Video } from '@/components/content/onDemand';
import { Page } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { usePost } from '@/lib/hooks/content/useFeed';
import { Cover } from './Cover';
import { PostMeta } from './PostMeta';

export function PostScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t('tabs.pulse')} backTo="/pulse" query={usePost(id)}>
      {(post) => (
        <>
          {post.videoUrl ? (
            <Video url={post.videoUrl} title={post.title} />
          ) : (
            post.coverUrl && <Cover post={post} />
          )}
          <Text role="heading" aria-level={2} variant="headline">
            {post.title}
          </Text>
          <PostMeta post={post} withTags />
          <Markdown text={post.body} />
        </>
      )}
    </Page>
  );
}
