import { MAX_COVER_BYTES, MAX_COVER_MEGABYTES } from '@companion/core/api/editing';
import type { PostInput } from '@companion/core/api/feed';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { radius, space } from '@/constants/theme';
import { serverUrl } from '@/lib/api/client';
import { errorMessage } from '@/lib/api/errors';
import { useImageUpload } from '@/lib/hooks/console/useImageUpload';
import { feedback } from '@/lib/services/feedback';
import { pickImage } from '@/lib/device/images/pickImage';
import type { PickedImage } from '@/lib/device/images/types';

export function CoverField(): ReactElement {
  const { t } = useTranslation('console');
  const {
    field: { value: coverUrl, onChange },
    fieldState,
  } = useController<PostInput, 'coverUrl'>({ name: 'coverUrl' });
  const upload = useImageUpload();
  const [failure, setFailure] = useState<string>();

  function send(image: PickedImage | null): void {
    if (!image) return;
    // Judged here, so that a slow line does not carry megabytes only to have them refused.
    const fits = image.bytes.byteLength <= MAX_COVER_BYTES;
    setFailure(fits ? undefined : t('cover.tooLarge', { limit: MAX_COVER_MEGABYTES }));
    if (!fits) return;
    upload.mutate(image, {
      onSuccess: (url) => onChange(url),
      onError: (error) => setFailure(errorMessage(error)),
    });
  }

  const choose = () => pickImage().then(send, () => feedback.error(t('cover.unreadable')));

  return (
    <FieldFrame
      label={t('cover.label')}
      hint={t('cover.hint')}
      optional
      error={failure ? { message: failure } : fieldState.error}
    >
      {coverUrl ? (
        <Image
          source={{ uri: serverUrl(coverUrl) }}
          aria-label={t('cover.label')}
          accessible
          style={styles.cover}
        />
      ) : null}
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="image"
          label={t(coverUrl ? 'cover.replace' : 'cover.choose')}
          busy={upload.isPending}
          onPress={() => void choose()}
          style={styles.choose}
        />
        {coverUrl ? (
          <IconButton icon="close" label={t('cover.remove')} onPress={() => onChange(null)} />
        ) : null}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: radius.control },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  choose: { flex: 1 },
});
