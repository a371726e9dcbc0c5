import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TapShield } from '@/components/ui/TapShield';
import { ListAge } from '@/components/verify/ListAge';
import { NightText } from '@/components/verify/NightText';
import { fixedColors, space } from '@/constants/theme';
import { useHandOver, useTrust } from '@/lib/stores/trust';
import { FrameLoop } from './FrameLoop';

const MAX_FRAME_SIZE = 480;

const stopSharing = (): void => useHandOver.setState({ sharing: false });

function SharingScreen(): ReactElement {
  const { t } = useTranslation('handOver');
  const list = useTrust((state) => state.list);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const size = Math.min(Math.min(width, height) - 2 * space.lg, MAX_FRAME_SIZE);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('share.title')}
      onRequestClose={stopSharing}
    >
      <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom + space.md }]}>
        <ScrollView tabIndex={0} contentContainerStyle={[styles.column, styles.body]}>
          <NightText role="heading" aria-level={1} variant="title" centered>
            {t('share.title')}
          </NightText>
          {list.head && <FrameLoop list={list} size={size} label={t('share.frame')} />}
          <NightText centered>{t(list.head ? 'share.help' : 'share.nothing')}</NightText>
          {list.head && <ListAge />}
        </ScrollView>
        <View style={styles.column}>
          <Button variant="outlineOnBlack" label={t('share.stop')} onPress={stopSharing} />
        </View>
      </View>
      <TapShield />
    </Modal>
  );
}

/** The verifier's button that shows this phone's withdrawal list to another phone. */
export function ShareList(): ReactElement {
  const { t } = useTranslation('handOver');
  const sharing = useHandOver((state) => state.sharing);
  useEffect(() => stopSharing, []);
  return (
    <>
      <IconButton
        testID="share-list"
        icon="mobile-screen-share"
        label={t('share.open')}
        color={fixedColors.white}
        onPress={() => useHandOver.setState({ sharing: true })}
      />
      {sharing && <SharingScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FRAME_SIZE + 2 * space.lg,
    paddingHorizontal: space.lg,
  },
  body: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingVertical: space.md,
  },
});
