import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { fixedColors, radius } from '@/constants/theme';
import { serverUrl } from '@/lib/api/client';
import { useConnection } from '@/lib/stores/connection';

/** It never starts by itself, and it stops when its screen is left: sound can be a danger. */
export function VideoPlayer({ url, title }: { url: string; title: string }): ReactElement {
  const { t } = useTranslation(['pulse', 'common']);
  const source = serverUrl(url);
  const player = useVideoPlayer(source);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const navigation = useNavigation();
  const online = useConnection((connection) => connection.online);

  useEffect(() => navigation.addListener('blur', () => player.pause()), [navigation, player]);
  // Made earlier, while Suspense holds this back, the view could fail before the player listens.
  const [isMounted, setMounted] = useState(false);
  useLayoutEffect(() => setMounted(true), []);

  return (
    <>
      <View role="group" aria-label={title} style={styles.frame}>
        {isMounted && <VideoView player={player} playsInline style={styles.video} />}
      </View>
      {status === 'error' && (
        <Banner
          icon={online ? 'videocam-off' : 'cloud-off'}
          message={t(online ? 'videoUnplayable' : 'videoFailed')}
        >
          <Button
            variant="outline"
            label={t('common:retry')}
            onPress={() => void player.replaceAsync(source)}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: fixedColors.black,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
