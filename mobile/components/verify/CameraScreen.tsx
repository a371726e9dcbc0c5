import { needsCamera } from '@companion/core/checkpoint/outcome';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { fixedColors } from '@/constants/theme';
import { useCamera } from '@/lib/hooks/verify/useCamera';
import { useOutcome, useTap } from '@/lib/hooks/verify/useCheck';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { useHandOver } from '@/lib/stores/trust';
import { CameraTrouble } from './CameraTrouble';
import { CheckPanel } from './CheckPanel';
import { ListAge } from './ListAge';
import { NightFrame } from './NightFrame';
import { WithSamples } from './Samples';
import { Scanner } from './Scanner';
import { Viewfinder } from './Viewfinder';

export function CameraScreen(): ReactElement {
  const { t } = useTranslation('verify');
  const outcome = useOutcome();
  const help = useCheckpoint(({ check, notice }) => (check ? 'checking' : (notice ?? 'aim')));
  const isCovered = useHandOver(({ sharing }) => sharing);
  const isReceiving = useHandOver(({ progress }) => progress?.step === 'receiving');
  const { state, ask, markBroken } = useCamera();
  const [torch, setTorch] = useState(false);
  const scanNext = useTap('scanNext');
  const enterCode = useTap('enterCode');

  // A frame that settles the verdict on screen must not cut off the frames after it.
  const isAiming = needsCamera(outcome) || isReceiving;
  const isLive = state === 'ready' && isAiming && !isCovered;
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
  const footer = outcome ? (
    <Button
      {...scanNext}
      variant={outcome.isFinal ? 'solidOnBlack' : 'outlineOnBlack'}
      icon="qr-code-scanner"
      label={t('scanNext')}
    />
  ) : (
    <>
      <ListAge />
      <WithSamples>
        <Button
          {...enterCode}
          testID="enter-code"
          variant="outlineOnBlack"
          icon="keyboard"
          label={t('typed.open')}
        />
      </WithSamples>
    </>
  );

  return (
    <NightFrame action={torchSwitch} panel={<CheckPanel outcome={outcome} />} footer={footer}>
      {/* Below the verdict, not behind it: a camera focuses on the middle of its picture. */}
      {isLive && <Scanner torch={torch} onBroken={markBroken} />}
      {state === 'ready' || state === 'starting'
        ? isAiming && <Viewfinder help={outcome ? null : t(`help.${help}`)} />
        : !outcome && <CameraTrouble state={state} onAsk={ask} />}
    </NightFrame>
  );
}
