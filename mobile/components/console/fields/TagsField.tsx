import type { PostInput } from '@companion/core/api/feed';
import { useState, type ReactElement } from 'react';
import { useController, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Input } from '@/components/ui/Input';

const splitTags = (text: string): string[] => text.split(',').flatMap((tag) => tag.trim() || []);

/** One line of text for the editor, a list for the form. */
export function TagsField(): ReactElement {
  const { t } = useTranslation('console');
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<PostInput, 'tags'>({ name: 'tags' });
  const [text, setText] = useState(value.join(', '));
  // The error is the list's own, or a sparse array with one for each bad tag.
  const firstError = [error].flat().find((each): each is FieldError => Boolean(each));

  return (
    <FieldFrame label={t('posts.tags')} hint={t('posts.tagsHint')} optional error={firstError}>
      <Input
        ref={ref}
        aria-label={t('posts.tags')}
        autoCapitalize="none"
        invalid={Boolean(error)}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          onChange(splitTags(typed));
        }}
      />
    </FieldFrame>
  );
}
