import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ClockWarning } from '@/components/clock/ClockWarning';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { fixedColors } from '@/constants/theme';
import { useCamera } from '@/lib/hooks/verify/useCamera';
import {
  backToResult,
  scanNext,
  scanPhoto,
  takeScanned,
} from '@/lib/services/checkpoint/checkpoint';
import { photoStateOf } from '@/lib/services/checkpoint/judging';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { CameraTrouble } from './CameraTrouble';
import { NightFrame } from './NightFrame';
import { NoticeBanner } from './NoticeBanner';
import { Readiness } from './Readiness';
import { Result } from './Result';
import { Viewfinder } from './Viewfinder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const HELP = { scanning: 'aim', scanningPhoto: 'aimAtPhoto', judging: 'checking' } as const;

// Outside the component: in a browser, expo-camera keeps the first handler that it is given.
function onScanned({ data, raw }: BarcodeScanningResult): void {
  // On Android, `data` is the text tidied for display.
  void takeScanned(raw ?? data);
}

export function CameraScreen({ onType }: { onType: () => void }): ReactElement {
  const { t } = useTranslation('verify');
  const { step, check } = useCheckpoint();
  const { state, ask, markBroken } = useCamera();
  const [torch, setTorch] = useState(false);

  // The camera is off under a verdict, and the torch with it: a light at night gives the post away.
  if (step === 'result' && check) {
    const needsPhoto = photoStateOf(check) === 'photoNotChecked';
    const footer = (
      <>
        {needsPhoto && (
          <Button variant="solidOnBlack" icon="face" label={t('scanPhoto')} onPress={scanPhoto} />
        )}
        <Button
          variant={needsPhoto ? 'outlineOnBlack' : 'solidOnBlack'}
          icon="qr-code-scanner"
          label={t('scanNext')}
          onPress={scanNext}
        />
      </>
    );
    return (
      <NightFrame bodyKey={`${check.verdict} ${check.reason}`} footer={footer}>
        <Result check={check} />
      </NightFrame>
    );
  }

  const isLive = state === 'ready';
  const camera = isLive && (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={onScanned}
      onMountError={markBroken}
    />
  );
  const torchSwitch = isLive && (
    <IconButton
      role="switch"
      aria-checked={torch}
      icon={torch ? 'flashlight-on' : 'flashlight-off'}
      label={t('torch')}
      color={fixedColors.white}
      onPress={() => setTorch(!torch)}
    />
  );
  const footer = check ? (
    <Button variant="outlineOnBlack" label={t('backToResult')} onPress={backToResult} />
  ) : (
    <>
      <Readiness />
      <Button
        testID="enter-code"
        variant="outlineOnBlack"
        icon="keyboard"
        label={t('typed.open')}
        onPress={onType}
      />
    </>
  );

  return (
    <NightFrame backdrop={camera} action={torchSwitch} footer={footer}>
      <ClockWarning />
      <NoticeBanner />
      {isLive || state === 'starting' ? (
        <Viewfinder help={t(HELP[step === 'result' ? 'scanning' : step])} />
      ) : (
        <CameraTrouble state={state} onAsk={ask} />
      )}
    </NightFrame>
  );
}
