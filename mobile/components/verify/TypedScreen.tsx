import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { fixedColors } from '@/constants/theme';
import { useOutcome, useTap } from '@/lib/hooks/verify/useCheck';
import { useCheckpoint } from '@/lib/stores/checkpoint';
import { CheckPanel } from './CheckPanel';
import { CodeField } from './CodeField';
import { ListAge } from './ListAge';
import { NightFrame } from './NightFrame';
import { NightText } from './NightText';
import { WithSamples } from './Samples';

function Waiting(): ReactElement {
  const { t } = useTranslation('verify');
  const notice = useCheckpoint((checkpoint) => checkpoint.notice);
  const isJudging = useCheckpoint(({ check }) => check !== null);
  return (
    <>
      <View style={styles.centre}>
        {notice ? (
          <NightText role="alert" variant="strong" centered>
            {t(`help.${notice}`)}
          </NightText>
        ) : (
          <NightText centered>{t(isJudging ? 'help.checking' : 'typed.help')}</NightText>
        )}
      </View>
      <ListAge />
      <WithSamples />
    </>
  );
}

export function TypedScreen(): ReactElement {
  const { t } = useTranslation('verify');
  const outcome = useOutcome();
  const toCamera = useTap('useCamera');
  const cameraButton = (
    <IconButton
      {...toCamera}
      icon="photo-camera"
      label={t('typed.useCamera')}
      color={fixedColors.white}
    />
  );

  return (
    <NightFrame
      action={cameraButton}
      panel={<CheckPanel outcome={outcome} />}
      footer={<CodeField />}
    >
      {!outcome && <Waiting />}
    </NightFrame>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
