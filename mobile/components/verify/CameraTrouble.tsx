import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { fixedColors, space } from '@/constants/theme';
import { canOpenSettings, openCameraSettings } from '@/lib/device/camera';
import { useIsShortScreen } from '@/lib/hooks/verify/useIsShortScreen';
import { NightText } from './NightText';

const WORDS = { unasked: 'ask', denied: 'denied', broken: 'broken' } as const;

interface CameraTroubleProps {
  state: keyof typeof WORDS;
  onAsk: () => void;
}

/** In place of a black screen: explains, then asks, then offers the settings. */
export function CameraTrouble({ state, onAsk }: CameraTroubleProps): ReactElement {
  const { t } = useTranslation(['verify', 'common']);
  const [showsSteps, setShowsSteps] = useState(false);
  const isShort = useIsShortScreen();

  function openSettings() {
    setShowsSteps(!canOpenSettings);
    void openCameraSettings();
  }

  return (
    <View style={styles.centre}>
      {!isShort && (
        <View style={styles.icon}>
          <Icon
            name={state === 'unasked' ? 'qr-code-scanner' : 'no-photography'}
            size={56}
            color={fixedColors.mutedOnBlack}
          />
        </View>
      )}
      <NightText role="heading" aria-level={2} variant="title" centered>
        {t(`camera.${WORDS[state]}Title`)}
      </NightText>
      {state === 'denied' && showsSteps ? (
        <Banner message={t('camera.browserSteps')} />
      ) : (
        <NightText centered>{t(`camera.${WORDS[state]}Message`)}</NightText>
      )}
      {state === 'denied' && (
        <Button
          variant="solidOnBlack"
          icon="settings"
          label={t('camera.openSettings')}
          onPress={openSettings}
        />
      )}
      <Button
        variant={state === 'denied' ? 'outlineOnBlack' : 'solidOnBlack'}
        label={t(state === 'unasked' ? 'camera.allow' : 'common:retry')}
        onPress={onAsk}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  icon: { alignItems: 'center' },
});
