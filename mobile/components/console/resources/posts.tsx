import { POST_KINDS, postInput, type PostInput } from '@companion/core/api/feed';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CheckboxField } from '@/components/forms/CheckboxField';
import { ChipField } from '@/components/forms/ChipField';
import { consoleForm } from '@/lib/schemas/consoleForm';
import { i18n } from '@/lib/utils/i18n';
import { formatDay } from '@/lib/utils/dates';
import { CoverField } from '../fields/CoverField';
import { LinkField } from '../fields/LinkField';
import { MarkdownField } from '../fields/MarkdownField';
import { TagsField } from '../fields/TagsField';
import { TitleField } from '../fields/TitleField';
import type { Resource } from '../resource';
import { statusPill } from '../statusPill';

function PostFields(): ReactElement {
  const { t } = useTranslation('console');
  const { control } = useFormContext<PostInput>();
  const kind = useWatch({ control, name: 'kind' });
  return (
    <>
      <TitleField />
      <ChipField
        control={control}
        name="kind"
        label={t('posts.kind')}
        options={POST_KINDS.map((value) => ({ value, label: t(`posts.kinds.${value}`) }))}
      />
      {kind === 'video' && (
        <LinkField
          control={control}
          name="videoUrl"
          label={t('field.video')}
          hint={t('field.videoHint')}
        />
      )}
      <MarkdownField control={control} name="body" />
      <CoverField />
      <TagsField />
      <CheckboxField control={control} name="published" label={t('field.published')} />
    </>
  );
}

export const posts: Resource<'posts'> = {
  icon: 'article',
  summarise: ({ title, kind, published, publishedAt }) => ({
    title,
    detail: [i18n.t(`console:posts.kinds.${kind}`), publishedAt && formatDay(publishedAt)]
      .filter(Boolean)
      .join(' · '),
    status: statusPill(published ? 'published' : 'draft'),
  }),
  schemaFor: consoleForm(postInput, {
    dropHidden: (post) => (post.kind === 'video' ? post : { ...post, videoUrl: null }),
  }),
  blank: () => ({
    title: '',
    kind: 'article',
    videoUrl: '',
    body: '',
    coverUrl: null,
    tags: [],
    published: false,
  }),
  Fields: PostFields,
};
