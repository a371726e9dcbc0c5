import type { PostInput } from '@companion/core/api/feed';
import type { ReactElement } from 'react';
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

export function CoverField(): ReactElement {
  const { t } = useTranslation('console');
  const {
    field: { value: coverUrl, onChange },
    fieldState,
  } = useController<PostInput, 'coverUrl'>({ name: 'coverUrl' });
  const upload = useImageUpload();

  const choose = () =>
    pickImage().then(
      (image) => image && upload.mutate(image, { onSuccess: (url) => onChange(url) }),
      () => feedback.error(t('cover.unreadable')),
    );

  return (
    <FieldFrame
      label={t('cover.label')}
      hint={t('cover.hint')}
      optional
      error={upload.error ? { message: errorMessage(upload.error) } : fieldState.error}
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
